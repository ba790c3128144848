import type { Transaction } from 'firebase-admin/firestore';
import { byId } from '../../../domain/lists';
import type { Enrolment } from '../../../domain/sequences/enrolment';
import { MINUTE } from '../../../domain/time';
import { readExisting, stored } from '../core/records';
import { retryIfContended } from '../core/retry';
import type { WorkspaceData } from '../core/workspaceData';
import { hasProvedAdmin } from '../mail/allowance';
import { readSequenceAllowance } from '../mail/sequenceAllowance';
import type { Services } from '../services';
import { writeEntries } from './changeEnrolments';
import { isSendable, type ClaimedStep, type StepResult } from './channel';
import { enrolmentsIn } from './collections';
import { awaitedProofs, MENDING_RECHECKED_AFTER } from './holds';
import { reviewDue } from './reviewDue';
import { readStepLog, recipientOf } from './stepLog';

/** Longer than a run can live. A claim that is still there after this was left by a crash. */
const CLAIM_LASTS = 10 * MINUTE;

const REPEAT: StepResult = { kind: 'skipped', event: 'stepSkippedRepeat' };

type Claimer = (data: WorkspaceData, enrolmentIds: string[], now: number) => Promise<ClaimedStep[]>;

/**
 * Gives one run the means to take the steps that are still due, for it alone to send. A claim
 * commits only over the enrolments that it reviewed, and is made afresh if one has changed.
 */
export function createClaimer(services: Services): Claimer {
  const inTurn = createQueue(services);
  const proofChecks = new Map<string, Promise<boolean>>();

  /** Once for each workspace in a run. */
  function checkProof(data: WorkspaceData) {
    const check = proofChecks.get(data.id) ?? hasProvedAdmin(services, data);
    proofChecks.set(data.id, check);
    return check;
  }

  return (data, enrolmentIds, now) =>
    retryIfContended(async () => {
      const enrolments = enrolmentsIn(data);
      const found = byId(await readExisting(enrolments, enrolmentIds));
      const due = [...found.values()]
        .map(each => each.data())
        .filter(({ nextRunAt }) => nextRunAt !== null && nextRunAt <= now);
      if (due.length === 0) return [];
      const [reviewed, isProved] = await Promise.all([
        reviewDue(services, data, due, now),
        checkProof(data),
      ]);

      return inTurn(async transaction => {
        const steps = reviewed.filter(each => 'step' in each);
        const { claimed, held, hold } = await ration(services, data, transaction, steps, {
          now,
          isProved,
        });
        const changes = reviewed.filter(each => 'entries' in each);

        function update({ id }: Enrolment, fields: Partial<Enrolment>) {
          const lastUpdateTime = found.get(id)?.updateTime;
          transaction.update(enrolments.doc(id), stored(fields), { lastUpdateTime });
        }
        for (const { enrolment } of changes) update(enrolment, enrolment);
        for (const { enrolment } of held) update(enrolment, hold);
        for (const { enrolment, step } of claimed)
          update(enrolment, { claimedStepId: step.id, nextRunAt: now + CLAIM_LASTS, heldBy: null });
        writeEntries(transaction, data, changes);
        return claimed;
      });
    });
}

/** Runs transactions one at a time, since a run's claims all spend from the same mail counter. */
function createQueue({ db }: Services) {
  let latest: Promise<unknown> = Promise.resolve();
  return <T>(work: (transaction: Transaction) => Promise<T>): Promise<T> => {
    const run = () => db.runTransaction(work);
    const result = latest.then(run, run);
    latest = result;
    return result;
  };
}

/** Lets each address have a step once, and holds the mail that the workspace may not send yet. */
async function ration(
  services: Services,
  data: WorkspaceData,
  transaction: Transaction,
  steps: ClaimedStep[],
  { now, isProved }: { now: number; isProved: boolean },
) {
  const [allowance, log] = await Promise.all([
    readSequenceAllowance(services, data, transaction, now),
    readStepLog(transaction, data, steps.filter(isSendable).map(recipientOf)),
  ]);

  const mostMails = isProved ? allowance.left : 0;
  let mails = 0;
  const claimed: ClaimedStep[] = [];
  const held: ClaimedStep[] = [];
  for (const each of steps) {
    const isMail = each.step.channel === 'email';
    if (!isSendable(each)) claimed.push(each);
    else if (log.wouldRepeat(each)) claimed.push({ ...each, obstacle: REPEAT });
    else if (isMail && mails === mostMails) held.push(each);
    else {
      if (isMail) mails++;
      log.add(each, now);
      claimed.push(each);
    }
  }
  allowance.spend(mails);

  const recheckAt = now + MENDING_RECHECKED_AFTER;
  if (!isProved && held.length > 0)
    transaction.set(awaitedProofs(services).doc(data.id), { id: data.id, recheckAt });
  const hold: Partial<Enrolment> = isProved
    ? { heldBy: 'mailCapReached', nextRunAt: allowance.renewsAt }
    : { heldBy: 'addressUnproved', nextRunAt: recheckAt };
  return { claimed, held, hold };
}
