import type { Alert } from '../../../domain/alerts/alert';
import { fillTemplate } from '../../../domain/leads/placeholders';
import type { Member } from '../../../domain/model/member';
import { MAX_TASK_TITLE, newTask, type Task } from '../../../domain/model/task';
import { partsOf } from '../../../domain/readers/parts';
import { tidyText } from '../../../domain/readers/text';
import type { Sequence } from '../../../domain/sequences/sequence';
import { DAY, HOUR, MINUTE } from '../../../domain/time';
import { recipientOrOwner, type Trigger } from '../../../domain/triggers/trigger';
import type { StageEntry } from '../../../domain/webhooks/payload';
import type { Delivery, Webhook, WebhookEvent } from '../../../domain/webhooks/webhook';
import { taskParams } from '../alerts/taskParams';
import { derivedId } from '../core/ids';
import { readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import { contextFor } from '../sequences/channel';
import { sequencesIn } from '../sequences/collections';
import { readSuperior } from '../team/members';
import { webhooksIn } from '../webhooks/collections';
import { newDelivery } from '../webhooks/delivery';

/** A task for the same day is not overdue from the moment it is made. */
const LEAST_TIME_FOR_A_TASK = HOUR;

/** A stage change that is being acted on. */
export interface Move extends StageEntry {
  data: WorkspaceData;
  changeId: string;
  now: number;
}

/** What one trigger comes to. It is empty if the trigger's sequence or webhook has gone. */
export interface Effect {
  task?: Task;
  notice?: { member: Member; alert: Alert };
  sequence?: Sequence;
  delivery?: Delivery;
}

export async function effectOf(trigger: Trigger, move: Move): Promise<Effect> {
  const id = derivedId(move.changeId, trigger.id);
  const { action, params } = trigger;
  switch (action) {
    case 'createTask':
      return taskFor(await findRecipient(params.recipient, move), { ...params, id }, move);
    case 'notify':
      return noticeTo(await findRecipient(params.recipient, move), move);
    case 'enrolSequence':
      return { sequence: await readOne(sequencesIn(move.data).doc(params.sequenceId)) };
    case 'webhook': {
      const webhook = await readOne(webhooksIn(move.data).doc(params.webhookId));
      return deliveryTo(webhook, 'lead.stage_changed', move);
    }
  }
}

export function deliveryTo(webhook: Webhook | undefined, type: WebhookEvent, move: Move): Effect {
  if (!webhook?.enabled) return {};
  const id = derivedId(move.changeId, webhook.id, type);
  return { delivery: newDelivery({ id, webhookId: webhook.id, type }, move, move.now) };
}

async function findRecipient(recipient: string, { data, owner, now }: Move): Promise<Member> {
  if (recipient === 'owner') return owner;
  const wanted =
    recipient === 'manager'
      ? await readSuperior(data, owner, now)
      : await readOne(data.members.doc(recipient));
  return recipientOrOwner(wanted, owner);
}

function taskFor(
  member: Member,
  { id, title: template, dueInDays }: { id: string; title: string; dueInDays: number },
  move: Move,
): Effect {
  const { lead, now } = move;
  const filled = tidyText(fillTemplate(template, contextFor(move, template)));
  const [title = lead.name] = partsOf(filled, MAX_TASK_TITLE);
  const thisMinute = now - (now % MINUTE);
  const task = newTask({
    id,
    leadId: lead.id,
    title,
    assigneeId: member.id,
    createdById: null,
    dueAt: thisMinute + Math.max(dueInDays * DAY, LEAST_TIME_FOR_A_TASK),
  });
  const params = taskParams(task, lead, member);
  return { task, notice: { member, alert: { id, leadId: lead.id, kind: 'taskAssigned', params } } };
}

function noticeTo(member: Member, { changeId, lead, stage }: Move): Effect {
  const alert: Alert = {
    id: derivedId(changeId, member.id),
    leadId: lead.id,
    kind: 'stageReached',
    params: { leadName: lead.name, stageName: stage.name },
  };
  return { notice: { member, alert } };
}
