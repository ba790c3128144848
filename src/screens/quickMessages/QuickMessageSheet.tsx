import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Channel, Draft } from '../../../domain/leads/contactLinks';
import { fillTemplate } from '../../../domain/leads/placeholders';
import type { Lead } from '../../../domain/model/lead';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { space } from '../../theme/tokens';

interface Props {
  lead: Lead;
  channel: Channel;
  /** Gets no draft if the member would rather write their own. */
  onPick(draft?: Draft): void;
  onClose(): void;
}

/** The workspace's messages for one channel, each as this lead would get it. */
export function QuickMessageSheet({ lead, channel, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { workspace, membersById } = useTeam();
  const ownerName = membersById.get(lead.ownerId)?.displayName ?? '';
  const fill = (text: string) => fillTemplate(text, { lead, ownerName, workspace, language });

  function pick(draft?: Draft) {
    onClose();
    onPick(draft);
  }

  return (
    <Sheet title={t('quickMessages.choose')} onClose={onClose}>
      {lead.optedOutAt !== null && <Banner tone="danger" text={t('quickMessages.optedOut')} />}
      {workspace.quickMessages
        .filter(message => message.channel === channel)
        .map(({ id, name, subject, body }) => (
          <Card
            key={id}
            onPress={() => pick({ subject: subject && fill(subject), body: fill(body) })}
            style={styles.message}
          >
            <Text variant="body">{name}</Text>
            <Text color="muted" numberOfLines={2}>
              {fill(body)}
            </Text>
          </Card>
        ))}
      <Button
        variant="secondary"
        icon={PenLine}
        label={t('quickMessages.writeOwn')}
        onPress={pick}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { gap: 0, padding: space.md },
});
