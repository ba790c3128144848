import { unknownPlaceholders } from '../../../domain/leads/placeholders';
import type { Workspace } from '../../../domain/model/workspace';
import { refuseSequence } from '../../../domain/sequences/calls';
import { isUnfinished, type Enrolment } from '../../../domain/sequences/enrolment';
import {
  firstDraftStep,
  SEQUENCE_LIMITS,
  templatesOf,
  type Sequence,
} from '../../../domain/sequences/sequence';
import type { Caller } from '../core/handlers';
import { hasRoomFor } from '../core/hasRoomFor';
import { readAll } from '../core/records';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { changeEnrolments, quietly } from './changeEnrolments';
import { sequencesIn, unfinishedEnrolments } from './collections';
import { scheduled, type Hours } from './schedule';
import { stopping } from './stop';

export async function writeSequence(
  { whatsApp, clock }: Services,
  { data }: Caller,
  sequence: Sequence,
) {
  const workspace = await readWorkspace(data);
  const templates = sequence.steps.flatMap(templatesOf);
  const [name] = templates.flatMap(template => unknownPlaceholders(template, workspace));
  if (name) throw refuseSequence('unknownPlaceholder', { name });
  const number = firstDraftStep(sequence);
  if (number !== null && (await whatsApp.stateOf(data, clock())) !== 'absent') {
    throw refuseSequence('needsTemplate', { number });
  }
  const max = SEQUENCE_LIMITS.sequences;
  if (!(await hasRoomFor(sequencesIn(data), sequence.id, max))) {
    throw refuseSequence('tooMany', { max });
  }

  await sequencesIn(data).doc(sequence.id).set(sequence);
  await reschedule(data, sequence, workspace);
}

export async function writeSendingHours(
  _: Services,
  { data }: Caller,
  sendingHours: Workspace['sendingHours'],
) {
  await data.workspace.update({ sendingHours });
  const workspace = await readWorkspace(data);
  for (const sequence of await readAll(sequencesIn(data))) {
    await reschedule(data, sequence, workspace);
  }
}

async function reschedule(data: WorkspaceData, sequence: Sequence, hours: Hours) {
  const { docs } = await unfinishedEnrolments(data, 'sequenceId', sequence.id).select().get();
  await changeEnrolments(data, docs, enrolment =>
    isTimedByItsStep(enrolment)
      ? quietly(scheduled(enrolment, sequence, hours), { heldBy: null })
      : null,
  );
}

/** One that is being sent, retried or held by a service keeps its time, and meets the edit when it next runs. */
function isTimedByItsStep({ status, claimedStepId, failures, heldBy }: Enrolment): boolean {
  if (heldBy !== null) return heldBy === 'needsTemplate';
  return status === 'active' && claimedStepId === null && failures === 0;
}

export async function removeSequence(
  { clock }: Services,
  { data, member }: Caller,
  { sequenceId }: { sequenceId: string },
) {
  await sequencesIn(data).doc(sequenceId).delete();
  const unfinished = await readAll(unfinishedEnrolments(data, 'sequenceId', sequenceId));
  await changeEnrolments(data, unfinished, enrolment =>
    isUnfinished(enrolment) ? stopping(enrolment, 'sequenceDeleted', clock(), member.id) : null,
  );
}
