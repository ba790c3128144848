import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { disconnect, syncNow } from '../../../domain/integrations/calls';
import { isPolled, type Connection } from '../../../domain/integrations/connection';
import { callServer } from '../../api/callServer';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useToastedAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  connection: Connection;
  onReconnect?(): void;
  onChange(): void;
}

export function ConnectionStatus({ connection, onReconnect, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const backend = useBackend();
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  const { id: connectionId, service, accountName, status, problem, lastSyncAt } = connection;
  const isBroken = status === 'error';
  const use = isPolled(service) ? 'synced' : 'used';

  const sync = useToastedAction(() =>
    callServer(backend, syncNow, { connectionId }).finally(onChange),
  );
  /** A screen has several of each button, so a screen reader also hears the account. */
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${accountName}` });

  return (
    <>
      <Divider />
      <ListRow
        title={accountName}
        detail={
          lastSyncAt === null
            ? t(`integrations.${use}.never`)
            : t(`integrations.${use}.last`, { when: format.dayAndTime(lastSyncAt) })
        }
        badge={
          <Badge
            tone={isBroken ? 'danger' : 'success'}
            label={t(`integrations.statuses.${status}`)}
          />
        }
      />
      <ProblemBanner {...connection} />
      <Row wrap>
        {onReconnect && (isBroken || !isPolled(service)) && (
          <Button
            grow
            variant={isBroken ? 'primary' : 'secondary'}
            {...named(t('integrations.reconnect'))}
            onPress={onReconnect}
          />
        )}
        {isPolled(service) && problem !== 'revoked' && (
          <Button
            grow
            variant="secondary"
            {...named(t('integrations.syncNow'))}
            isBusy={sync.isBusy}
            onPress={sync.run}
          />
        )}
        <Button
          grow
          variant="secondary"
          {...named(t('integrations.disconnect.action'))}
          onPress={() => setIsDisconnecting(true)}
        />
      </Row>
      {isDisconnecting && (
        <ConfirmSheet
          isDestructive
          title={t('integrations.disconnect.title', { account: accountName })}
          message={t('integrations.disconnect.message')}
          confirmLabel={t('integrations.disconnect.confirm')}
          onConfirm={() => callServer(backend, disconnect, { connectionId }).then(onChange)}
          onClose={() => setIsDisconnecting(false)}
        />
      )}
    </>
  );
}

function ProblemBanner({ service, status, problem, problemCode }: Connection) {
  const { t } = useTranslation();
  if (!problem) return null;
  const mayLackLeadAccess =
    service === 'leadAds' && (problem === 'refused' || problem === 'revoked');
  return (
    <Banner
      tone={status === 'error' ? 'danger' : 'warning'}
      text={t(`integrations.refusals.${problem}`)}
    >
      {mayLackLeadAccess && <Text variant="caption">{t('integrations.leadAccess')}</Text>}
      {problemCode && (
        <Text selectable variant="caption">
          {t('integrations.problemCode', { code: problemCode })}
        </Text>
      )}
    </Banner>
  );
}
