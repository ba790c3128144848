import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Notification } from '../../../domain/alerts/alert';
import { alertText } from '../../../domain/alerts/wording';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';
import { INBOX_LOOKS } from './InboxLooks';

interface Props {
  notification: Notification;
  now: number;
  onPress(): void;
}

export function InboxRow({ notification, now, onPress }: Props) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const format = useFormat();
  const { title, body } = alertText(notification, language);
  const { icon, tone } = INBOX_LOOKS[notification.kind];
  const isUnread = notification.readAt === null;

  return (
    <Card onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={isUnread ? tone : 'muted'} />
      <Column grow>
        <Text variant={isUnread ? 'body' : 'paragraph'}>{title}</Text>
        <Text color="muted">{body}</Text>
        <Row wrap spread style={styles.foot}>
          <Text variant="caption" color="muted">
            {format.ago(notification.createdAt, now)}
          </Text>
          {isUnread && <Badge tone="accent" label={t('notifications.inbox.unread')} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: space.md },
  foot: { marginTop: space.xs },
});
