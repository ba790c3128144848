import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Lead } from '../../../domain/model/lead';
import { receiptsPath } from '../../../domain/ops/commit';
import type { Op } from '../../../domain/ops/op';
import type { OpDocuments, Receipt } from '../../../domain/ops/outcome';
import { targetOf } from '../../../domain/ops/target';
import { isMadeOnOldCopy, type WordReceipt } from '../../../domain/ops/words';
import type { Caller } from '../core/handlers';
import { readAll, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

export function receiptsOf<Each extends Receipt = Receipt>(data: WorkspaceData, memberId: string) {
  return recordsIn<Each>(data.workspace, receiptsPath(memberId));
}

/**
 * What an op's author has set on its target since the copy on which it was made, oldest first.
 * It needs no transaction: each word is written with its lead or task, which the op's own has read.
 */
export async function readUnseenWords({ data, member }: Caller, op: Op, documents: OpDocuments) {
  if (!isMadeOnOldCopy(op, documents)) return [];
  return readAll(
    receiptsOf<WordReceipt>(data, member.id)
      .where('word.target', '==', targetOf(op))
      .where('word.revision', '>', op.seenRevision)
      .orderBy('word.revision'),
  );
}

/**
 * Gives a function that takes an erased lead's values out of receipts. The receipts themselves
 * stay, so that no op is applied twice. Make one for each run: it reads those of format 1 only once.
 */
export function receiptEraser() {
  const byWorkspace = new Map<string, Promise<QueryDocumentSnapshot<Receipt>[]>>();

  return async (data: WorkspaceData, lead: Lead): Promise<void> => {
    const reading = byWorkspace.get(data.id) ?? readConflictsOfFormatOne(data);
    byWorkspace.set(data.id, reading);
    // These do not say which lead they are about, so any from before the lead's end may be.
    const older = (await reading).filter(receipt => receipt.data().updatedAt <= lead.updatedAt);
    const naming = [...older, ...(await readReceiptsNaming(data, lead))];
    await Promise.all(
      naming.map(({ ref }) =>
        ref.update({ conflicts: [], word: FieldValue.delete(), leadId: null }),
      ),
    );
  };
}

async function readReceiptsNaming({ workspace }: WorkspaceData, lead: Lead) {
  const receipts = workspace.firestore.collectionGroup('receipts');
  const { docs } = await receipts.where('leadId', '==', lead.id).select().get();
  return docs.filter(({ ref }) => ref.path.startsWith(`${workspace.path}/`));
}

async function readConflictsOfFormatOne(data: WorkspaceData) {
  const members = await data.members.listDocuments();
  const found = await Promise.all(
    members.map(({ id }) => receiptsOf(data, id).where('conflicts', '!=', []).get()),
  );
  return found.flatMap(({ docs }) => docs).filter(receipt => receipt.data().leadId === undefined);
}
