import pMap from 'p-map';
import type { SequenceHealth } from '../../../domain/sequences/calls';
import type { Caller } from '../core/handlers';
import type { WorkspaceData } from '../core/workspaceData';
import { hasProvedAdmin } from '../mail/allowance';
import { readSequenceAllowance } from '../mail/sequenceAllowance';
import type { Services } from '../services';
import { failedEnrolments, sequencesIn } from './collections';
import { heldBy } from './holds';

type Holds = SequenceHealth['holds'];

export async function describeHealth(
  services: Services,
  { data }: Caller,
): Promise<SequenceHealth> {
  const [ownHolds, serviceHolds, whatsApp, failedCounts] = await Promise.all([
    findAllowanceHolds(services, data),
    findServiceHolds(data),
    services.whatsApp.stateOf(data, services.clock()),
    countFailed(data),
  ]);
  return {
    holds: [...ownHolds, ...serviceHolds],
    isWhatsAppConnected: whatsApp !== 'absent',
    failedCounts,
  };
}

/** These are known before any step has met them. */
async function findAllowanceHolds(services: Services, data: WorkspaceData): Promise<Holds> {
  if (!(await hasProvedAdmin(services, data))) return ['addressUnproved'];
  const { left } = await services.db.runTransaction(
    transaction => readSequenceAllowance(services, data, transaction, services.clock()),
    { readOnly: true },
  );
  return left === 0 ? ['mailCapReached'] : [];
}

async function findServiceHolds(data: WorkspaceData): Promise<Holds> {
  const holds: Holds = [];
  for (const hold of ['mailRefused', 'whatsAppDown'] as const) {
    const { empty } = await heldBy(data, hold).select().limit(1).get();
    if (!empty) holds.push(hold);
  }
  return holds;
}

async function countFailed(data: WorkspaceData) {
  const { docs } = await sequencesIn(data).select().get();
  const counts = await pMap(docs, async ({ id }) => {
    const { count } = (await failedEnrolments(data, id).count().get()).data();
    return [id, count] as const;
  });
  return Object.fromEntries(counts);
}
