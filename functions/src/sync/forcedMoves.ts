import type { Lead } from '../../../domain/model/lead';
import type { OwnValue } from '../../../domain/ops/conflicts';
import type { OpNamed } from '../../../domain/ops/op';
import { readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/** Deleting a stage forces its leads into another. That is nobody's edit, so it overrules no move. */
export async function allowingForDeletedStages(
  data: WorkspaceData,
  op: OpNamed<'moveLead'>,
  lead: Lead,
  ownValues: readonly OwnValue[],
) {
  const wasForced = await wasForcedOutOf(op.payload.fromStageId, lead, data);
  return {
    op: wasForced ? { ...op, payload: { ...op.payload, fromStageId: lead.stageId } } : op,
    ownValues: await Promise.all(ownValues.map(own => whereItEnded(own, lead, data))),
  };
}

async function whereItEnded(own: OwnValue, lead: Lead, data: WorkspaceData): Promise<OwnValue> {
  const wasForced = own.field === 'stageId' && (await wasForcedOutOf(`${own.value}`, lead, data));
  return wasForced ? { ...own, value: lead.stageId } : own;
}

/** Whether a lead would be in this stage if no stage had been deleted. */
async function wasForcedOutOf(stageId: string, lead: Lead, data: WorkspaceData): Promise<boolean> {
  let changeId = lead.stageId === stageId ? null : lead.lastStageChangeId;
  while (changeId !== null) {
    const change = await readOne(data.stageChanges.doc(changeId));
    // A lead that was added to a deleted stage began in another.
    if (change?.fromStageId === null) return !(await readOne(data.stages.doc(stageId)));
    if (change?.byMemberId !== null) return false;
    if (change.fromStageId === stageId) return true;
    changeId = change.before?.lastStageChangeId ?? null;
  }
  return false;
}
