import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { isMailService, type OAuthService } from '../../../domain/integrations/connection';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConnectButton, connectionsTo, ServiceCard, type CardProps } from './ServiceCard';
import { useConsent } from './useIntegrations';

/** A service that is connected by consenting in the browser. */
export function ConsentCard(props: CardProps & { service: OAuthService }) {
  const { t } = useTranslation();
  const { service, overview } = props;
  const consent = useConsent(service);
  const button = { isBusy: consent.isBusy, onPress: consent.run };

  function nextStep() {
    if (!overview.available.includes(service)) {
      return <Banner text={t('integrations.refusals.noKeys')} />;
    }
    if (isMailService(service) && !overview.isMailSyncOn) {
      return <Banner text={t('integrations.refusals.mailSyncOff')} />;
    }
    if (connectionsTo(service, overview).length === 0) {
      return <ConnectButton {...button} service={service} />;
    }
    if (service !== 'leadAds') return null;
    return <Button {...button} variant="quiet" icon={Plus} label={t('integrations.anotherPage')} />;
  }

  return (
    <ServiceCard {...props} onReconnect={consent.run}>
      <ErrorBanner error={consent.error} />
      {nextStep()}
    </ServiceCard>
  );
}
