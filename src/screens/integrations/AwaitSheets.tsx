import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useIsOnline } from '../../hooks/useStore';
import { ConnectButton, connectionsTo } from './ServiceCard';
import { useConsent, useIntegrations } from './useIntegrations';

/** Shows its children once the member's Google Sheets is connected, and until then the way there. */
export function AwaitSheets({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: overview, error, reload } = useIntegrations();
  const consent = useConsent('sheets');

  if (!isOnline) return <Banner tone="warning" text={t('integrations.sheetsOffline')} />;
  if (error) return <ErrorBanner error={error} onRetry={reload} />;
  if (!overview) return <Button isBusy label={t('common.loading')} onPress={reload} />;
  if (!overview.available.includes('sheets')) {
    return <Banner text={t('integrations.refusals.noKeys')} />;
  }

  const [connection] = connectionsTo('sheets', overview);
  // Any other problem is mended at Google, and only another export can show that it was.
  if (connection && connection.problem !== 'revoked') return children;
  const problem = connection?.problem ? t(`integrations.refusals.${connection.problem}`) : null;
  return (
    <>
      <ErrorBanner error={consent.error ?? problem} />
      <ConnectButton service="sheets" isBusy={consent.isBusy} onPress={consent.run} />
    </>
  );
}
