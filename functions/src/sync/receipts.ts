import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Lead } from '../../../domain/model/lead';
import { receiptsPath } from '../../../domain/ops/commit';
import type { Receipt } from '../../../domain/ops/outcome';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

export function receiptsOf(data: WorkspaceData, memberId: string) {
  return recordsIn<Receipt>(data.workspace, receiptsPath(memberId));
}

/**
 * Gives a function that takes an erased lead's values out of receipts. The receipts themselves
 * stay, so that no op is applied twice. Make one for each run: it reads a workspace only once.
 */
export function receiptEraser() {
  const byWorkspace = new Map<string, Promise<QueryDocumentSnapshot<Receipt>[]>>();

  return async (data: WorkspaceData, lead: Lead): Promise<void> => {
    const reading = byWorkspace.get(data.id) ?? readReceiptsWithConflicts(data);
    byWorkspace.set(data.id, reading);
    const naming = (await reading).filter(receipt => mayName(receipt.data(), lead));
    await Promise.all(naming.map(({ ref }) => ref.update({ conflicts: [], leadId: null })));
  };
}

async function readReceiptsWithConflicts(data: WorkspaceData) {
  const members = await data.members.listDocuments();
  const found = await Promise.all(
    members.map(({ id }) => receiptsOf(data, id).where('conflicts', '!=', []).get()),
  );
  return found.flatMap(({ docs }) => docs);
}

/** A receipt of format 1 does not say which lead it is about, so any from before the lead's end may be. */
function mayName({ leadId, updatedAt }: Receipt, lead: Lead): boolean {
  return leadId === undefined ? updatedAt <= lead.updatedAt : leadId === lead.id;
}
