import CloudDownload from 'lucide-react-native/icons/cloud-download';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScopeNote } from '../../components/ScopeNote';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { useCarriedScope } from '../../hooks/useCarriedScope';
import { useShowLeads } from '../../hooks/useShowLeads';
import { useStoreSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { selectIsLeadPending } from '../../store/selectors/leads';
import { SyncProblems } from '../sync/SyncProblems';

function whyMissing(state: RootState, leadId: string) {
  const { isOnline, leads } = state.connection;
  if (leadId in state.leads.departed || selectIsLeadPending(state, leadId)) return 'gone';
  if (!isOnline || leads === 'failed') return 'notDownloaded';
  return leads === 'catchingUp' ? 'downloading' : 'gone';
}

/** In place of a lead that the phone does not hold. */
export function MissingLead({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const showLeads = useShowLeads();
  const carriesAll = useCarriedScope() === null;
  const why = useStoreSelector(state => whyMissing(state, leadId));
  const reason = why === 'gone' && !carriesAll ? 'notCarried' : why;

  return (
    <ScrollScreen title={t('leadDetail.title')}>
      <ScopeNote />
      <SyncProblems leadId={leadId} />
      {reason === 'downloading' ? (
        <LoadingState message={t('leadDetail.missing.downloading')} />
      ) : (
        <EmptyState
          icon={reason === 'gone' ? UserX : CloudDownload}
          tone="muted"
          title={t(`leadDetail.missing.${reason}.title`)}
          message={t(`leadDetail.missing.${reason}.message`)}
        >
          <Button
            variant="secondary"
            label={t('leadDetail.missing.showLeads')}
            onPress={() => showLeads({})}
          />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
