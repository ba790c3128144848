import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadFilter } from '../../../domain/leads/filter';
import { isOverdue } from '../../../domain/leads/followUp';
import type { Lead } from '../../../domain/model/lead';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FollowUpBadge } from '../../components/LeadBadges';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/States';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { useShowLeads } from '../../hooks/useShowLeads';
import { useStoreSelector } from '../../hooks/useStore';

interface Props {
  leads: readonly Lead[];
  now: number;
}

export function TodaysFollowUps({ leads, now }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dueTime = (lead: Lead) =>
    isOverdue(lead, now) ? (
      <FollowUpBadge lead={lead} now={now} />
    ) : (
      <Badge tone="info" label={format.time(lead.nextFollowUpAt ?? now)} />
    );
  return (
    <Card title={t('home.today')}>
      {leads.length === 0 ? (
        <NothingToday />
      ) : (
        <LeadRows leads={leads} mostShown={8} filter={{ followUp: 'today' }} badgeOf={dueTime} />
      )}
    </Card>
  );
}

export function AwaitingContact({ leads, now }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const timeWaited = (lead: Lead) => (
    <Badge tone="warning" icon={Hourglass} label={format.span(now - lead.createdAt)} />
  );
  return (
    <Card title={t('home.awaitingContact')}>
      <LeadRows
        leads={leads}
        mostShown={3}
        filter={{ isAwaitingContact: true }}
        badgeOf={timeWaited}
      />
    </Card>
  );
}

interface RowsProps {
  leads: readonly Lead[];
  mostShown: number;
  /** Finds the same leads on the Leads tab. */
  filter: LeadFilter;
  badgeOf(lead: Lead): ReactNode;
}

function LeadRows({ leads, mostShown, filter, badgeOf }: RowsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showLeads = useShowLeads();
  const { me } = useTeam();
  const names = useNames();
  const detailOf = ({ ownerId, source }: Lead) =>
    ownerId === me.id ? source : t('common.ownedBy', { name: names.member(ownerId) });

  return (
    <>
      {leads.slice(0, mostShown).map(lead => (
        <ListRow
          key={lead.id}
          start={<Avatar name={lead.name} />}
          title={lead.name}
          detail={detailOf(lead)}
          badge={badgeOf(lead)}
          end={null}
          onPress={() => navigation.navigate('Lead', { leadId: lead.id })}
        />
      ))}
      {leads.length > mostShown && (
        <Button
          variant="quiet"
          label={t('home.viewAll', { count: leads.length })}
          onPress={() => showLeads(filter)}
        />
      )}
    </>
  );
}

function NothingToday() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLeads = useStoreSelector(state => state.leads.newestFirst.length > 0);
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('home.nothingToday')}
      message={t(hasLeads ? 'home.setFollowUps' : 'home.getStarted')}
    >
      <Button
        icon={Plus}
        label={t('common.addLead')}
        onPress={() => navigation.navigate('LeadForm')}
      />
      {!hasLeads && (
        <Button
          variant="quiet"
          icon={FileUp}
          label={t('home.importLeads')}
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </EmptyState>
  );
}
