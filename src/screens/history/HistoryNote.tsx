import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { LoadingState } from '../../components/States';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline, useStoreSelector } from '../../hooks/useStore';
import { selectIsHistoryBehind } from '../../store/selectors/history';
import { selectTimeline } from '../../store/selectors/timeline';
import { useFollowedTimeline } from './useFollowedTimeline';

/** Keeps a lead's timeline and tasks current while it is mounted, and says so when it cannot. */
export function HistoryNote({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { isReachable, error, retry } = useFollowedTimeline(leadId);
  const isRestored = useStoreSelector(state => state.areTimelinesRestored);
  const isKnown = useStoreSelector(state => selectTimeline(state, leadId).isKnown);
  const isBehind = useStoreSelector(state => selectIsHistoryBehind(state, leadId));
  const readAt = useStoreSelector(state => state.timelines[leadId]?.readAt);

  if (error !== null) return <ErrorBanner error={error} onRetry={retry} />;
  if (!isKnown && (isOnline || !isRestored)) return <LoadingState />;
  if (!isKnown) return <Banner tone="muted" icon={WifiOff} text={t('history.neverRead')} />;

  const mayBeBehind = isReachable === undefined ? isBehind : !isReachable;
  if (!mayBeBehind || readAt === undefined) return null;
  return (
    <Banner
      tone={isBehind ? 'warning' : 'muted'}
      icon={History}
      text={t(isBehind ? 'history.behind' : 'history.asOf', { when: format.dayAndTime(readAt) })}
    />
  );
}
