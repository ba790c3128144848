import type { Enrolment } from '../../../domain/sequences/enrolment';
import { MINUTE } from '../../../domain/time';
import { inTransaction } from '../core/inTransaction';
import type { WorkspaceData } from '../core/workspaceData';
import { hasProvedAdmin } from '../mail/allowance';
import { readSequenceAllowance } from '../mail/sequenceAllowance';
import type { Services } from '../services';
import { quietly, readEnrolments, writeChanges } from './changeEnrolments';
import { isSendable, type ClaimedStep, type StepResult } from './channel';
import { awaitedProofs, MENDING_RECHECKED_AFTER } from './holds';
import { reviewDue } from './reviewDue';
import { readStepLog, recipientOf } from './stepLog';

/** Longer than a run can live. A claim that is still there after this was left by a crash. */
const CLAIM_LASTS = 10 * MINUTE;

const REPEAT: StepResult = { kind: 'skipped', event: 'stepSkippedRepeat' };

type Claimer = (data: WorkspaceData, enrolmentIds: string[], now: number) => Promise<ClaimedStep[]>;

/** Makes one run's claims one at a time, since they all spend from the same mail counter. */
export function createClaimer(services: Services): Claimer {
  const proofs = new Map<string, boolean>();
  let latest = Promise.resolve<ClaimedStep[]>([]);
  return (data, enrolmentIds, now) => {
    async function claim() {
      const isProved = proofs.get(data.id) ?? (await hasProvedAdmin(services, data));
      proofs.set(data.id, isProved);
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
      readSequenceAllowance(services, data, transaction, now),
    ]);
    const due = enrolments.filter(({ nextRunAt }) => nextRunAt !== null && nextRunAt <= now);
    const reviewed = await reviewDue(services, data, due, now);
    const steps = reviewed.filter(each => 'step' in each);
    const log = await readStepLog(transaction, data, steps.filter(isSendable).map(recipientOf));

    const mostMails = isProved ? allowance.left : 0;
    let mails = 0;
    const claimed: ClaimedStep[] = [];
    const held: Enrolment[] = [];
    for (const each of steps) {
      const isMail = each.step.channel === 'email';
      if (!isSendable(each)) claimed.push(each);
      else if (log.wouldRepeat(each)) claimed.push({ ...each, obstacle: REPEAT });
      else if (isMail && mails === mostMails) held.push(each.enrolment);
      else {
        if (isMail) mails++;
        log.add(each, now);
        claimed.push(each);
      }
    }

    const recheckAt = isProved ? allowance.renewsAt : now + MENDING_RECHECKED_AFTER;
    const heldBy = isProved ? 'mailCapReached' : 'addressUnproved';
    if (!isProved && held.length > 0)
      transaction.set(awaitedProofs(data).doc(data.id), { id: data.id, recheckAt });
    allowance.spend(mails);
    writeChanges(transaction, data, [
      ...reviewed.filter(each => 'entries' in each),
      ...held.map(enrolment => quietly(enrolment, { heldBy, nextRunAt: recheckAt })),
      ...claimed.map(({ enrolment, step }) =>
        quietly(enrolment, { claimedStepId: step.id, nextRunAt: now + CLAIM_LASTS, heldBy: null }),
      ),
    ]);
    return claimed;
  });
}
