import { unknownPlaceholders } from '../../../domain/leads/placeholders';
import { refuseSequence } from '../../../domain/sequences/calls';
import type { Enrolment } from '../../../domain/sequences/enrolment';
import { SEQUENCE_LIMITS, templatesOf, type Sequence } from '../../../domain/sequences/sequence';
import type { Caller } from '../core/handlers';
import { hasRoomFor } from '../core/hasRoomFor';
import { readAll } from '../core/records';
import { readWorkspace } from '../core/workspaceData';
import { readWhatsApp } from '../integrations/whatsapp/setup';
import type { Services } from '../services';
import { changeEnrolments } from './changeEnrolments';
import { activeEnrolments, sequencesIn } from './collections';
import { scheduled } from './schedule';
import { stopping } from './stop';

export async function writeSequence(_: Services, { data }: Caller, sequence: Sequence) {
  const workspace = await readWorkspace(data);
  const templates = sequence.steps.flatMap(templatesOf);
  const [name] = templates.flatMap(template => unknownPlaceholders(template, workspace));
  if (name) throw refuseSequence('unknownPlaceholder', { name });
  const draft = sequence.steps.findIndex(step => step.channel === 'whatsapp' && !step.template);
  if (draft >= 0 && (await readWhatsApp(data))) {
    throw refuseSequence('needsTemplate', { number: draft + 1 });
  }
  const max = SEQUENCE_LIMITS.sequences;
  if (!(await hasRoomFor(sequencesIn(data), sequence.id, max))) {
    throw refuseSequence('tooMany', { max });
  }

  await sequencesIn(data).doc(sequence.id).set(sequence);
  const active = await readAll(activeEnrolments(data, 'sequenceId', sequence.id));
  await changeEnrolments(data, active, enrolment =>
    isWaitingOutDelay(enrolment)
      ? { enrolment: scheduled(enrolment, sequence, workspace.timeZone), entries: [] }
      : null,
  );
}

/** One that is being sent, retried or held keeps its time, and meets the edit when it next runs. */
function isWaitingOutDelay({ status, claimedStepId, failures, heldBy }: Enrolment): boolean {
  return status === 'active' && claimedStepId === null && failures === 0 && heldBy === null;
}

export async function removeSequence(
  { clock }: Services,
  { data, member }: Caller,
  { sequenceId }: { sequenceId: string },
) {
  await sequencesIn(data).doc(sequenceId).delete();
  const active = await readAll(activeEnrolments(data, 'sequenceId', sequenceId));
  await changeEnrolments(data, active, enrolment =>
    enrolment.status === 'active'
      ? stopping(enrolment, 'sequenceDeleted', clock(), member.id)
      : null,
  );
}
