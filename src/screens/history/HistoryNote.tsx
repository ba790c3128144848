import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline, useStoreSelector } from '../../hooks/useStore';
import { selectHistoryReadAt, selectIsHistoryBehind } from '../../store/selectors/history';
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
  const readAt = useStoreSelector(state => selectHistoryReadAt(state, leadId));

  if (error !== null) return <ErrorBanner error={error} onRetry={retry} />;
  if (!isKnown && (isOnline || !isRestored)) return <LoadingState />;
  if (!isKnown) return <Banner tone="muted" icon={WifiOff} text={t('history.neverRead')} />;

  const mayBeBehind = isReachable === undefined ? isBehind : !isReachable;
  if (!mayBeBehind || readAt === undefined) return null;
  const when = format.dayAndTime(readAt);
  if (isBehind)
    return <Banner tone="warning" icon={History} text={t('history.behind', { when })} />;
  return (
    <Text variant="caption" color="muted">
      {t('history.asOf', { when })}
    </Text>
  );
}
