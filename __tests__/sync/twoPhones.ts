import { setTimeout as sleep } from 'node:timers/promises';
import { changesToUndo } from '../../domain/leads/undo';
import { syncedPhone } from '../support/SyncPhone';

/** Two phones of one member, which are up to date and have just lost their signal. */
export async function twoOfflinePhones(member) {
  const phones = await Promise.all([member, member].map(syncedPhone));
  for (const phone of phones) phone.goOffline();
  return phones;
}

/** Saves changes a moment after the last ones. Resolves with their Undo. */
export async function make(phone, ...changes) {
  await sleep(5);
  const ids = await phone.session.save(...changes);
  return () => make(phone, ...changesToUndo(changes, ids));
}

/** Each phone sends all that it has before the next gets a signal. */
export async function arriveInOrder(...phones) {
  for (const phone of phones) {
    phone.goOnline();
    await phone.synced();
  }
}

export const notesOn = phone => phone.state().conflictNotes.flatMap(note => note.conflicts);
