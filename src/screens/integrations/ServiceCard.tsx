import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IntegrationsOverview } from '../../../domain/integrations/calls';
import { SERVICE_NAMES, type Service } from '../../../domain/integrations/connection';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { ConnectionStatus } from './ConnectionStatus';

export interface CardProps {
  overview: IntegrationsOverview;
  /** The overview is out of date. */
  onChange(): void;
}

interface Props extends CardProps {
  service: Service;
  onReconnect?(): void;
  children: ReactNode;
}

const ICONS = {
  whatsapp: MessageCircle,
  leadAds: Megaphone,
  gmail: Mail,
  outlook: Inbox,
  sheets: Sheet,
};

export function connectionsTo(service: Service, { connections }: IntegrationsOverview) {
  return connections.filter(connection => connection.service === service);
}

/** What a service does and how each of its connections stands, above its own controls. */
export function ServiceCard({ service, overview, children, ...actions }: Props) {
  const { t } = useTranslation();
  return (
    <Card icon={ICONS[service]} title={t(`integrations.services.${service}.title`)}>
      <Text color="muted">{t(`integrations.services.${service}.detail`)}</Text>
      {connectionsTo(service, overview).map(connection => (
        <ConnectionStatus key={connection.id} {...actions} connection={connection} />
      ))}
      {children}
    </Card>
  );
}

interface ButtonProps {
  service: Service;
  isBusy?: boolean;
  onPress(): void;
}

export function ConnectButton({ service, ...button }: ButtonProps) {
  const { t } = useTranslation();
  const label = t('integrations.connect', { service: SERVICE_NAMES[service] });
  return <Button {...button} label={label} />;
}
