import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { CALL_TIMEOUT_SECONDS } from '../../../domain/call';
import { refuseImport } from '../../../domain/importing/refusals';
import { addressesOf, type Contact } from '../../../domain/leadFields/addresses';
import { SECOND } from '../../../domain/time';
import { readOne, recordsIn } from '../core/records';
import { hasStatus, retryIfContended } from '../core/retry';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

const POLL_MS = 250;
/** After this an enquiry goes ahead, since a second lead is better than a lost one. */
const LONGEST_WAIT_MS = 30 * SECOND;

interface Lock {
  id: string;
  expiresAt: number;
  /** The keys of the people in the holder's file. Until it has said, they could be anyone. */
  claimed?: string;
}

export interface HeldLock {
  /** Lets enquiries from everyone else go ahead. */
  claim(contacts: readonly Contact[]): Promise<void>;
}

const lockOf = (data: WorkspaceData) =>
  recordsIn<Lock>(data.workspace, 'importLocks').doc('current');

/** Cut short, so that those of the largest file fit in one document. */
const keysOf = (contacts: readonly Contact[]) =>
  contacts.flatMap(addressesOf).map(address => address.slice(0, 40));

/**
 * Runs one import or undo at a time in a workspace, since two at once would not
 * see each other's leads. A later one waits some seconds for its turn.
 */
export async function withImportLock<T>(
  { clock }: Services,
  data: WorkspaceData,
  work: (lock: HeldLock) => Promise<T>,
): Promise<T> {
  const lock = lockOf(data);

  async function take() {
    const held = await lock.get();
    const isAbandoned = (held.data()?.expiresAt ?? Infinity) <= clock();
    if (isAbandoned) await lock.delete({ lastUpdateTime: held.updateTime });
    return lock.create({ id: lock.id, expiresAt: clock() + CALL_TIMEOUT_SECONDS * SECOND });
  }

  let lastWrite = await retryIfContended(take).catch(error => {
    throw hasStatus(error, GrpcStatus.ALREADY_EXISTS) ? refuseImport('busy') : error;
  });
  try {
    return await work({
      async claim(contacts) {
        lastWrite = await lock.update({ claimed: keysOf(contacts).join(' ') });
      },
    });
  } finally {
    await lock.delete({ lastUpdateTime: lastWrite.writeTime });
  }
}

/**
 * Stops an enquiry and an import each making a lead of one person. Await it before
 * looking for matches. A commit given to `guard` then fails if an import began in between.
 */
export async function waitForImportOf(
  data: WorkspaceData,
  contacts: readonly Contact[],
  now: number,
) {
  const reference = lockOf(data);
  const keys = keysOf(contacts);
  const isInTheWay = ({ claimed, expiresAt }: Lock) =>
    expiresAt > now && (claimed === undefined || keys.some(key => claimed.includes(key)));

  let lock = await readOne(reference);
  for (let waited = 0; lock && isInTheWay(lock) && waited < LONGEST_WAIT_MS; waited += POLL_MS) {
    await sleep(POLL_MS);
    lock = await readOne(reference);
  }
  return {
    guard(batch: WriteBatch) {
      if (!lock) batch.delete(reference, { exists: false });
    },
  };
}
