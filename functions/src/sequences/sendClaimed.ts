import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { inTransaction } from '../core/inTransaction';
import type { WorkspaceData } from '../core/workspaceData';
import { readSequenceAllowance } from '../mail/sequenceAllowance';
import type { Services } from '../services';
import { afterStep } from './afterStep';
import { alertOfFailures, alertOfHolds, type Attempt } from './alertOfTrouble';
import { changeEnrolments } from './changeEnrolments';
import type { ClaimedStep, StepResult } from './channel';
import { isMailToSend } from './claimSteps';
import { sendByEmail } from './emailChannel';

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
  await giveBackUnsentMail(services, data, [...tried.values()], now);
}

async function sendStep(
  services: Services,
  data: WorkspaceData,
  claimed: ClaimedStep,
): Promise<StepResult> {
  const { step, address, obstacle } = claimed;
  if (address === null) return { kind: 'skipped', event: 'stepSkippedNoAddress' };
  const send = step.channel === 'email' ? sendByEmail : services.whatsApp.send;
  return obstacle ?? send(services, data, { ...claimed, address });
}

/** Otherwise the tries of mail that is held would use up the day's allowance. */
async function giveBackUnsentMail(
  services: Services,
  data: WorkspaceData,
  attempts: Attempt[],
  now: number,
) {
  const unsent = attempts.filter(
    ({ claimed, result }) => isMailToSend(claimed) && result.kind !== 'sent',
  );
  if (unsent.length === 0) return;
  await inTransaction(data, async transaction => {
    const allowance = await readSequenceAllowance(services, data, transaction, now);
    allowance.spend(-unsent.length);
  });
}
