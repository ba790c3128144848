import { FirebaseError } from 'firebase/app';
import { doc, runTransaction, type Transaction } from 'firebase/firestore';
import { applyOp } from '../../domain/ops/applyOp';
import { submitOp } from '../../domain/ops/calls';
import { commitOp, type OpTransaction } from '../../domain/ops/commit';
import type { Op } from '../../domain/ops/op';
import type { OpOutcome } from '../../domain/ops/outcome';
import { Refusal } from '../../domain/refusal';
import { SECOND } from '../../domain/time';
import { callServer } from './callServer';
import { withDeadline } from './deadline';
import { codeOf } from './failure';
import { recordsIn, type Backend } from './records';

const TIMEOUT = 45 * SECOND;
const LEFT_TO_SERVER = ['permission-denied', 'deadline-exceeded'];

/**
 * Writes an op on the member's own documents. If that is denied or goes unanswered, the
 * server has the last word: it checks the receipt again, and knows what changed meanwhile.
 */
export async function writeOwnOp(backend: Backend, op: Op): Promise<OpOutcome> {
  try {
    return await withDeadline(
      runTransaction(
        backend.db,
        transaction =>
          commitOp(asOpTransaction(transaction, backend), op, backend.uid, documents =>
            applyOp(op, backend.uid, documents),
          ),
        { maxAttempts: 1 },
      ),
    );
  } catch (error) {
    if (error instanceof Refusal || LEFT_TO_SERVER.includes(codeOf(error)))
      return sendOpToServer(backend, op);
    throw error;
  }
}

export async function sendOpToServer(backend: Backend, op: Op): Promise<OpOutcome> {
  // The server credits an op to whoever is signed in, so one must never go under another's name.
  if (backend.auth.currentUser?.uid !== backend.uid)
    throw new FirebaseError('unauthenticated', 'Its author is signed out');
  return callServer(backend, submitOp, op, TIMEOUT);
}

function asOpTransaction(transaction: Transaction, backend: Backend): OpTransaction {
  return {
    get: async <T extends { id: string }>(collection: string, id: string) =>
      (await transaction.get(doc(recordsIn<T>(backend, collection), id))).data(),
    set: (collection, record) =>
      transaction.set(doc(recordsIn(backend, collection), record.id), record),
    delete: (collection, id) => transaction.delete(doc(recordsIn(backend, collection), id)),
  };
}
