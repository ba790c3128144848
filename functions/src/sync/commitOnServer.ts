import type { Transaction } from 'firebase-admin/firestore';
import { commitOp, type OpTransaction } from '../../../domain/ops/commit';
import type { Op } from '../../../domain/ops/op';
import type { OpDocuments } from '../../../domain/ops/outcome';
import { isOwnWrite } from '../../../domain/ops/ownWrites';
import { Refusal, type RefusalReason } from '../../../domain/refusal';
import { DAY } from '../../../domain/time';
import { admitted, type Caller } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { decideOp } from './decideOp';

/**
 * Kept under the op's digest. A call that its phone gave up on may still be running,
 * and must not apply what the member has since been told was refused.
 */
interface RefusalRecord {
  id: string;
  reason: RefusalReason;
  expiresAt: number;
}

/** Applies an op once, or throws its Refusal. Also gives the sender as they stood at the commit. */
export async function commitOnServer(services: Services, caller: Caller, op: Op, digest: string) {
  const { data, user } = caller;
  const refusals = recordsIn<RefusalRecord>(data.workspace, `members/${user.uid}/refusals`);

  const result = await inTransaction(services, async transaction => {
    const [record, refused] = await Promise.all([
      // Read afresh, since a role can change in the middle of a batch.
      transaction.get(data.members.doc(user.uid)),
      transaction.get(refusals.doc(digest)),
    ]);
    const member = admitted(user, record.data());

    async function decide(documents: OpDocuments) {
      const earlier = refused.data();
      if (earlier) throw new Refusal(earlier.reason);
      const hearing = { ...caller, member, transaction, now: services.clock() };
      return {
        outcome: await decideOp(hearing, op, documents),
        unfinished: isOwnWrite(op, member.id, documents) ? undefined : digest,
      };
    }

    try {
      return {
        member,
        ...(await commitOp(asOpTransaction(transaction, data), op, member.id, decide)),
      };
    } catch (error) {
      // An op of format 1 does not count its retries, so a record would refuse it for good.
      if (!(error instanceof Refusal) || op.retries === undefined) throw error;
      const expiresAt = services.clock() + DAY;
      transaction.set(refused.ref, { id: digest, reason: error.reason, expiresAt });
      return error;
    }
  });
  if (result instanceof Refusal) throw result;
  return result;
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
