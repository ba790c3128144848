import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAnonymised, isHandoverUnfinished } from '../../../domain/members/roster';
import type { Member } from '../../../domain/model/member';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { InvitesCard } from './InvitesCard';
import { usePositionText } from './usePositionText';

const SEARCHABLE_FROM = 12;

export function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { members, workspace } = useTeam();
  const [search, setSearch] = useState('');
  const found = members.filter(
    member =>
      !isAnonymised(member) &&
      `${member.displayName} ${member.email}`.toLowerCase().includes(search.trim().toLowerCase()),
  );

  return (
    <ScrollScreen
      title={t('settings.links.Members')}
      subtitle={workspace.name}
      footer={
        <Button
          icon={UserPlus}
          label={t('members.invite.title')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      {members.filter(isHandoverUnfinished).map(({ id, displayName: name }) => (
        <Banner
          key={id}
          tone="warning"
          icon={TriangleAlert}
          text={t('members.handover.unfinished', { name })}
          onPress={() => navigation.navigate('Handover', { memberId: id })}
        />
      ))}
      {members.length >= SEARCHABLE_FROM && (
        <SearchField label={t('members.search')} value={search} onChangeText={setSearch} />
      )}
      {found.length === 0 && <Text color="muted">{t('members.noMatch')}</Text>}
      <MembersCard title={t('members.active')} members={found.filter(member => member.active)} />
      <InvitesCard />
      <MembersCard title={t('members.former')} members={found.filter(member => !member.active)} />
    </ScrollScreen>
  );
}

function MembersCard({ title, members }: { title: string; members: Member[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const positionText = usePositionText();
  const { me } = useTeam();

  if (members.length === 0) return null;
  return (
    <Card title={title} action={<Badge label={String(members.length)} />}>
      {members.map(member => (
        <ListRow
          key={member.id}
          start={<Avatar name={member.displayName} />}
          title={member.displayName}
          detail={member.active ? `${positionText(member)}\n${member.email}` : member.email}
          badge={member.id === me.id && <Badge tone="accent" label={t('members.you')} />}
          onPress={() => navigation.navigate('Member', { memberId: member.id })}
        />
      ))}
    </Card>
  );
}
