import type { Transaction } from 'firebase-admin/firestore';
import { CALL_TIMEOUT_SECONDS } from '../../../domain/call';
import { planMove } from '../../../domain/leads/lifecycle';
import { stageFields } from '../../../domain/leads/standing';
import { byId } from '../../../domain/lists';
import { firstOpenStage, type Stage } from '../../../domain/model/workspace';
import { isSettledIn } from '../../../domain/setup/stages';
import { SECOND } from '../../../domain/time';
import { forEachDue } from '../core/forEachDue';
import { derivedId } from '../core/ids';
import { asRecords, readAll, readOne, recordsIn } from '../core/records';
import { rewriteLeads } from '../core/rewriteLeads';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

/**
 * A last look at the leads of a stage that was deleted or changed its kind. An
 * import or an enquiry that was already running can still write leads as the
 * stage used to be, so the sweep falls due once any such call must have ended.
 */
interface StageSweep {
  /** The stage's id. */
  id: string;
  toStageId: string;
  dueAt: number;
}

const SWEEPS = 'stageSweeps';
const sweepsOf = (data: WorkspaceData) => recordsIn<StageSweep>(data.workspace, SWEEPS);

export function scheduleSweep(
  transaction: Transaction,
  data: WorkspaceData,
  sweep: Omit<StageSweep, 'dueAt'>,
  now: number,
): void {
  const dueAt = now + CALL_TIMEOUT_SECONDS * SECOND;
  transaction.set(sweepsOf(data).doc(sweep.id), { ...sweep, dueAt });
}

export async function isAwaitingSweep(data: WorkspaceData, stageId: string): Promise<boolean> {
  return (await readOne(sweepsOf(data).doc(stageId))) !== undefined;
}

/** Puts a stage's leads, deleted ones too, in `destination`. Such a move is nobody's, and fires no trigger. */
export async function settleLeads(
  data: WorkspaceData,
  stageId: string,
  destination: Stage,
  now: number,
): Promise<void> {
  const { formerStageNames } = await readWorkspace(data);
  await rewriteLeads(data, data.leads.where('stageId', '==', stageId), (lead, batch) => {
    if (lead.stageId !== stageId || isSettledIn(lead, destination)) return null;
    if (stageId === destination.id) return stageFields(lead, destination, now);

    const { changes, stageChange } = planMove(lead, {
      id: derivedId('forcedMove', lead.id, lead.revision),
      stage: destination,
      fromStageName: formerStageNames[stageId] ?? null,
      lostReason: lead.lostReason,
      byMemberId: null,
      at: now,
    });
    batch.set(data.stageChanges.doc(stageChange.id), stageChange);
    return changes;
  });
}

export function sweepStages({ db }: Services, now: number): Promise<void> {
  const sweeps = db.collectionGroup(SWEEPS).withConverter(asRecords<StageSweep>());
  return forEachDue(sweeps.where('dueAt', '<=', new Date(now)), async (snapshot, data) => {
    const { id, toStageId } = snapshot.data();
    const stages = await readAll(data.stages);
    const stagesById = byId(stages);
    const destination = stagesById.get(id) ?? stagesById.get(toStageId) ?? firstOpenStage(stages);
    await settleLeads(data, id, destination, now);
    await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
  });
}
