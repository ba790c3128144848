import { FieldPath, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Stage } from '../../../domain/model/workspace';
import type { saveStage } from '../../../domain/setup/calls';
import { refuseSetup } from '../../../domain/setup/refusal';
import { planDeletion, withStage } from '../../../domain/setup/stages';
import { checkFormIsFresh } from '../../../domain/setup/staleForm';
import type { Caller } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import { readAll, readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { editList } from './editSettings';
import { isAwaitingSweep, scheduleSweep, settleLeads } from './stageSweeps';

export async function storeStage(
  { clock }: Services,
  { data }: Caller,
  { opened, ...draft }: z.output<typeof saveStage.input>,
) {
  const { id, kind } = draft;
  await editList(data.stages, async (stages, transaction) => {
    const saved = stages.find(stage => stage.id === id);
    checkFormIsFresh(['name', 'kind'], { saved, opened, wanted: draft });
    if (saved && saved.kind !== kind) {
      await checkHoldsNoResults(transaction, data, saved);
      scheduleSweep(transaction, data, { id, toStageId: id }, clock());
    }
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
  const { deleted, destination } = planDeletion(await readAll(data.stages), id, toStageId);
  if (deleted && deleted.kind !== destination.kind)
    await inTransaction(data, transaction => checkHoldsNoResults(transaction, data, deleted));
  if (deleted) await data.workspace.update(new FieldPath('formerStageNames', id), deleted.name);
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

/** Wins and losses are in past months' figures, so no edit of their stage may take them away. */
async function checkHoldsNoResults(transaction: Transaction, data: WorkspaceData, stage: Stage) {
  if (stage.kind === 'open') return;
  const held = await transaction.get(data.leads.where('stageId', '==', stage.id).limit(1));
  if (!held.empty) throw refuseSetup(stage.kind === 'won' ? 'holdsWins' : 'holdsLosses');
}
