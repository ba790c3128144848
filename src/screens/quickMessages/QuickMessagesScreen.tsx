import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { toTypedTemplate } from '../../../domain/leads/placeholders';
import type { QuickMessage } from '../../../domain/model/workspace';
import { QUICK_MESSAGE_LIMITS } from '../../../domain/quickMessages/calls';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { AddButton } from '../../components/AddButton';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';

export function QuickMessagesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quickMessages } = useTeam().workspace;
  const max = QUICK_MESSAGE_LIMITS.count;

  return (
    <ScrollScreen
      title={t('quickMessages.title')}
      subtitle={t('quickMessages.subtitle')}
      footer={
        <AddButton
          label={t('quickMessages.add')}
          isFull={quickMessages.length >= max}
          fullText={t('quickMessages.refusals.tooMany', { max })}
          onPress={() => navigation.navigate('QuickMessageForm')}
        />
      }
    >
      {quickMessages.map(message => (
        <MessageCard key={message.id} message={message} />
      ))}
      {quickMessages.length === 0 && (
        <EmptyState
          icon={MessageSquareText}
          title={t('quickMessages.empty.title')}
          message={t('quickMessages.empty.message')}
        />
      )}
    </ScrollScreen>
  );
}

function MessageCard({ message: { id, name, channel, body } }: { message: QuickMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace } = useTeam();
  return (
    <Card onPress={() => navigation.navigate('QuickMessageForm', { messageId: id })}>
      <ListRow
        icon={ACTIVITY_ICONS[channel]}
        title={name}
        detail={t(`leadDetail.types.${channel}`)}
      />
      <Text color="muted" numberOfLines={3}>
        {toTypedTemplate(body, workspace)}
      </Text>
    </Card>
  );
}
