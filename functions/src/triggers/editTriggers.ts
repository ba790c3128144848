import { unknownPlaceholders } from '../../../domain/leads/placeholders';
import { refuse } from '../../../domain/refusal';
import { refuseSequence } from '../../../domain/sequences/calls';
import { refuseTrigger } from '../../../domain/triggers/calls';
import { isRelative, TRIGGER_LIMITS, type Trigger } from '../../../domain/triggers/trigger';
import { refuseWebhook } from '../../../domain/webhooks/calls';
import type { Caller } from '../core/handlers';
import { hasRoomFor } from '../core/hasRoomFor';
import { readOne } from '../core/records';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import { sequencesIn } from '../sequences/collections';
import type { Services } from '../services';
import { webhooksIn } from '../webhooks/collections';
import { triggersIn } from './collections';

export async function writeTrigger(_: Services, { data }: Caller, trigger: Trigger) {
  const stage = await readOne(data.stages.doc(trigger.onStageId));
  if (!stage) throw refuse('stageGone');
  if (trigger.action === 'enrolSequence' && stage.kind !== 'open') {
    throw refuseTrigger('closedStage');
  }
  if (trigger.action === 'createTask') {
    const [name] = unknownPlaceholders(trigger.params.title, await readWorkspace(data));
    if (name) throw refuseSequence('unknownPlaceholder', { name });
  }
  await checkTarget(data, trigger);
  const max = TRIGGER_LIMITS.triggers;
  if (!(await hasRoomFor(triggersIn(data), trigger.id, max))) {
    throw refuseTrigger('tooMany', { max });
  }
  await triggersIn(data).doc(trigger.id).set(trigger);
}

async function checkTarget(data: WorkspaceData, { action, params }: Trigger) {
  if (action === 'enrolSequence') {
    const sequence = await readOne(sequencesIn(data).doc(params.sequenceId));
    if (!sequence) throw refuseSequence('sequenceGone');
  } else if (action === 'webhook') {
    const webhook = await readOne(webhooksIn(data).doc(params.webhookId));
    if (!webhook) throw refuseWebhook('webhookGone');
  } else if (!isRelative(params.recipient)) {
    const member = await readOne(data.members.doc(params.recipient));
    if (!member?.active) throw refuse('memberGone');
  }
}

export async function removeTrigger(
  _: Services,
  { data }: Caller,
  { triggerId }: { triggerId: string },
) {
  await triggersIn(data).doc(triggerId).delete();
}
