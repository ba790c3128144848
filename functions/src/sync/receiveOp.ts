import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import { oversees } from '../../../domain/access';
import { departureId } from '../../../domain/leads/lifecycle';
import type { Member } from '../../../domain/model/member';
import { firstOpenStage } from '../../../domain/model/workspace';
import { applyOp } from '../../../domain/ops/applyOp';
import { checkPermission } from '../../../domain/ops/checkPermission';
import { commitOp, type OpTransaction } from '../../../domain/ops/commit';
import type { Op, OpNamed } from '../../../domain/ops/op';
import { listReadBy, type OpDocuments, type OpOutcome } from '../../../domain/ops/outcome';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { readAll, readOne, recordsIn } from '../core/records';
import { retryIfContended } from '../core/retry';
import type { WorkspaceData } from '../core/workspaceData';
import { loadRotation } from '../intake/rotation';
import type { Services } from '../services';
import { alertAboutOp } from './alertAboutOp';

/** Applies an op that its sender's phone may not write itself. */
export async function receiveOp(services: Services, caller: Caller, op: Op): Promise<OpOutcome> {
  if (op.workspaceId !== caller.data.id) throw refuse('notMember');
  const outcome = await retryIfContended(() =>
    services.db.runTransaction(transaction =>
      commitOp(asOpTransaction(transaction, caller.data), op, caller.member.id, documents =>
        decide(transaction, caller, op, documents),
      ),
    ),
  );
  await alertAboutOp(services, caller, op, outcome);
  return visibleTo(caller.member, outcome);
}

async function decide(transaction: Transaction, caller: Caller, op: Op, documents: OpDocuments) {
  checkPermission(op, caller.member, documents, await isFormerOwner(caller, documents));
  const entry = entryAddedBy(op, caller.data);
  if (entry && (await transaction.get(entry)).exists) throw refuse('badInput');
  if (op.op !== 'createLead') {
    const list = await readList(transaction, caller.data, op);
    return applyOp(op, caller.member.id, { ...documents, ...list });
  }

  // A new lead is kept even if its stage or its owner went while the phone was offline.
  const stage = documents.stage ?? firstOpenStage(await readAll(caller.data.stages));
  const recipient = documents.recipient?.active
    ? documents.recipient
    : await assignOwner(transaction, caller.data, op);
  return applyOp(op, caller.member.id, { ...documents, stage, recipient });
}

async function readList(transaction: Transaction, data: WorkspaceData, op: Op) {
  const ofLead = async <T>(collection: Query<T>) => {
    const { docs } = await transaction.get(collection.where('leadId', '==', op.payload.leadId));
    return docs.map(entry => entry.data());
  };
  const list = listReadBy(op);
  if (list === 'activities') return { activities: await ofLead(data.activities) };
  return list === 'tasks' ? { tasks: await ofLead(data.tasks) } : {};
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

async function isFormerOwner({ data, member }: Caller, { lead }: OpDocuments) {
  if (!lead || oversees(member, lead.ownerId)) return false;
  return (await readOne(data.departures.doc(departureId(lead.id, member.id)))) !== undefined;
}

async function assignOwner(
  transaction: Transaction,
  data: WorkspaceData,
  op: OpNamed<'createLead'>,
) {
  const members = await readAll(data.members);
  const rotation = await loadRotation(data, members);
  const ownerId = rotation.nextOwner(op.payload.fields);
  rotation.saveTurns(transaction);
  return members.find(member => member.id === ownerId);
}

/** The reply holds nothing of a lead or a task that is no longer the sender's to see. */
function visibleTo(member: Member, outcome: OpOutcome): OpOutcome {
  const { lead, activity, stageChange, movedTasks, task, ...rest } = outcome;
  const seesLead = lead && oversees(member, lead.ownerId);
  const seesTask = task && (oversees(member, task.assigneeId) || task.createdById === member.id);
  return {
    ...rest,
    ...(seesLead && { lead, activity, stageChange, movedTasks }),
    ...(seesTask && { task }),
  };
}

function asOpTransaction(transaction: Transaction, { workspace }: WorkspaceData): OpTransaction {
  return {
    get: async <T extends { id: string }>(collection: string, id: string) =>
      (await transaction.get(recordsIn<T>(workspace, collection).doc(id))).data(),
    set: (collection, record) =>
      transaction.set(recordsIn(workspace, collection).doc(record.id), record),
    delete: (collection, id) => transaction.delete(workspace.collection(collection).doc(id)),
  };
}
