import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import GitCompare from 'lucide-react-native/icons/git-compare';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useStoreSelector } from '../hooks/useStore';
import { selectSyncStatus } from '../store/selectors/syncStatus';
import { space } from '../theme/tokens';
import { Banner } from './Banner';
import { ProgressBar } from './ProgressBar';

/** Says what stands between the phone and the server. When all is well it shows nothing. */
export function SyncStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnline, isStalled, waiting, refused, conflicts, download } = useStoreSelector(
    selectSyncStatus,
    shallowEqual,
  );

  const notices = [
    refused > 0 &&
      ({
        tone: 'danger',
        icon: CircleAlert,
        text: t('sync.refusedCount', { count: refused }),
      } as const),
    conflicts > 0 &&
      ({
        tone: 'warning',
        icon: GitCompare,
        text: t('sync.conflictCount', { count: conflicts }),
      } as const),
    !isOnline && ({ tone: 'muted', icon: WifiOff, text: t('sync.offline') } as const),
    isStalled && ({ tone: 'muted', icon: CloudOff, text: t('sync.stalled') } as const),
    (!isOnline || isStalled) &&
      waiting > 0 &&
      ({
        tone: 'muted',
        icon: CloudOff,
        text: t('sync.waitingCount', { count: waiting }),
      } as const),
    download &&
      ({
        tone: 'info',
        icon: CloudDownload,
        text: t(download.total > download.received ? 'sync.downloaded' : 'sync.fetchingLeads', {
          ...download,
        }),
      } as const),
  ].filter(notice => notice !== false && notice !== null);

  const [first] = notices;
  if (!first) return null;
  return (
    <View style={styles.strip}>
      <Banner
        {...first}
        text={notices.map(notice => notice.text).join(' · ')}
        onPress={() => navigation.navigate('Sync')}
      >
        {download && (
          <ProgressBar tone={first.tone} fraction={download.received / download.total} />
        )}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
