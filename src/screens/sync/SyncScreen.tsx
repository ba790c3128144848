import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { useStoreSelector } from '../../hooks/useStore';
import { selectWaitingOps } from '../../store/selectors/pending';
import { selectSyncStatus } from '../../store/selectors/syncStatus';
import { SyncProblems } from './SyncProblems';
import { useOpWords } from './useOpWords';

const MOST_LISTED = 30;

const LOOKS = {
  offline: { icon: WifiOff, tone: 'muted' },
  stalled: { icon: CloudOff, tone: 'warning' },
  working: { icon: RefreshCw, tone: 'info' },
  unsaved: { icon: CircleAlert, tone: 'warning' },
  current: { icon: CircleCheck, tone: 'success' },
} as const;

export function SyncScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const waiting = useStoreSelector(selectWaitingOps);
  const condition = useCondition();
  const wordsFor = useOpWords();

  return (
    <ScrollScreen title={t('sync.title')} hidesSyncStrip>
      <Card>
        <ListRow
          {...LOOKS[condition]}
          title={t(`sync.conditions.${condition}.title`)}
          detail={t(`sync.conditions.${condition}.detail`)}
        />
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('sync.syncNow')}
          disabled={condition === 'offline'}
          onPress={syncNow}
        />
      </Card>
      <SyncProblems />
      {waiting.length > 0 && (
        <Card title={t('sync.waitingCount', { count: waiting.length })}>
          {waiting.slice(0, MOST_LISTED).map(op => {
            const { what, detail } = wordsFor(op);
            return <ListRow key={op.id} title={what} detail={detail} />;
          })}
          {waiting.length > MOST_LISTED && (
            <Text color="muted">
              {t('common.andMore', { count: waiting.length - MOST_LISTED })}
            </Text>
          )}
        </Card>
      )}
    </ScrollScreen>
  );
}

function useCondition(): keyof typeof LOOKS {
  const { isOnline, isStalled, waiting, refused } = useStoreSelector(
    selectSyncStatus,
    shallowEqual,
  );
  const isCatchingUp = useStoreSelector(
    state => state.account.workspaceId !== null && state.connection.leads === 'catchingUp',
  );
  if (!isOnline) return 'offline';
  if (isStalled) return 'stalled';
  if (waiting > 0 || isCatchingUp) return 'working';
  return refused > 0 ? 'unsaved' : 'current';
}
