import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { ScoreRing } from './ScoreRing';
import { StatusPicker } from './StatusPicker';

/** What the deal is, what it is worth, how warm it is, and whose it is. */
export function LeadStanding({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const isMine = useTeam().me.id === lead.ownerId;
  const owner = isMine ? null : t('common.ownedBy', { name: names.member(lead.ownerId) });
  const deal = [lead.dealName, lead.company].filter(Boolean).join(' · ');

  return (
    <Row gap="md">
      <Column grow>
        {deal !== '' && <Text variant="cardTitle">{deal}</Text>}
        <Row wrap>
          {lead.dealValue !== null && <Text variant="figure">{format.money(lead.dealValue)}</Text>}
          <StatusPicker lead={lead} />
          {lead.optedOutAt !== null && (
            <Badge tone="danger" icon={BellOff} label={t('leadDetail.optedOut')} />
          )}
        </Row>
        <Text variant="caption" color="muted">
          {[names.source(lead.source), lead.city, owner].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <ScoreRing score={lead.score} />
    </Row>
  );
}
