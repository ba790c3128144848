import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { inTransaction } from '../core/inTransaction';
import type { WorkspaceData } from '../core/workspaceData';
import { readSequenceAllowance } from '../mail/sequenceAllowance';
import type { Services } from '../services';
import { afterStep } from './afterStep';
import { alertOfFailures, alertOfHolds, type Attempt } from './alertOfTrouble';
import { changeEnrolments } from './changeEnrolments';
import { isSendable, type ClaimedStep, type StepResult } from './channel';
import { sendByEmail } from './emailChannel';
import { readStepLog, recipientOf } from './stepLog';

/** Sends one turn's steps, records what became of each, and tells whoever must act. */
export async function sendClaimed(
  services: Services,
  data: WorkspaceData,
  claimedSteps: ClaimedStep[],
  now: number,
): Promise<void> {
  const tried = new Map<string, Attempt>();
  await pMap(claimedSteps, async claimed => {
    try {
      tried.set(claimed.enrolment.id, { claimed, result: await sendStep(services, data, claimed) });
    } catch (error) {
      logger.error(`A step of the enrolment ${claimed.enrolment.id} was interrupted`, error);
    }
  });

  const enrolments = claimedSteps.map(({ enrolment }) => enrolment);
  const settled = await changeEnrolments(data, enrolments, latest => {
    const attempt = tried.get(latest.id);
    return attempt ? afterStep(latest, attempt.claimed, attempt.result, now) : null;
  });

  const failed = settled.filter(({ status }) => status === 'failed');
  const failedSteps = failed.flatMap(({ id }) => tried.get(id)?.claimed ?? []);
  await alertOfFailures(services, data, failedSteps, now);
  await alertOfHolds(services, data, [...tried.values()], now);
  await giveBackUnsent(services, data, [...tried.values()], now);
}

async function sendStep(
  services: Services,
  data: WorkspaceData,
  claimed: ClaimedStep,
): Promise<StepResult> {
  if (claimed.obstacle) return claimed.obstacle;
  if (!isSendable(claimed)) return { kind: 'skipped', event: 'stepSkippedNoAddress' };
  const send = claimed.step.channel === 'email' ? sendByEmail : services.whatsApp.send;
  return send(services, data, claimed);
}

/** A step that did not go spends none of the mail allowance, and its address has not had it. */
async function giveBackUnsent(
  services: Services,
  data: WorkspaceData,
  attempts: Attempt[],
  now: number,
) {
  const unsent = attempts
    .filter(({ result }) => result.kind !== 'sent')
    .map(({ claimed }) => claimed)
    .filter(isSendable);
  if (unsent.length === 0) return;
  await inTransaction(data, async transaction => {
    const allowance = await readSequenceAllowance(services, data, transaction, now);
    const log = await readStepLog(transaction, data, unsent.map(recipientOf));
    allowance.spend(-unsent.filter(({ step }) => step.channel === 'email').length);
    unsent.forEach(log.remove);
  });
}
