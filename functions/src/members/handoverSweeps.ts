import { CALL_TIMEOUT_SECONDS } from '../../../domain/call';
import { longestServingAdmin } from '../../../domain/leads/assignment';
import { SECOND } from '../../../domain/time';
import { forEachDue } from '../core/forEachDue';
import { asRecords, readAll, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { handOver, type Giver } from './handover';

/**
 * A last look at what a former member owns. An import or an enquiry that was already
 * running can still give them leads, so the sweep falls due once any such call must have ended.
 */
interface HandoverSweep extends Giver {
  dueAt: number;
}

const SWEEPS = 'handoverSweeps';

export async function scheduleHandoverSweep(
  data: WorkspaceData,
  { id, joinedAt, heirIds }: Giver,
  now: number,
): Promise<void> {
  const sweep = recordsIn<HandoverSweep>(data.workspace, SWEEPS).doc(id);
  await sweep.set({ id, joinedAt, heirIds, dueAt: now + CALL_TIMEOUT_SECONDS * SECOND });
}

export function sweepHandovers(services: Services, now: number): Promise<void> {
  const sweeps = services.db.collectionGroup(SWEEPS).withConverter(asRecords<HandoverSweep>());
  return forEachDue(sweeps.where('dueAt', '<=', new Date(now)), async (snapshot, data) => {
    await handOverTheRest(services, data, snapshot.data());
    await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
  });
}

async function handOverTheRest(services: Services, data: WorkspaceData, leaver: Giver) {
  const members = await readAll(data.members.where('active', '==', true));
  const isActive = (id: string) => members.some(member => member.id === id);
  if (isActive(leaver.id)) return;

  const remaining = leaver.heirIds.filter(isActive);
  const heirIds = remaining.length > 0 ? remaining : [longestServingAdmin(members).id];
  await handOver(services, data, { ...leaver, heirIds }, heirIds);
}
