import type { Lead } from '../../../domain/model/lead';
import type { OwnValue } from '../../../domain/ops/conflicts';
import type { Op } from '../../../domain/ops/op';
import type { OpDocuments } from '../../../domain/ops/outcome';
import { readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/** Deleting a stage forces its leads into another. That is nobody's edit, so it overrules no move. */
export async function allowingForDeletedStages(
  data: WorkspaceData,
  op: Op,
  documents: OpDocuments,
): Promise<{ op: Op; documents: OpDocuments }> {
  const { lead, stageChange } = documents;
  // The move may have started from another stage than its phone thought.
  if (op.op === 'undoMove' && stageChange?.fromStageId) {
    const stage = await readOne(data.stages.doc(stageChange.fromStageId));
    return { op, documents: { ...documents, stage } };
  }
  if (op.op !== 'moveLead' || !lead) return { op, documents };

  const ownValues = await Promise.all(
    (documents.ownValues ?? []).map(own => whereItEnded(own, lead, data)),
  );
  if (!(await wasForcedOutOf(op.payload.fromStageId, lead, data)))
    return { op, documents: { ...documents, ownValues } };

  const fromStage = await readOne(data.stages.doc(lead.stageId));
  return {
    op: { ...op, payload: { ...op.payload, fromStageId: lead.stageId } },
    documents: { ...documents, ownValues, fromStage },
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
