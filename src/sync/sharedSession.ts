import { wipeCopies } from '../store/partsStorage';
import { reportError } from '../utils/reportError';
import { openSession, type Session, type SessionServices } from './session';

/** A use of the session. It closes when the last one is released. */
export interface Hold {
  opening: Promise<Session>;
  release(): Promise<void>;
}

interface Shared {
  uid: string;
  opening: Promise<Session>;
  holds: number;
  /** Set once it has closed or failed to open, and can no longer be joined. */
  isOver: boolean;
}

const latest = new WeakMap<SessionServices, Shared>();

/**
 * Opens the user's session, or joins the one that is open. The screens and the background
 * task both come through here, so that two stores never write over each other.
 */
export function holdSession(services: SessionServices, uid: string): Hold {
  const before = latest.get(services);
  const shared = before?.uid === uid && !before.isOver ? before : replace(before, services, uid);
  latest.set(services, shared);
  shared.holds++;
  return {
    opening: shared.opening,
    async release() {
      shared.holds--;
      if (shared.holds === 0) await close(shared);
    },
  };
}

function replace(before: Shared | undefined, services: SessionServices, uid: string): Shared {
  async function open() {
    if (before) await close(before);
    await wipeCopies(services.storage, other => other !== uid);
    return openSession(services, uid);
  }
  const shared = { uid, opening: open(), holds: 0, isOver: false };
  const end = () => {
    shared.isOver = true;
  };
  shared.opening.then(session => session.newScope().onClose(end), end);
  return shared;
}

async function close(shared: Shared): Promise<void> {
  shared.isOver = true;
  // Whoever held a session that failed to open has been told why.
  const [opened] = await Promise.allSettled([shared.opening]);
  if (opened.status === 'fulfilled') await opened.value.close().catch(reportError);
}
