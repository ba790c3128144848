import { FirebaseError } from 'firebase/app';
import { doc, query, runTransaction, where, type Transaction } from 'firebase/firestore';
import { applyOp } from '../../domain/ops/applyOp';
import { submitOp, submitOps, type OpResult } from '../../domain/ops/calls';
import { datedWithin } from '../../domain/ops/clock';
import { commitOp, receiptsPath, type Decision, type OpTransaction } from '../../domain/ops/commit';
import type { Op } from '../../domain/ops/op';
import type { OpDocuments, OpOutcome } from '../../domain/ops/outcome';
import { targetOf } from '../../domain/ops/target';
import { isMadeOnOldCopy, type WordReceipt } from '../../domain/ops/words';
import { Refusal } from '../../domain/refusal';
import { SECOND } from '../../domain/time';
import { reportError } from '../utils/reportError';
import { callServer } from './callServer';
import { withDeadline } from './deadline';
import { codeOf } from './failure';
import { readAll, recordsIn, type Backend } from './records';

const TIMEOUT = 45 * SECOND;

/**
 * Writes an op on the member's own documents. If that fails in any way, the server has
 * the last word: it checks the receipt again, and knows what changed meanwhile.
 */
export async function writeOwnOp(backend: Backend, op: Op): Promise<OpOutcome> {
  const commit = (transaction: Transaction) =>
    commitOp(asOpTransaction(transaction, backend), op, backend.uid, documents =>
      decideOwnOp(backend, op, documents),
    );
  try {
    return (await withDeadline(runTransaction(backend.db, commit, { maxAttempts: 1 }))).outcome;
  } catch (error) {
    if (!(error instanceof Refusal) && codeOf(error) === '') reportError(error);
    return sendOpToServer(backend, op);
  }
}

async function decideOwnOp(backend: Backend, op: Op, documents: OpDocuments): Promise<Decision> {
  const dated = datedWithin(op, documents.lead?.createdAt ?? 0, Infinity);
  const outcome = applyOp(dated, backend.uid, documents);
  // Only the server can tell a colleague's change from the member's own, or from a forced move.
  if (outcome.conflicts?.length || (await hasMissedOtherPhone(backend, op, documents)))
    throw new FirebaseError('aborted', 'It was changed elsewhere');
  return { outcome };
}

async function hasMissedOtherPhone(backend: Backend, op: Op, documents: OpDocuments) {
  if (!isMadeOnOldCopy(op, documents)) return false;
  const unseen = await readAll(
    query(
      recordsIn<WordReceipt>(backend, receiptsPath(backend.uid)),
      where('word.target', '==', targetOf(op)),
      where('word.revision', '>', op.seenRevision),
    ),
  );
  return unseen.some(({ word }) => word.phoneId !== op.phoneId);
}

export async function sendOpToServer(backend: Backend, op: Op): Promise<OpOutcome> {
  return callServer(asAuthor(backend), submitOp, op, TIMEOUT);
}

export async function sendOpsToServer(backend: Backend, ops: Op[]): Promise<OpResult[]> {
  return callServer(asAuthor(backend), submitOps, { ops }, TIMEOUT);
}

/** The server credits an op to whoever is signed in, so one must never go under another's name. */
function asAuthor(backend: Backend): Backend {
  if (backend.auth.currentUser?.uid === backend.uid) return backend;
  throw new FirebaseError('unauthenticated', 'Its author is signed out');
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
