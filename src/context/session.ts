import type { Session } from '../sync/session';
import { createRequiredContext } from './createRequiredContext';

export interface SignedInSession extends Omit<Session, 'close'> {
  /** Signs out and wipes this user's copy and queue from the phone. Warn first if ops are unsent. */
  signOut(): Promise<void>;
}

/** Provided on every screen after sign-in. */
export const [SessionContext, useSession] = createRequiredContext<SignedInSession>('Session');
