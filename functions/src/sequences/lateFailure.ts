import { z } from 'zod';
import type { Language } from '../../../domain/model/member';
import { idSchema } from '../../../domain/schemas';
import type { Enrolment } from '../../../domain/sequences/enrolment';
import { derivedId } from '../core/ids';
import { inTransaction } from '../core/inTransaction';
import { readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { afterSetback } from './afterStep';
import { alertOfFailures } from './alertOfTrouble';
import { entryAbout, readEnrolments, writeChanges } from './changeEnrolments';
import type { ClaimedStep, StepFailure, StepHold } from './channel';
import { enrolmentsIn } from './collections';

/** Goes out with a message and comes back with news of it, to say which try of which step it was. */
export function tagOf({ enrolment, step }: ClaimedStep): string {
  return [enrolment.id, enrolment.enrolledAt, step.id, enrolment.failures].join(' ');
}

const tagSchema = z
  .tuple([idSchema, z.coerce.number(), idSchema, z.coerce.number()])
  .transform(([id, enrolledAt, stepId, failures]) => ({ id, enrolledAt, stepId, failures }));
type Try = z.infer<typeof tagSchema>;

interface LateFailure {
  messageId: string;
  tag: string;
  describe(language: Language): StepFailure | StepHold;
}

/** Counts a failure against a step that had seemed sent, once. A message that no sequence sent is ignored. */
export async function recordLateFailure(
  services: Services,
  data: WorkspaceData,
  { messageId, tag, describe }: LateFailure,
): Promise<void> {
  const tried = tagSchema.safeParse(tag.split(' ')).data;
  const enrolment = tried && (await readOne(enrolmentsIn(data).doc(tried.id)));
  const lead = enrolment && (await readOne(data.leads.doc(enrolment.leadId)));
  if (!tried || !lead) return;
  const owner = await readOne(data.members.doc(lead.ownerId));
  const failure = describe(owner?.language ?? 'en');
  const now = services.clock();
  const id = derivedId('stepFailed', messageId);

  const counted = await inTransaction(data, async transaction => {
    const [latest] = await readEnrolments(transaction, data, [tried.id]);
    if (!latest || (await transaction.get(data.activities.doc(id))).exists) return undefined;
    const entry = { ...entryAbout(latest, 'stepFailed', now, failure.detail), id };
    const change = isStillAt(latest, tried)
      ? afterSetback(steppedBack(latest, tried), failure, now)
      : undefined;
    writeChanges(transaction, data, [
      { enrolment: change?.enrolment ?? latest, entries: [entry, ...(change?.entries ?? [])] },
    ]);
    return change?.enrolment;
  });
  if (counted?.status === 'failed')
    await alertOfFailures(services, data, [{ enrolment: counted, lead, owner }], now);
}

/** False once it has been stopped or begun afresh, or has gone on to a later step. */
function isStillAt(enrolment: Enrolment, { enrolledAt, stepId }: Try): boolean {
  const { status, claimedStepId, passedStepIds } = enrolment;
  // The news can come before the run that sent the step has recorded it.
  const lastStepId = claimedStepId ?? passedStepIds.at(-1);
  const isUnbroken = status === 'active' || status === 'done';
  return isUnbroken && enrolment.enrolledAt === enrolledAt && lastStepId === stepId;
}

function steppedBack(enrolment: Enrolment, { stepId, failures }: Try): Enrolment {
  const passedStepIds = enrolment.passedStepIds.filter(id => id !== stepId);
  const stepIndex = passedStepIds.length;
  return { ...enrolment, status: 'active', passedStepIds, stepIndex, failures, heldBy: null };
}
