import { useTranslation } from 'react-i18next';
import type { IdentityField } from '../../../domain/people/person';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

export interface OtherDealsSheetProps {
  /** How many of the person's other deals would change. */
  count: number;
  fields: readonly IdentityField[];
  onChangeAll(): void;
  onChangeOne(): void;
  onClose(): void;
}

export function OtherDealsSheet({
  count,
  fields,
  onChangeAll,
  onChangeOne,
  onClose,
}: OtherDealsSheetProps) {
  const { t } = useTranslation();
  const changed = fields.map(field => t(`common.fields.${field}`)).join(', ');
  return (
    <Sheet title={t('leadForm.otherDeals.title', { count })} onClose={onClose}>
      <Text color="muted">{t('leadForm.otherDeals.message', { changed })}</Text>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t('leadForm.otherDeals.one')}
          onPress={onChangeOne}
        />
        <Button grow label={t('leadForm.otherDeals.all')} onPress={onChangeAll} />
      </Row>
    </Sheet>
  );
}
