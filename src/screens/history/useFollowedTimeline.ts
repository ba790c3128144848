import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { refuse } from '../../../domain/refusal';
import { codeOf } from '../../api/failure';
import type { Watch } from '../../api/records';
import { useSession } from '../../context/session';
import { useBackend } from '../../hooks/useBackend';
import { useWatched } from '../../hooks/useRemote';
import { useIsOnline, useStoreSelector } from '../../hooks/useStore';
import { findIn } from '../../store/shards';
import { followTimeline } from '../../sync/followTimeline';
import { Scope } from '../../sync/Scope';

interface Following {
  /** Undefined while the first answer is awaited. */
  isReachable: boolean | undefined;
  /** Why there is nothing current to show, though the phone is online. */
  error: string | null;
  retry(): void;
}

/** Keeps the store's copy of a lead's timeline and tasks up to date, for as long as it is mounted. */
export function useFollowedTimeline(leadId: string): Following {
  const { t } = useTranslation();
  const { store, syncNow } = useSession();
  const backend = useBackend();
  const isOnline = useIsOnline();
  const hasCopy = useStoreSelector(state => (state.timelines[leadId]?.leadRevision ?? 0) > 0);
  // The rules deny the timeline of a lead that is still in the queue.
  const isOnServer = useStoreSelector(state => findIn(state.leads.shards, leadId) !== undefined);

  const watch = useCallback<Watch<boolean>>(
    observer => {
      const scope = new Scope(failure => {
        scope.close();
        const isDenied = codeOf(failure) === 'permission-denied';
        // A denial can be the first news that the lead has left. A sync then takes it off the phone.
        if (isDenied) syncNow();
        observer.error(isDenied ? refuse('leadReassigned') : failure);
      });
      if (isOnServer) followTimeline(scope, store, backend, leadId, observer.next);
      return scope.close;
    },
    [store, backend, leadId, isOnServer, syncNow],
  );
  const { data: isReachable, error, reload } = useWatched(watch);

  if (!isOnline) return { isReachable: false, error: null, retry: reload };
  if (isReachable === false && !hasCopy)
    return { isReachable, error: t('common.failures.unreachable'), retry: syncNow };
  return { isReachable, error, retry: reload };
}
