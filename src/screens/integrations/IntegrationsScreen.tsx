import { useTranslation } from 'react-i18next';
import { MAIL_SERVICES } from '../../../domain/integrations/connection';
import { RemoteView } from '../../components/RemoteView';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { PortalsCard } from '../portals/PortalsCard';
import { ConsentCard } from './ConsentCard';
import { MailSyncCard } from './MailSyncCard';
import { useIntegrations } from './useIntegrations';
import { WhatsAppCard } from './WhatsAppCard';

export function IntegrationsScreen() {
  const { t } = useTranslation();
  const isAdmin = useTeam().me.role === 'admin';
  const integrations = useIntegrations();

  return (
    <ScrollScreen title={t('integrations.title')} subtitle={t('integrations.subtitle')}>
      <RemoteView remote={integrations}>
        {overview => {
          const card = { overview, onChange: integrations.reload };
          return (
            <>
              {isAdmin && (
                <>
                  <Heading text={t('integrations.forWorkspace')} />
                  <WhatsAppCard {...card} />
                  <ConsentCard {...card} service="leadAds" />
                  <PortalsCard />
                  <MailSyncCard {...card} />
                  <Heading text={t('integrations.forYou')} />
                </>
              )}
              {MAIL_SERVICES.map(service => (
                <ConsentCard key={service} {...card} service={service} />
              ))}
              <ConsentCard {...card} service="sheets" />
            </>
          );
        }}
      </RemoteView>
    </ScrollScreen>
  );
}

function Heading({ text }: { text: string }) {
  return (
    <Text variant="label" color="muted" role="heading">
      {text}
    </Text>
  );
}
