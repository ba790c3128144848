import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { isStageChange } from '../../../domain/leads/history';
import type { Activity } from '../../../domain/model/timeline';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/States';
import { TimelineEntry } from '../../components/TimelineEntry';
import { useIsOnline } from '../../hooks/useStore';
import { useHistory } from './useHistory';

interface Props {
  leadId: string;
  now: number;
  onEdit(entry: Activity): void;
}

export function Timeline({ leadId, now, onEdit }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { entries, isKnown, pendingIds, hasOlder, needsServer, showOlder } = useHistory(leadId);

  function whatIsMissing() {
    if (!hasOlder) return null;
    if (needsServer && !isOnline)
      return <Banner tone="muted" icon={WifiOff} text={t('leadDetail.timeline.olderOffline')} />;
    return (
      <Button
        variant="secondary"
        label={t('leadDetail.timeline.showOlder')}
        isBusy={showOlder.isBusy}
        onPress={showOlder.run}
      />
    );
  }

  return (
    <>
      {entries.length > 0 && (
        <Card>
          {entries.map(entry => (
            <TimelineEntry
              key={isStageChange(entry) ? `stage/${entry.id}` : entry.id}
              entry={entry}
              isPending={pendingIds.has(entry.id)}
              now={now}
              onEdit={onEdit}
            />
          ))}
        </Card>
      )}
      {isKnown && entries.length === 0 && (
        <EmptyState
          icon={NotebookPen}
          title={t('leadDetail.timeline.empty')}
          message={t('leadDetail.timeline.emptyHint')}
        />
      )}
      <ErrorBanner error={showOlder.error} />
      {whatIsMissing()}
    </>
  );
}
