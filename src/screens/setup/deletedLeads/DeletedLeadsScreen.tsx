import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { DAYS_TO_RESTORE, restorableSince } from '../../../../domain/setup/deletedLeads';
import { readDeletedLeads } from '../../../api/deletedLeads';
import { RemoteView } from '../../../components/RemoteView';
import { Screen } from '../../../components/Screen';
import { useBackend } from '../../../hooks/useBackend';
import { useLoaded } from '../../../hooks/useRemote';
import { DeletedLeadList } from './DeletedLeadList';

export function DeletedLeadsScreen() {
  const { t } = useTranslation();
  const backend = useBackend();
  const firstPage = useLoaded(
    useCallback(() => readDeletedLeads(backend, restorableSince(Date.now())), [backend]),
  );

  return (
    <Screen
      title={t('settings.links.DeletedLeads')}
      subtitle={t('setup.deleted.subtitle', { days: DAYS_TO_RESTORE })}
    >
      <RemoteView remote={firstPage}>{page => <DeletedLeadList firstPage={page} />}</RemoteView>
    </Screen>
  );
}
