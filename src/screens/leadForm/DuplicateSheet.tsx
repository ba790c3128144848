import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import type { DuplicateMatch } from '../../../domain/ops/calls';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { DuplicateMatchCard, type MatchChoices } from './DuplicateMatchCard';

export interface DuplicateSheetProps extends MatchChoices {
  matches: readonly DuplicateMatch[];
  onSaveAnyway(): void;
  onClose(): void;
}

export function DuplicateSheet({
  matches,
  onSaveAnyway,
  onClose,
  ...choices
}: DuplicateSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canMerge = choices.onMerge !== undefined && matches.some(match => match.lead);
  const ownedBy = (name: string) => t('common.ownedBy', { name: name || t('common.formerMember') });

  /** The form stays underneath, with all that was typed. */
  function open(lead: Lead) {
    onClose();
    navigation.navigate('Lead', { leadId: lead.id });
  }

  return (
    <Sheet title={t('leadForm.duplicate.title')} onClose={onClose}>
      <Text color="muted">{t('leadForm.duplicate.message', { count: matches.length })}</Text>
      {matches.map(({ lead, ownerName }, index) =>
        lead ? (
          <DuplicateMatchCard
            {...choices}
            key={index}
            lead={lead}
            owner={ownedBy(ownerName)}
            onOpen={open}
          />
        ) : (
          <Card key={index}>
            <ListRow
              icon={Lock}
              tone="muted"
              title={ownedBy(ownerName)}
              detail={t('leadForm.duplicate.hidden')}
            />
          </Card>
        ),
      )}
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
