import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import { canAssign, oversees } from '../../../domain/access';
import { departureOf } from '../../../domain/leads/lifecycle';
import type { Member } from '../../../domain/model/member';
import { firstOpenStage } from '../../../domain/model/workspace';
import { applyOp } from '../../../domain/ops/applyOp';
import { checkPermission } from '../../../domain/ops/checkPermission';
import { datedWithin } from '../../../domain/ops/clock';
import type { Op, OpNamed } from '../../../domain/ops/op';
import { listReadBy, type OpDocuments, type OpOutcome } from '../../../domain/ops/outcome';
import { trueUndo } from '../../../domain/ops/trueUndo';
import { ownValuesFor } from '../../../domain/ops/words';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { readAll, readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import { rotationFor } from '../intake/rotation';
import { allowingForDeletedStages } from './forcedMoves';
import { findLossOfSight } from './formerReach';
import { readUnseenWords, receiptsOf } from './receipts';

/** The server's transaction for one op. */
export interface Hearing extends Caller {
  transaction: Transaction;
  now: number;
}

/** What an op writes, allowing for all that changed while its phone was away. Throws a Refusal. */
export async function decideOp(
  hearing: Hearing,
  sent: Op,
  documents: OpDocuments,
): Promise<OpOutcome> {
  const { transaction, data, member, now } = hearing;
  const { lead, stageChange } = documents;
  checkPermission(sent, member, documents, await findLossOfSight(hearing, lead, now));
  const entry = entryAddedBy(sent, data);
  if (entry && (await transaction.get(entry)).exists) throw refuse('badInput');

  const op = datedWithin(sent, lead?.createdAt ?? member.joinedAt, now);
  if (op.op === 'createLead') {
    const stage = documents.stage ?? firstOpenStage(await readAll(data.stages));
    const recipient = await ownerOfNewLead(hearing, op, documents.recipient);
    const outcome = applyOp(op, member.id, { ...documents, stage, recipient });
    if (!outcome.lead || oversees(member, recipient.id)) return outcome;
    // Until now it showed as its author's, so what they logged on it comes from a former owner.
    const asShown = { ...outcome.lead, ownerId: member.id, revision: 0 };
    return { ...outcome, departure: departureOf(asShown, now) };
  }

  const ownValues = ownValuesFor(sent, await readUnseenWords(hearing, sent, documents), now);
  // A move may start from another stage than its phone thought, and its Undo then leads back there.
  if (op.op === 'moveLead' && lead && lead.stageId !== op.payload.fromStageId) {
    const move = await allowingForDeletedStages(data, op, lead, ownValues);
    const fromStage = await readOne(data.stages.doc(lead.stageId));
    return applyOp(move.op, member.id, { ...documents, ownValues: move.ownValues, fromStage });
  }
  if (op.op === 'undoMove' && stageChange?.fromStageId) {
    const stage = await readOne(data.stages.doc(stageChange.fromStageId));
    return applyOp(op, member.id, { ...documents, ownValues, stage });
  }
  const list = await readList(hearing, op);
  return applyOp(await withTrueUndo(hearing, op), member.id, { ...documents, ...list, ownValues });
}

async function withTrueUndo({ data, member }: Hearing, op: Op): Promise<Op> {
  if ((op.op !== 'editLead' && op.op !== 'editTask') || !op.payload.undoes) return op;
  return trueUndo(op, await readOne(receiptsOf(data, member.id).doc(op.payload.undoes)));
}

/** The sender chooses this id, so it must be checked: a taken one would rewrite a lead's history. */
function entryAddedBy({ id, op, payload }: Op, data: WorkspaceData): DocumentReference | undefined {
  switch (op) {
    case 'createLead':
      return data.stageChanges.doc(payload.leadId);
    case 'moveLead':
      return data.stageChanges.doc(id);
    case 'logActivity':
    case 'reassignLead':
    case 'correctWonDate':
      return data.activities.doc(id);
    default:
      return undefined;
  }
}

async function readList({ transaction, data }: Hearing, op: Op) {
  const ofLead = async <T>(collection: Query<T>) => {
    const { docs } = await transaction.get(collection.where('leadId', '==', op.payload.leadId));
    return docs.map(entry => entry.data());
  };
  const list = listReadBy(op);
  if (list === 'activities') return { activities: await ofLead(data.activities) };
  return list === 'tasks' ? { tasks: await ofLead(data.tasks) } : {};
}

/** A new lead is always kept. If its author may not give it as they asked, it is their own. */
async function ownerOfNewLead(
  { transaction, data, member, now }: Hearing,
  { payload }: OpNamed<'createLead'>,
  named: Member | undefined,
) {
  const mayGive = payload.ownerId === null ? canAssign(member) : oversees(member, payload.ownerId);
  if (!mayGive) return member;
  if (named?.active) return named;

  const rotation = await rotationFor(data, [payload.fields], now);
  const owner = rotation.nextOwner(payload.fields);
  rotation.saveTurns(transaction);
  return owner;
}
