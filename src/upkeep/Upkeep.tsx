import { useEffect } from 'react';
import { MINUTE } from '../../domain/time';
import { updateProfile } from '../api/workspace';
import { usePreferences } from '../context/PreferencesProvider';
import { useServices } from '../context/services';
import { useSession } from '../context/session';
import { useBackend } from '../hooks/useBackend';
import { reportError } from '../utils/reportError';

const STALE_AFTER = 10 * MINUTE;

/** Draws nothing. It syncs when the member comes back, and tells the server which language to write to them in. */
export function Upkeep() {
  const { links } = useServices();
  const { store, syncNow } = useSession();
  const { language } = usePreferences();
  const backend = useBackend();

  useEffect(() => {
    let syncedAt = Date.now();
    return links.onReturn(() => {
      if (Math.abs(Date.now() - syncedAt) < STALE_AFTER) return;
      syncedAt = Date.now();
      syncNow();
    });
  }, [links, syncNow]);

  // Not run when the server's value changes, or a member's two phones would overwrite each other for ever.
  useEffect(() => {
    if (store.getState().account.me?.language !== language)
      updateProfile(backend, { language }).catch(reportError);
  }, [store, backend, language]);

  return null;
}
