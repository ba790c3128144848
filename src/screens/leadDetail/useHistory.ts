import { useEffect, useState } from 'react';
import { corrected, newestFirst } from '../../../domain/leads/history';
import { upserted } from '../../../domain/lists';
import { readTimeline } from '../../api/timeline';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useStoreSelector } from '../../hooks/useStore';
import { selectWaitingOps } from '../../store/selectors/pending';
import { selectTimeline } from '../../store/selectors/timeline';
import { ENTRIES_KEPT, NO_ENTRIES } from '../../store/timelines';

const PAGE = 20;

/** A lead's history, a page at a time: first from the phone's copy, then from the server. */
export function useHistory(leadId: string) {
  const backend = useBackend();
  const kept = useStoreSelector(state => selectTimeline(state, leadId));
  const [shownCount, setShownCount] = useState(PAGE);
  const [fetched, setFetched] = useState({ ...NO_ENTRIES, limit: ENTRIES_KEPT });

  // The store knows nothing of the older pages, so the member's corrections are put to them here.
  const waitingOps = useStoreSelector(selectWaitingOps);
  useEffect(() => setFetched(older => waitingOps.reduce(corrected, older)), [waitingOps]);

  const activities = upserted(fetched.activities, kept.activities);
  const stageChanges = upserted(fetched.stageChanges, kept.stageChanges);
  const entries = newestFirst({ activities, stageChanges });
  // Each kind is read up to the limit, so past it the other kind would show with gaps between.
  const isCutShort = Math.max(activities.length, stageChanges.length) >= fetched.limit;
  const needsServer = isCutShort && shownCount + PAGE > fetched.limit;

  const showOlder = useAction(async () => {
    if (needsServer) {
      const limit = 2 * fetched.limit;
      setFetched({ ...(await readTimeline(backend, leadId, limit)), limit });
    }
    setShownCount(shownCount + PAGE);
  });

  return {
    entries: entries.slice(0, shownCount),
    isKnown: kept.isKnown,
    pendingIds: kept.pendingIds,
    hasOlder: isCutShort || entries.length > shownCount,
    needsServer,
    showOlder,
  };
}
