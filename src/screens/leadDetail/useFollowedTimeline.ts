import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Watch } from '../../api/records';
import { useSession } from '../../context/session';
import { useBackend } from '../../hooks/useBackend';
import { useWatched } from '../../hooks/useRemote';
import { useStoreSelector } from '../../hooks/useStore';
import { selectSyncStatus } from '../../store/selectors/syncStatus';
import { findIn } from '../../store/shards';
import { Scope } from '../../sync/Scope';
import { followTimeline } from '../../sync/timelines';

export interface Following {
  /** Why the timeline cannot be read, though the phone is online. */
  error: string | null;
  retry(): void;
}

/** Keeps the store's copy of a lead's timeline and tasks up to date, for as long as it is mounted. */
export function useFollowedTimeline(leadId: string): Following {
  const { t } = useTranslation();
  const { store, syncNow } = useSession();
  const backend = useBackend();
  // The rules deny the timeline of a lead that is still in the queue.
  const isOnServer = useStoreSelector(state => findIn(state.leads.shards, leadId) !== undefined);
  // A listener that cannot reach the server says nothing, so the sync has to tell us.
  const isOutOfReach = useStoreSelector(
    state => !state.timelines[leadId] && selectSyncStatus(state).isStalled,
  );

  const watch = useCallback<Watch<'started'>>(
    observer => {
      const scope = new Scope(observer.error);
      observer.next('started');
      if (isOnServer) followTimeline(scope, store, backend, leadId);
      return scope.close;
    },
    [store, backend, leadId, isOnServer],
  );
  const { error, reload } = useWatched(watch);

  return isOnServer && isOutOfReach
    ? { error: t('common.failures.unreachable'), retry: syncNow }
    : { error, retry: reload };
}
