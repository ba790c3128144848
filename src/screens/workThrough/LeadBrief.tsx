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
import { StageBadge, StatusBadge } from '../../components/LeadBadges';
import { Text } from '../../components/Text';
import { TimelineEntry } from '../../components/TimelineEntry';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { useStoreSelector } from '../../hooks/useStore';
import { selectTimeline } from '../../store/selectors/timeline';
import { Clock } from '../leads/Clock';
import { dealLineOf, inOneLine } from '../leads/lines';
import { RowTimes } from '../leads/RowTimes';

const ENTRIES_SHOWN = 3;

/** Whose turn it is. A tap opens the lead. */
export function LeadBrief({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const names = useNames();
  const isMine = useTeam().me.id === lead.ownerId;
  const deal = dealLineOf(lead);
  return (
    <Card onPress={() => navigation.navigate('Lead', { leadId: lead.id })}>
      <Row>
        <Column grow>
          <Text variant="header">{lead.name}</Text>
          {deal !== '' && <Text variant="body">{deal}</Text>}
          <Text color="muted">
            {inOneLine(lead.phone && formatPhone(lead.phone), lead.city, names.source(lead.source))}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="muted" />
      </Row>
      <Row wrap gap="xs">
        <StatusBadge status={lead.status} />
        <StageBadge stageId={lead.stageId} />
        {lead.dealValue !== null && <Badge label={format.money(lead.dealValue)} />}
        {!isMine && <Badge label={t('common.ownedBy', { name: names.member(lead.ownerId) })} />}
        <Clock>
          <RowTimes lead={lead} />
        </Clock>
      </Row>
    </Card>
  );
}

/** What was last said. Where the phone lacks the timeline, that is the lead's last remark. */
export function RecentHistory({ lead, now }: { lead: Lead; now: number }) {
  const { t } = useTranslation();
  const { activities } = useStoreSelector(state => selectTimeline(state, lead.id));
  if (activities.length === 0 && lead.lastRemark === null) return null;
  return (
    <Card title={t('workThrough.lately')}>
      {activities.length === 0 && <Text>{lead.lastRemark}</Text>}
      {newestFirst({ activities, stageChanges: [] })
        .slice(0, ENTRIES_SHOWN)
        .map(entry => (
          <TimelineEntry key={entry.id} entry={entry} now={now} />
        ))}
    </Card>
  );
}
