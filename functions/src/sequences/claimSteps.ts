import type { Enrolment } from '../../../domain/sequences/enrolment';
import { MINUTE } from '../../../domain/time';
import { inTransaction } from '../core/inTransaction';
import type { WorkspaceData } from '../core/workspaceData';
import { hasProvedAdmin, readMailAllowance } from '../mail/allowance';
import type { Services } from '../services';
import { readEnrolments, writeChanges, type EnrolmentChange } from './changeEnrolments';
import type { ClaimedStep } from './channel';
import { reviewDue } from './reviewDue';

/** Longer than a run can live. A claim that is still there after this was left by a crash. */
const CLAIM_LASTS = 10 * MINUTE;

const PROOF_RECHECKED_AFTER = 30 * MINUTE;

type Claimer = (enrolmentIds: string[], now: number) => Promise<ClaimedStep[]>;

/** Makes one run's claims on a workspace one at a time, since they all spend from its mail counter. */
export function createClaimer(services: Services, data: WorkspaceData): Claimer {
  let isProved: boolean | undefined;
  let latest = Promise.resolve<ClaimedStep[]>([]);
  return (enrolmentIds, now) => {
    async function claim() {
      isProved ??= await hasProvedAdmin(services, data);
      return claimSteps(services, data, enrolmentIds, { now, isProved });
    }
    latest = latest.then(claim, claim);
    return latest;
  };
}

/**
 * Takes the steps that are still due for this run alone to send. Mail that the
 * workspace may not send yet is put off instead, and says why.
 */
function claimSteps(
  services: Services,
  data: WorkspaceData,
  enrolmentIds: string[],
  { now, isProved }: { now: number; isProved: boolean },
): Promise<ClaimedStep[]> {
  return inTransaction(data, async transaction => {
    const [enrolments, allowance] = await Promise.all([
      readEnrolments(transaction, data, enrolmentIds),
      readMailAllowance(services, data, transaction, now),
    ]);
    const due = enrolments.filter(({ nextRunAt }) => nextRunAt !== null && nextRunAt <= now);
    const reviewed = await reviewDue(data, due, now);
    const steps = reviewed.filter(each => 'step' in each);

    const mails = steps.filter(({ step, address }) => step.channel === 'email' && address !== null);
    const held = mails.slice(isProved ? allowance.left : 0);
    const hold: Partial<Enrolment> = isProved
      ? { heldBy: 'mailCapReached', nextRunAt: allowance.renewsAt }
      : { heldBy: 'addressUnproved', nextRunAt: now + PROOF_RECHECKED_AFTER };
    const claimed = steps.filter(each => !held.includes(each));

    allowance.spend(mails.length - held.length);
    writeChanges(transaction, data, [
      ...reviewed.filter(each => 'entries' in each),
      ...held.map(({ enrolment }) => quietly(enrolment, hold)),
      ...claimed.map(({ enrolment, step }) =>
        quietly(enrolment, { claimedStepId: step.id, nextRunAt: now + CLAIM_LASTS, heldBy: null }),
      ),
    ]);
    return claimed;
  });
}

function quietly(enrolment: Enrolment, changes: Partial<Enrolment>): EnrolmentChange {
  return { enrolment: { ...enrolment, ...changes }, entries: [] };
}
