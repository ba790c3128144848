import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { chunksOf } from '../../../domain/lists';
import { MINUTE } from '../../../domain/time';
import { pagesOf } from '../core/records';
import { workspaceAround, workspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { createClaimer } from './claimSteps';
import { releaseProvedWorkspaces } from './holds';
import { sendClaimed } from './sendClaimed';

/** Few, so that a lead is checked moments before its send, and a crash interrupts little. */
const STEPS_PER_TURN = 50;
const TURNS_AT_ONCE = 3;
const IDS_PER_PAGE = 5000;

/** Leaves a turn time to finish before the function's own limit. The next run takes the rest. */
const LAST_TURN_AFTER = 2 * MINUTE;

/** Workspaces take turns, so that one with thousands of due steps holds up no other. */
export async function sendDueSteps(services: Services, now: number): Promise<void> {
  const startedAt = services.clock();
  const elapsed = () => services.clock() - startedAt;
  const claim = createClaimer(services);

  await releaseProvedWorkspaces(services, now);
  await pMap(
    await findTurns(services, now),
    async ({ data, enrolmentIds }) => {
      if (elapsed() > LAST_TURN_AFTER) return;
      try {
        const claimedSteps = await claim(data, enrolmentIds, now + elapsed());
        await sendClaimed(services, data, claimedSteps, now + elapsed());
      } catch (error) {
        logger.error(`Sequence steps in the workspace ${data.id} failed`, error);
      }
    },
    { concurrency: TURNS_AT_ONCE },
  );
}

/** Every workspace's first turn, then every second turn, and so on. */
async function findTurns(services: Services, now: number) {
  const turns = [...(await findDue(services, now))].flatMap(([workspaceId, ids]) => {
    const data = workspaceData(services.db, workspaceId);
    return chunksOf(ids, STEPS_PER_TURN).map((enrolmentIds, round) => ({
      data,
      enrolmentIds,
      round,
    }));
  });
  return turns.sort((a, b) => a.round - b.round);
}

/** The ids of each workspace's due enrolments, longest due first. */
async function findDue({ db }: Services, now: number) {
  const due = db
    .collectionGroup('enrolments')
    .where('nextRunAt', '<=', new Date(now))
    .orderBy('nextRunAt')
    .select('nextRunAt');

  const idsByWorkspace = new Map<string, string[]>();
  for await (const page of pagesOf(due, IDS_PER_PAGE)) {
    for (const { ref } of page) {
      const workspaceId = workspaceAround(ref).id;
      const ids = idsByWorkspace.get(workspaceId) ?? [];
      ids.push(ref.id);
      idsByWorkspace.set(workspaceId, ids);
    }
  }
  return idsByWorkspace;
}
