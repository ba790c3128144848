import type { RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteWorkspace } from '../../../domain/account/calls';
import { callServer } from '../../api/callServer';
import { ScrollScreen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useTeam } from '../../context/team';
import { useBackend } from '../../hooks/useBackend';
import { DeletionForm } from './DeletionForm';
import type { AccountRoutes } from './routes';

export function DeleteWorkspaceScreen({
  route,
}: {
  route: RouteProp<AccountRoutes, 'DeleteWorkspace'>;
}) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { id, name } = useTeam().workspace;

  async function erase() {
    await callServer(backend, deleteWorkspace, { workspaceId: id });
    showToast(t('account.deleteWorkspace.done', { name }));
  }

  return (
    <ScrollScreen title={t('account.deleteWorkspace.title')} subtitle={name}>
      <DeletionForm
        identity={route.params}
        outcomes={[
          t('account.deleteWorkspace.outcome', { name }),
          t('account.deleteWorkspace.advice'),
        ]}
        onDelete={erase}
      />
    </ScrollScreen>
  );
}
