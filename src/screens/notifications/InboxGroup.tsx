import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import type { Notification } from '../../../domain/alerts/alert';
import type { AlertGroup } from '../../../domain/alerts/grouping';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { InboxRow } from './InboxRow';

interface Props {
  group: AlertGroup;
  now: number;
  isUnfolded: boolean;
  onToggle(): void;
  onOpen(notification: Notification): void;
}

export function InboxGroup({
  group: { newest, others },
  now,
  isUnfolded,
  onToggle,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const unread = others.filter(each => each.readAt === null).length;
  const folded = [
    t('team.inbox.showMore', { count: others.length }),
    unread > 0 && t('notifications.inbox.unreadCount', { count: unread }),
  ];

  return (
    <Column gap="xs">
      {[newest, ...(isUnfolded ? others : [])].map(each => (
        <InboxRow key={each.id} notification={each} now={now} onPress={() => onOpen(each)} />
      ))}
      {others.length > 0 && (
        <Button
          variant="quiet"
          icon={isUnfolded ? ChevronUp : ChevronDown}
          label={isUnfolded ? t('team.inbox.showFewer') : folded.filter(Boolean).join(' · ')}
          onPress={onToggle}
        />
      )}
    </Column>
  );
}
