import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { leaveWorkspace } from '../../../domain/members/calls';
import { isLastAdmin, naturalHeir } from '../../../domain/members/roster';
import { callServer } from '../../api/callServer';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useTeam } from '../../context/team';
import { useBackend } from '../../hooks/useBackend';
import { useStoreSelector } from '../../hooks/useStore';
import { selectQueue } from '../../store/selectors/pending';

export function LeaveSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { me, members, workspace } = useTeam();
  const count = useStoreSelector(state => selectQueue(state).length);

  if (isLastAdmin(me, members))
    return (
      <ConfirmSheet
        title={t('account.leave.onlyAdmin')}
        message={t('account.leave.onlyAdminAdvice')}
        confirmLabel={t('account.leave.openMembers')}
        onConfirm={() => navigation.navigate('Members')}
        onClose={onClose}
      />
    );

  const outcome = t('account.leave.outcome', { heir: naturalHeir(me, members).displayName });
  return (
    <ConfirmSheet
      isDestructive
      title={t('account.leave.title', { name: workspace.name })}
      message={count > 0 ? `${outcome}\n\n${t('account.leave.unsent', { count })}` : outcome}
      confirmLabel={t('account.leave.confirm')}
      onConfirm={() => callServer(backend, leaveWorkspace, {})}
      onClose={onClose}
    />
  );
}
