import { useTranslation } from 'react-i18next';
import { addressesOf } from '../../../domain/leadFields/addresses';
import { isClosed } from '../../../domain/leads/standing';
import type { Lead } from '../../../domain/model/lead';
import { formatPhone } from '../../../domain/wording/format';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { StageBadge, StatusBadge } from '../../components/LeadBadges';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';

/** Only an entry that is not yet saved has these choices. */
export interface MatchChoices {
  onMerge?(existing: Lead): void;
  onNewDeal?(existing: Lead): void;
}

interface Props extends MatchChoices {
  lead: Lead;
  owner: string;
  onOpen(lead: Lead): void;
}

export function DuplicateMatchCard({ lead, owner, onOpen, onMerge, onNewDeal }: Props) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const isOnPhone = useStoreSelector(state => selectLead(state, lead.id) !== undefined);
  const details = [lead.dealName, ...addressesOf(lead).map(formatPhone)].filter(Boolean);
  return (
    <Card>
      <ListRow start={<Avatar name={lead.name} />} title={lead.name} detail={details.join('\n')} />
      <Row wrap>
        <StatusBadge status={lead.status} />
        <StageBadge stageId={lead.stageId} />
        {lead.ownerId !== me.id && (
          <Text variant="caption" color="muted">
            {owner}
          </Text>
        )}
      </Row>
      {!isOnPhone && (
        <Text variant="caption" color="muted">
          {t('leadForm.duplicate.notCarried')}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          variant={onMerge ? 'secondary' : 'primary'}
          label={t('leadForm.duplicate.open')}
          disabled={!isOnPhone}
          onPress={() => onOpen(lead)}
        />
        {onMerge && (
          <Button
            grow
            variant={isClosed(lead) ? 'secondary' : 'primary'}
            label={t('leadForm.duplicate.merge')}
            onPress={() => onMerge(lead)}
          />
        )}
        {onNewDeal && (
          <Button
            grow
            variant={isClosed(lead) ? 'primary' : 'secondary'}
            label={t('people.newDealFor')}
            onPress={() => onNewDeal(lead)}
          />
        )}
      </Row>
    </Card>
  );
}
