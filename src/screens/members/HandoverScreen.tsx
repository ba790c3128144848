import { useNavigation, type RouteProp } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deactivateMember } from '../../../domain/members/calls';
import { colleaguesOf, suggestedHeirIds } from '../../../domain/members/roster';
import type { Member } from '../../../domain/model/member';
import { callServer } from '../../api/callServer';
import { readWorkload } from '../../api/members';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RemoteView } from '../../components/RemoteView';
import { ScrollScreen } from '../../components/Screen';
import { MultiSelectField } from '../../components/SelectField';
import { showToast } from '../../components/Toasts';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useLoaded } from '../../hooks/useRemote';
import { MemberGoneScreen } from './MemberGoneScreen';
import type { MembersRoutes } from './routes';
import { usePositionText } from './usePositionText';

/** Deactivates a member, or hands over what a former one still holds. */
export function HandoverScreen({ route }: { route: RouteProp<MembersRoutes, 'Handover'> }) {
  const member = useTeam().membersById.get(route.params.memberId);
  return member ? <Handover member={member} /> : <MemberGoneScreen />;
}

function Handover({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const positionText = usePositionText();
  const { members } = useTeam();
  const { id: memberId, displayName: name, active, teamIds } = member;
  const [heirIds, setHeirIds] = useState(() => suggestedHeirIds(member, members));
  const workload = useLoaded(
    useCallback(() => readWorkload(backend, memberId), [backend, memberId]),
  );

  const handOver = useAction(async () => {
    await callServer(backend, deactivateMember, { memberId, heirIds });
    showToast(t('members.handover.done', { name }));
    navigation.navigate('Members', undefined, { pop: true });
  }, workload.reload);

  const footer = (
    <>
      <ErrorBanner error={handOver.error} />
      <Button
        variant={active ? 'danger' : 'primary'}
        label={t(active ? 'members.handover.confirm' : 'members.handover.finish')}
        disabled={heirIds.length === 0}
        isBusy={handOver.isBusy}
        onPress={handOver.run}
      />
    </>
  );

  return (
    <ScrollScreen
      title={t(active ? 'members.handover.deactivate' : 'members.handover.remaining')}
      subtitle={name}
      footer={footer}
    >
      <Card title={t('members.handover.work')}>
        <RemoteView remote={workload}>
          {({ leads, openTasks }) => (
            <>
              <ListRow icon={Users} title={t('common.leadCount', { count: leads })} />
              <ListRow
                icon={ListChecks}
                title={t('members.handover.openTasks', { count: openTasks })}
              />
            </>
          )}
        </RemoteView>
        <MultiSelectField
          label={t('members.handover.heirs')}
          hint={t('members.handover.heirsHint')}
          error={heirIds.length === 0 ? t('members.handover.noHeir') : undefined}
          options={colleaguesOf(member, members).map(colleague => ({
            value: colleague.id,
            label: colleague.displayName,
            detail: positionText(colleague),
          }))}
          values={heirIds}
          onChange={setHeirIds}
        />
      </Card>
      {active && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          text={t('members.handover.outcome', { name })}
        />
      )}
      {teamIds.length > 0 && <Banner text={t('members.losesTeam', { count: teamIds.length })} />}
    </ScrollScreen>
  );
}
