import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/session';
import { useStoreSelector } from '../hooks/useStore';
import { selectDownload } from '../store/selectors/leads';
import { selectPreview } from '../store/selectors/pending';
import { ErrorState, LoadingState, OfflineState } from './States';

/** Holds its children back until the first leads have come, so that "not loaded" never looks like "none". */
export function AwaitLeads({ children }: { children: ReactNode }) {
  const isWaiting = useStoreSelector(
    state =>
      selectDownload(state) !== null &&
      state.leads.newestFirst.length === 0 &&
      selectPreview(state).leads.size === 0,
  );
  return isWaiting ? <WhyWaiting /> : children;
}

function WhyWaiting() {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const { isOnline, leads } = useStoreSelector(state => state.connection);
  if (!isOnline) return <OfflineState />;
  if (leads === 'failed')
    return <ErrorState message={t('common.failures.unreachable')} onRetry={syncNow} />;
  return <LoadingState message={t('sync.fetchingLeads')} />;
}
