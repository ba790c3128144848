import { derivedId } from '../core/ids';
import { readExisting, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/** Most teams' lists are shorter, and are then read whole for less than it costs to ask after each address. */
const SHORT_LIST = 30;

interface Entry {
  id: string;
  at: number;
}

interface OptOut extends Entry {
  /** The entry of the email whose confirmation lifts this one. An email's is its own. */
  emailId: string | null;
  /** When an email was last mailed a link to confirm by. */
  askedAt?: number;
}

/** Phones, emails and WhatsApp ids whose person asked for no more messages. */
export const optOutsIn = (data: WorkspaceData) => addressList<OptOut>(data, 'optOuts');

/** When a person last asked on WhatsApp for messages again. */
export const optInsIn = (data: WorkspaceData) => addressList<Entry>(data, 'optIns');

/** Emails that their own mail server says do not exist. */
export const bouncesIn = (data: WorkspaceData) => addressList<Entry>(data, 'bounces');

/** A list outlasts the leads that had its addresses, so it holds only their hashes. */
function addressList<T extends Entry>(data: WorkspaceData, name: string) {
  const entries = recordsIn<T>(data.workspace, name);
  const idOf = (address: string) => derivedId(address);

  async function readCovering(addresses: string[]) {
    if (addresses.length > SHORT_LIST) {
      const { docs } = await entries.limit(SHORT_LIST).get();
      if (docs.length < SHORT_LIST) return docs;
    }
    return readExisting(entries, addresses.map(idOf));
  }

  return {
    entries,
    entryOf: (address: string) => entries.doc(idOf(address)),
    /** Those of the addresses that are on the list. */
    async among(addresses: string[]): Promise<Set<string>> {
      const listed = await readCovering(addresses);
      const ids = new Set(listed.map(entry => entry.id));
      return new Set(addresses.filter(address => ids.has(idOf(address))));
    },
  };
}
