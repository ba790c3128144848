import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { oversees } from '../../../domain/access';
import type { Member } from '../../../domain/model/member';
import { commitOp, type OpTransaction } from '../../../domain/ops/commit';
import type { Op } from '../../../domain/ops/op';
import type { OpOutcome } from '../../../domain/ops/outcome';
import { isOwnWrite } from '../../../domain/ops/ownWrites';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { inTransaction } from '../core/inTransaction';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { alertAboutOp } from './alertAboutOp';
import { decideOp } from './decideOp';
import { receiptsOf } from './receipts';

/**
 * Applies an op, and does what follows from it. Under an id that was used before it does
 * nothing, unless it is the very same op and the first call was cut off before its end.
 */
export async function receiveOp(services: Services, caller: Caller, op: Op): Promise<OpOutcome> {
  const { data, member } = caller;
  if (op.workspaceId !== data.id) throw refuse('notMember');
  const digest = derivedId(JSON.stringify(op));

  const { outcome, unfinished } = await inTransaction(services, transaction =>
    commitOp(asOpTransaction(transaction, data), op, member.id, async documents => ({
      outcome: await decideOp({ ...caller, transaction, now: services.clock() }, op, documents),
      unfinished: isOwnWrite(op, member.id, documents) ? undefined : digest,
    })),
  );
  if (unfinished === digest) {
    await followThrough(services, caller, op, outcome);
    await receiptsOf(data, member.id).doc(op.id).update({ unfinished: FieldValue.delete() });
  }
  return visibleTo(member, outcome);
}

/** Each step is safe to repeat. */
async function followThrough(services: Services, caller: Caller, op: Op, outcome: OpOutcome) {
  await alertAboutOp(services, caller, op, outcome);
}

/** The reply holds nothing of a lead or a task that is not the sender's to see. */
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
