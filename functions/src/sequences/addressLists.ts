import { derivedId } from '../core/ids';
import { readExisting, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/** Phones and emails whose person asked for no more messages. */
export const optOutsIn = (data: WorkspaceData) => addressList(data, 'optOuts');

/** Emails that their own mail server says do not exist. */
export const bouncesIn = (data: WorkspaceData) => addressList(data, 'bounces');

/** A list outlasts the leads that had its addresses, so it holds only their hashes. */
function addressList(data: WorkspaceData, name: string) {
  const entries = recordsIn<{ id: string; at: number }>(data.workspace, name);
  const idOf = (address: string) => derivedId(address);

  return {
    async add(addresses: string[], at: number) {
      await Promise.all(addresses.map(idOf).map(id => entries.doc(id).set({ id, at })));
    },
    async remove(addresses: string[]) {
      await Promise.all(addresses.map(idOf).map(id => entries.doc(id).delete()));
    },
    /** Those of the addresses that are on the list. */
    async among(addresses: string[]): Promise<Set<string>> {
      const listed = await readExisting(entries, addresses.map(idOf));
      const ids = new Set(listed.map(entry => entry.id));
      return new Set(addresses.filter(address => ids.has(idOf(address))));
    },
  };
}
