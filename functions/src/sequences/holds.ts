import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type { Hold } from '../../../domain/sequences/enrolment';
import { DAY, MINUTE } from '../../../domain/time';
import { readAll, recordsIn } from '../core/records';
import { workspaceData, type WorkspaceData } from '../core/workspaceData';
import { hasProvedAdmin } from '../mail/allowance';
import type { Services } from '../services';
import { changeEnrolments, quietly } from './changeEnrolments';
import { enrolmentsIn } from './collections';

/** Only another try can tell whether a service has relented. */
export const SERVICE_RETRIED_AFTER = 30 * MINUTE;

/** For a hold that is released as soon as a member mends its cause. */
export const MENDING_RECHECKED_AFTER = DAY;

export function heldBy(data: WorkspaceData, hold: Hold) {
  return enrolmentsIn(data).where('heldBy', '==', hold);
}

/** Makes the steps that wait for this reason due. */
export async function releaseHeld(data: WorkspaceData, hold: Hold, now: number): Promise<void> {
  const { docs } = await heldBy(data, hold).select().get();
  await changeEnrolments(data, docs, enrolment =>
    enrolment.heldBy === hold ? quietly(enrolment, { heldBy: null, nextRunAt: now }) : null,
  );
}

/** The workspaces whose mail waits for an Admin's proof, each until its steps are next looked at. */
export function awaitedProofs({ db }: Services) {
  return recordsIn<{ id: string; recheckAt: number }>(db, 'awaitedProofs');
}

/** A proved Admin can come by a code, a promotion or an invite, so each run looks for one. */
export async function releaseProvedWorkspaces(services: Services, now: number): Promise<void> {
  async function check({ id, recheckAt }: { id: string; recheckAt: number }) {
    const data = workspaceData(services.db, id);
    const isProved = await hasProvedAdmin(services, data);
    if (isProved) await releaseHeld(data, 'addressUnproved', now);
    if (isProved || recheckAt <= now) await awaitedProofs(services).doc(id).delete();
  }

  await pMap(
    await readAll(awaitedProofs(services)),
    awaited =>
      check(awaited).catch(error =>
        logger.error(`The held mail of the workspace ${awaited.id} was not checked`, error),
      ),
    { concurrency: 20 },
  );
}
