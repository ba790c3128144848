import { useNavigation, type RouteProp } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../../domain/account/calls';
import { colleaguesOf, isLastAdmin, naturalHeir } from '../../../domain/members/roster';
import { callServer } from '../../api/callServer';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { showToast } from '../../components/Toasts';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useStoreSelector } from '../../hooks/useStore';
import { selectTeam, type Team } from '../../store/selectors/account';
import { DeletionForm } from './DeletionForm';
import type { AccountRoutes } from './routes';

const isAlone = ({ me, members }: Team) => colleaguesOf(me, members).length === 0;

/** Also serves a user who is in no workspace. */
export function DeleteAccountScreen({
  route,
}: {
  route: RouteProp<AccountRoutes, 'DeleteAccount'>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useServices();
  const { signOut } = useSession();
  const team = useStoreSelector(selectTeam);
  const isNeededAsAdmin = team !== null && !isAlone(team) && isLastAdmin(team.me, team.members);

  const outcomeFor = (own: Team) =>
    isAlone(own)
      ? t('account.deleteAccount.takesWorkspace', { name: own.workspace.name })
      : t('account.deleteAccount.leavesWork', {
          heir: naturalHeir(own.me, own.members).displayName,
        });

  async function erase() {
    await callServer(firebase, deleteAccount, {});
    await signOut();
    showToast(t('account.deleteAccount.done'));
  }

  return (
    <ScrollScreen title={t('account.deleteAccount.title')} subtitle={route.params.email}>
      {isNeededAsAdmin ? (
        <EmptyState
          icon={ShieldAlert}
          title={t('account.leave.onlyAdmin')}
          message={t('account.leave.onlyAdminAdvice')}
        >
          <Button
            label={t('account.leave.openMembers')}
            onPress={() => navigation.navigate('Members')}
          />
        </EmptyState>
      ) : (
        <DeletionForm
          identity={route.params}
          outcomes={[t('account.deleteAccount.outcome'), ...(team ? [outcomeFor(team)] : [])]}
          onDelete={erase}
        />
      )}
    </ScrollScreen>
  );
}
