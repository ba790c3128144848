import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ConnectButton, connectionsTo, ServiceCard, type CardProps } from './ServiceCard';
import { ShareableValue } from './ShareableValue';

export function WhatsAppCard(props: CardProps) {
  const navigation = useNavigation();
  const { whatsAppHook } = props.overview;
  const isConnected = connectionsTo('whatsapp', props.overview).length > 0;
  const connect = () => navigation.navigate('ConnectWhatsApp');

  return (
    <ServiceCard {...props} service="whatsapp" onReconnect={connect}>
      {isConnected && whatsAppHook ? (
        <HookRow {...whatsAppHook} />
      ) : (
        <ConnectButton service="whatsapp" onPress={connect} />
      )}
    </ServiceCard>
  );
}

function HookRow({ url, verifyToken }: { url: string; verifyToken: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const words = t('integrations.whatsAppHook', { returnObjects: true });
  return (
    <>
      <Divider />
      <ListRow title={words.title} detail={words.detail} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={words.title} onClose={() => setIsOpen(false)}>
          <Text color="muted">{words.steps}</Text>
          <ShareableValue label={words.url} value={url} />
          <ShareableValue label={words.verifyToken} value={verifyToken} />
        </Sheet>
      )}
    </>
  );
}
