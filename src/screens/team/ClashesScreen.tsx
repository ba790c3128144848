import { FlashList } from '@shopify/flash-list';
import Handshake from 'lucide-react-native/icons/handshake';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listClashes } from '../../../domain/team/calls';
import { callServer } from '../../api/callServer';
import { ListGap } from '../../components/Layout';
import { RemoteView } from '../../components/RemoteView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useBackend } from '../../hooks/useBackend';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme/tokens';
import { ClashCard } from './ClashCard';
import { useLoadedAfresh } from './useLoadedAfresh';

export function ClashesScreen() {
  const { t } = useTranslation();
  const backend = useBackend();
  const now = useNow();
  const remote = useLoadedAfresh(
    useCallback(() => callServer(backend, listClashes, {}), [backend]),
  );
  const [settledIds, setSettledIds] = useState<string[]>([]);

  function settle(id: string) {
    setSettledIds(ids => [...ids, id]);
    remote.reload();
  }

  return (
    <Screen title={t('settings.links.Clashes')} subtitle={t('team.clashes.subtitle')}>
      <RemoteView remote={remote}>
        {clashes => (
          <FlashList
            data={clashes.filter(clash => !settledIds.includes(clash.id))}
            keyExtractor={clash => clash.id}
            renderItem={({ item }) => (
              <ClashCard key={item.id} clash={item} now={now} onSettled={() => settle(item.id)} />
            )}
            ItemSeparatorComponent={ListGap}
            ListEmptyComponent={
              <EmptyState
                icon={Handshake}
                tone="success"
                title={t('team.clashes.none')}
                message={t('team.clashes.noneHint')}
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
          />
        )}
      </RemoteView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.sm },
});
