import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Channel } from '../../../domain/leads/contactLinks';
import type { Lead } from '../../../domain/model/lead';
import type { QuickMessage } from '../../../domain/model/workspace';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { space } from '../../theme/tokens';
import { MessagePreview } from './MessagePreview';

interface Props {
  lead: Lead;
  channel: Channel;
  onPick(message: QuickMessage): void;
  onWriteOwn(): void;
  onClose(): void;
}

/** The workspace's messages for one channel, each as this lead would get it. */
export function QuickMessageSheet({ lead, channel, onPick, onWriteOwn, onClose }: Props) {
  const { t } = useTranslation();
  const { quickMessages } = useTeam().workspace;

  return (
    <Sheet title={t('quickMessages.choose')} onClose={onClose}>
      {lead.optedOutAt !== null && <Banner tone="danger" text={t('quickMessages.optedOut')} />}
      {quickMessages
        .filter(message => message.channel === channel)
        .map(message => (
          <Card key={message.id} onPress={() => onPick(message)} style={styles.message}>
            <Text variant="body">{message.name}</Text>
            <MessagePreview lead={lead} message={message} numberOfLines={2} />
          </Card>
        ))}
      <Button
        variant="secondary"
        icon={PenLine}
        label={t('quickMessages.writeOwn')}
        onPress={onWriteOwn}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { gap: 0, padding: space.md },
});
