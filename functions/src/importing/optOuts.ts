import { addressesOf, type Contact } from '../../../domain/leadFields/addresses';
import { derivedId } from '../core/ids';
import type { WorkspaceData } from '../core/workspaceData';

export type OptOutTest = (contact: Contact) => boolean;

/** Reads the whole list in one query. Asking for a large file's addresses would take 10,000 reads. */
export async function readAllOptOuts(data: WorkspaceData): Promise<OptOutTest> {
  const { docs } = await data.workspace.collection('optOuts').select().get();
  const hashes = new Set(docs.map(optOut => optOut.id));
  return contact =>
    hashes.size > 0 && addressesOf(contact).some(address => hashes.has(derivedId(address)));
}
