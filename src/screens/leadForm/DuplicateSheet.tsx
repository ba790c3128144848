import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import type { DuplicateMatch } from '../../../domain/ops/calls';
import { formatPhone } from '../../../domain/wording/format';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { StageBadge, StatusBadge } from '../../components/LeadBadges';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';

export interface DuplicateSheetProps {
  matches: readonly DuplicateMatch[];
  onMerge?(existing: Lead): void;
  onSaveAnyway(): void;
  onClose(): void;
}

export function DuplicateSheet({ matches, onMerge, onSaveAnyway, onClose }: DuplicateSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canMerge = onMerge !== undefined && matches.some(match => match.lead);
  const ownedBy = (name: string) => t('common.ownedBy', { name: name || t('common.formerMember') });

  /** The form stays underneath, with all that was typed. */
  function open(lead: Lead) {
    onClose();
    navigation.navigate('Lead', { leadId: lead.id });
  }

  return (
    <Sheet title={t('leadForm.duplicate.title')} onClose={onClose}>
      <Text color="muted">{t('leadForm.duplicate.message', { count: matches.length })}</Text>
      {matches.map(({ lead, ownerName }, index) => (
        <Card key={index}>
          {lead ? (
            <Match lead={lead} owner={ownedBy(ownerName)} onOpen={open} onMerge={onMerge} />
          ) : (
            <ListRow
              icon={Lock}
              tone="muted"
              title={ownedBy(ownerName)}
              detail={t('leadForm.duplicate.hidden')}
            />
          )}
        </Card>
      ))}
      {canMerge && (
        <Text variant="caption" color="muted">
          {t('leadForm.duplicate.mergeHint')}
        </Text>
      )}
      <Row wrap>
        <Button grow variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          grow
          variant="secondary"
          label={t('leadForm.duplicate.saveAnyway')}
          onPress={onSaveAnyway}
        />
      </Row>
    </Sheet>
  );
}

interface MatchProps extends Pick<DuplicateSheetProps, 'onMerge'> {
  lead: Lead;
  owner: string;
  onOpen(lead: Lead): void;
}

function Match({ lead, owner, onOpen, onMerge }: MatchProps) {
  const { t } = useTranslation();
  const isOnPhone = useStoreSelector(state => selectLead(state, lead.id) !== undefined);
  const addresses = [lead.phone && formatPhone(lead.phone), lead.email].filter(Boolean);
  return (
    <>
      <ListRow
        start={<Avatar name={lead.name} />}
        title={lead.name}
        detail={addresses.join('\n')}
      />
      <Row wrap>
        <StatusBadge status={lead.status} />
        <StageBadge stageId={lead.stageId} />
        <Text variant="caption" color="muted">
          {owner}
        </Text>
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
          <Button grow label={t('leadForm.duplicate.merge')} onPress={() => onMerge(lead)} />
        )}
      </Row>
    </>
  );
}
