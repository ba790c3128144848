import { revised } from '../leads/lifecycle';
import { revisedTask } from '../model/task';
import type { OwnValue, Setting } from './conflicts';
import type { Change, Op } from './op';
import type { OpDocuments, OpOutcome, Receipt } from './outcome';
import { idUndoneBy, targetOf } from './target';

// A member's ops leave each phone in order, but two phones' ops can arrive in any order.

/** What an op set. Its receipt keeps this, so that ops from the member's other phones can be ordered with it. */
export interface Word {
  target: string;
  phoneId: string;
  madeAt: number;
  /** The revision that it gave its task, or else its lead. */
  revision: number;
  settings: Setting[];
  /** The id of the op that it takes back. */
  undoes: string | null;
}

export type WordReceipt = Receipt & { word: Word };

const SETTING_OPS: readonly Op['op'][] = [
  'editLead',
  'moveLead',
  'undoMove',
  'reassignLead',
  'correctWonDate',
  'markOccasion',
  'editActivity',
  'editTask',
  'reassignTask',
];

/** The revision on which a change sets fields. One on top of a waiting op rests on the same copy as that op. */
export function revisionSeenBy(change: Change, heldRevision: number, waiting: readonly Op[]) {
  if (!SETTING_OPS.includes(change.op)) return undefined;
  const target = targetOf(change);
  const beneath = waiting.find(op => op.seenRevision !== undefined && targetOf(op) === target);
  return Math.min(heldRevision, change.seenRevision ?? Infinity, beneath?.seenRevision ?? Infinity);
}

/** Whether an op sets fields of something that was written after the copy on which it was made. */
export function isMadeOnOldCopy({ seenRevision = Infinity }: Op, { lead, task }: OpDocuments) {
  return ((task ?? lead)?.revision ?? 0) > seenRevision;
}

/** An op that found its values set already still raises the revision, or no phone could tell that it had missed it. */
export function withWord(
  op: Op,
  documents: OpDocuments,
  { settings = [], ...written }: OpOutcome,
): { outcome: OpOutcome; word?: Word } {
  const { phoneId, createdAt: madeAt } = op;
  if (!phoneId || settings.length === 0) return { outcome: written };

  const outcome = { ...withNextRevision(documents), ...written };
  const revision = (outcome.task ?? outcome.lead)?.revision ?? 0;
  const undoes = idUndoneBy(op);
  return { outcome, word: { target: targetOf(op), phoneId, madeAt, revision, settings, undoes } };
}

function withNextRevision({ lead, task }: OpDocuments): OpOutcome {
  if (task) return { task: revisedTask(task, {}) };
  return { lead: lead && revised(lead, {}, lead.updatedAt) };
}

/**
 * What the author's words say to an op that was made without them. `unseen` is oldest first.
 * An Undo is no word of its own: it overrules nothing, and what it took back never happened.
 */
export function ownValuesFor(op: Op, unseen: readonly WordReceipt[], now: number): OwnValue[] {
  const isCancelled = ({ id, word }: WordReceipt) =>
    unseen.some(other => other.word.undoes === id || other.id === word.undoes);
  // A time in the future says nothing of when the op was made, so the server's copy stands.
  const madeAt = op.createdAt > now ? 0 : op.createdAt;
  // A retried op has left its place in the queue, so its own phone's words need not be earlier.
  const isOutOfTurn = ({ word }: WordReceipt) => word.phoneId === op.phoneId && Boolean(op.retries);

  const values = unseen
    .filter(receipt => !isCancelled(receipt) && !isOutOfTurn(receipt))
    .flatMap(({ word, updatedAt: arrivedAt }) => {
      const isFromOtherPhone = word.phoneId !== op.phoneId;
      const isLater =
        isFromOtherPhone && !word.undoes && Math.min(word.madeAt, arrivedAt) >= madeAt;
      return word.settings.map(({ field, to }) => ({
        field,
        value: to,
        isFromOtherPhone,
        isLater,
      }));
    });
  return idUndoneBy(op) ? values.filter(({ isLater }) => isLater) : values;
}
