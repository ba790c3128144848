import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { issueInboundKey } from '../../../domain/integrations/calls';
import { callServer } from '../../api/callServer';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { connectionsTo, ServiceCard, type CardProps } from './ServiceCard';
import { ShareableValue } from './ShareableValue';

export function InboundCard(props: CardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const [issued, setIssued] = useState<{ url: string; key: string }>();
  const issue = useAction(async () => setIssued(await callServer(backend, issueInboundKey, {})));
  const words = t('integrations.inbound', { returnObjects: true });

  // Only now, since a reload that failed would take the key off the screen.
  function close() {
    setIssued(undefined);
    props.onChange();
  }

  return (
    <ServiceCard {...props} service="inbound">
      <ErrorBanner error={issue.error} />
      {connectionsTo('inbound', props.overview).length === 0 && (
        <Button icon={KeyRound} label={words.create} isBusy={issue.isBusy} onPress={issue.run} />
      )}
      <Divider />
      <ListRow {...words.out} onPress={() => navigation.navigate('Webhooks')} />
      {issued && (
        <Sheet holdsInput title={words.title} onClose={close}>
          <Banner tone="warning" text={words.shownOnce} />
          <Text color="muted">{words.howTo}</Text>
          <ShareableValue label={words.url} value={`${issued.url}/${issued.key}`} />
          <ShareableValue label={words.key} value={issued.key} />
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </ServiceCard>
  );
}
