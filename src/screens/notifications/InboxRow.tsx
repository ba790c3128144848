import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Reply from 'lucide-react-native/icons/reply';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AlertKind, Notification } from '../../../domain/alerts/alert';
import { alertText } from '../../../domain/alerts/wording';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme/palettes';
import { space } from '../../theme/tokens';

const LOOKS: Record<AlertKind, { icon: LucideIcon; tone: Tone }> = {
  newLead: { icon: UserPlus, tone: 'success' },
  repeatEnquiry: { icon: Repeat, tone: 'success' },
  leadsAssigned: { icon: Users, tone: 'success' },
  duplicateFound: { icon: Copy, tone: 'warning' },
  taskAssigned: { icon: ListChecks, tone: 'accent' },
  followUpDue: { icon: CalendarClock, tone: 'info' },
  overdueSummary: { icon: AlarmClock, tone: 'danger' },
  leadWaiting: { icon: Hourglass, tone: 'warning' },
  teamLeadWaiting: { icon: Hourglass, tone: 'danger' },
  stageReached: { icon: Flag, tone: 'accent' },
  sequenceFailed: { icon: TriangleAlert, tone: 'danger' },
  leadReplied: { icon: Reply, tone: 'info' },
  webhookDisabled: { icon: TriangleAlert, tone: 'danger' },
  integrationError: { icon: TriangleAlert, tone: 'danger' },
};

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
  const { icon, tone } = LOOKS[notification.kind];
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
