import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { newestFirst } from '../../../domain/leads/history';
import type { Lead } from '../../../domain/model/lead';
import { formatPhone } from '../../../domain/wording/format';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { FollowUpBadge, StageBadge, StatusBadge } from '../../components/LeadBadges';
import { Text } from '../../components/Text';
import { TimelineEntry } from '../../components/TimelineEntry';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { useStoreSelector } from '../../hooks/useStore';
import { selectTimeline } from '../../store/selectors/timeline';

const ENTRIES_SHOWN = 3;

/** Who is about to be called. A tap opens the lead. */
export function LeadBrief({ lead, now }: { lead: Lead; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const names = useNames();
  const isMine = useTeam().me.id === lead.ownerId;
  return (
    <Card onPress={() => navigation.navigate('Lead', { leadId: lead.id })}>
      <Row>
        <Column grow>
          <Text variant="header">{lead.name}</Text>
          <Text color="muted">
            {[lead.phone && formatPhone(lead.phone), lead.city ?? lead.source]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="muted" />
      </Row>
      <Row wrap gap="xs">
        <FollowUpBadge lead={lead} now={now} />
        <StatusBadge status={lead.status} />
        <StageBadge stageId={lead.stageId} />
        {lead.dealValue !== null && <Badge label={format.money(lead.dealValue)} />}
        {!isMine && <Badge label={t('common.ownedBy', { name: names.member(lead.ownerId) })} />}
      </Row>
    </Card>
  );
}

/** What was last said, from the timelines that the sync fetches for leads that are due. */
export function RecentHistory({ leadId, now }: { leadId: string; now: number }) {
  const { t } = useTranslation();
  const { activities } = useStoreSelector(state => selectTimeline(state, leadId));
  if (activities.length === 0) return null;
  return (
    <Card title={t('workThrough.lately')}>
      {newestFirst({ activities, stageChanges: [] })
        .slice(0, ENTRIES_SHOWN)
        .map(entry => (
          <TimelineEntry key={entry.id} entry={entry} now={now} />
        ))}
    </Card>
  );
}
