import { planDeletion, withStage, type StageDraft } from '../../../domain/setup/stages';
import type { Caller } from '../core/handlers';
import { readAll, readOne } from '../core/records';
import type { Services } from '../services';
import { editList } from './editSettings';
import { isAwaitingSweep, scheduleSweep, settleLeads } from './stageSweeps';

export async function storeStage({ clock }: Services, { data }: Caller, draft: StageDraft) {
  const { id, kind } = draft;
  await editList(data.stages, (stages, transaction) => {
    const changesKind = stages.some(stage => stage.id === id && stage.kind !== kind);
    if (changesKind) scheduleSweep(transaction, data, { id, toStageId: id }, clock());
    return withStage(stages, draft);
  });

  // Asking the sweep, and not whether this call changed the kind, lets a retry finish the work.
  if (!(await isAwaitingSweep(data, id))) return;
  const stage = await readOne(data.stages.doc(id));
  if (stage) await settleLeads(data, id, stage, clock());
}

/** The leads go first, so a run that is cut off leaves the stage there to be deleted again. */
export async function dissolveStage(
  { clock }: Services,
  { data }: Caller,
  { id, toStageId }: { id: string; toStageId: string },
) {
  const { destination } = planDeletion(await readAll(data.stages), id, toStageId);
  await settleLeads(data, id, destination, clock());

  const triggers = await data.workspace.collection('triggers').where('onStageId', '==', id).get();
  await editList(data.stages, (stages, transaction) => {
    for (const trigger of triggers.docs) transaction.delete(trigger.ref);
    scheduleSweep(transaction, data, { id, toStageId }, clock());
    return planDeletion(stages, id, toStageId).remaining;
  });

  // Members could move leads into the stage until it went.
  await settleLeads(data, id, destination, clock());
}
