import type { WriteBatch } from 'firebase-admin/firestore';
import { addressesOf, type Contact } from '../../../domain/leadFields/addresses';
import { byId } from '../../../domain/lists';
import { HOUR } from '../../../domain/time';
import { derivedId } from '../core/ids';
import { readExisting, recordsIn, stored } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/**
 * Stops two simultaneous enquiries from one person making two leads. Read the
 * locks before looking for matches. A commit that takes one then fails if
 * another commit took it in between. A TTL policy clears them away.
 */
export async function readContactLocks(data: WorkspaceData, contacts: readonly Contact[]) {
  const locks = recordsIn<{ id: string; expiresAt: number }>(data.workspace, 'contactLocks');
  const idsOf = (contact: Contact) => addressesOf(contact).map(address => derivedId(address));
  const readIds = contacts.flatMap(idsOf);
  const existing = byId(await readExisting(locks, readIds));
  const taken = new Set<string>();

  return {
    /** A returning client's new deal can hold addresses that no enquiry gave. Their locks are taken unread. */
    take(batch: WriteBatch, contact: Contact, now: number) {
      const expiresAt = now + HOUR;
      for (const id of idsOf(contact).filter(each => !taken.has(each))) {
        taken.add(id);
        const lock = existing.get(id);
        if (lock)
          batch.update(lock.ref, stored({ expiresAt }), { lastUpdateTime: lock.updateTime });
        else if (readIds.includes(id)) batch.create(locks.doc(id), { id, expiresAt });
        else batch.set(locks.doc(id), { id, expiresAt });
      }
    },
  };
}
