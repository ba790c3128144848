import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Notification } from '../../../domain/alerts/alert';
import { groupAlerts } from '../../../domain/alerts/grouping';
import { INBOX_SIZE } from '../../api/notifications';
import { IconButton } from '../../components/IconButton';
import { ListGap } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState, OfflineState } from '../../components/States';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { useNow } from '../../hooks/useNow';
import { useIsOnline, useStoreSelector } from '../../hooks/useStore';
import { notificationsRead } from '../../store/notifications';
import { space } from '../../theme/tokens';
import { InboxGroup } from './InboxGroup';
import { useOpenSubject } from './useOpenSubject';

export function InboxScreen() {
  const { t } = useTranslation();
  const { store } = useSession();
  const openSubject = useOpenSubject();
  const now = useNow();
  const inbox = useStoreSelector(state => state.notifications.inbox);
  const unreadIds = inbox?.filter(each => each.readAt === null).map(each => each.id) ?? [];
  const count = unreadIds.length;
  const [unfoldedId, setUnfoldedId] = useState<string | null>(null);

  const markRead = (ids: string[]) => store.dispatch(notificationsRead({ ids, at: Date.now() }));
  function open(notification: Notification) {
    markRead([notification.id]);
    openSubject(notification);
  }

  return (
    <Screen
      title={t('common.inbox')}
      subtitle={count > 0 ? t('notifications.inbox.unreadCount', { count }) : undefined}
      actions={
        count > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('notifications.inbox.markAllRead')}
            onPress={() => markRead(unreadIds)}
          />
        )
      }
    >
      {inbox?.length ? (
        <FlashList
          data={groupAlerts(inbox)}
          keyExtractor={each => each.id}
          renderItem={({ item }) => (
            <InboxGroup
              group={item}
              now={now}
              isUnfolded={item.id === unfoldedId}
              onToggle={() => setUnfoldedId(item.id === unfoldedId ? null : item.id)}
              onOpen={open}
            />
          )}
          ItemSeparatorComponent={ListGap}
          ListFooterComponent={inbox.length === INBOX_SIZE ? OnlyTheLatest : null}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      ) : (
        <NoNotifications hasLoaded={inbox !== null} />
      )}
    </Screen>
  );
}

function NoNotifications({ hasLoaded }: { hasLoaded: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!hasLoaded) return isOnline ? <LoadingState /> : <OfflineState />;
  return (
    <EmptyState
      icon={Bell}
      title={t('notifications.inbox.empty.title')}
      message={t('notifications.inbox.empty.message')}
    />
  );
}

function OnlyTheLatest() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted" style={styles.foot}>
      {t('notifications.inbox.onlyLatest', { count: INBOX_SIZE })}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.sm },
  foot: { paddingTop: space.lg, textAlign: 'center' },
});
