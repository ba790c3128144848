import Slider from '@react-native-community/slider';
import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Lead } from '../../../domain/model/lead';
import { readAmount } from '../../../domain/readers/amount';
import { Card } from '../../components/Card';
import { DayField } from '../../components/DayField';
import { Field } from '../../components/Field';
import { Row } from '../../components/Layout';
import { scoreTone } from '../../components/LeadBadges';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useFormat } from '../../hooks/useFormat';
import { size } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Fold } from './Fold';
import { StageAndStatus } from './StageAndStatus';
import type { LeadControl, LeadFormState } from './useLeadForm';

const RARE_FIELDS = ['score', 'expectedCloseDate', 'tags'] as const;

interface Props {
  form: LeadFormState;
  lead?: Lead;
  /** Whether it is a new deal for a known person. */
  isFurtherDeal: boolean;
}

export function DealCard({ form, lead, isFurtherDeal }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: closeDate } = useController({ control, name: 'expectedCloseDate' });
  return (
    <Card icon={Handshake} title={t('leadForm.cards.deal')}>
      <FormTextField
        control={control}
        name="dealName"
        label={t('common.fields.dealName')}
        placeholder={t('leadForm.dealNameExample')}
        autoFocus={isFurtherDeal}
      />
      <DealValueField control={control} />
      <StageAndStatus form={form} lead={lead} />
      <Fold name="deal" control={control} fields={RARE_FIELDS}>
        <ScoreField control={control} />
        <DayField
          label={t('common.fields.expectedCloseDate')}
          value={closeDate.value}
          onChange={closeDate.onChange}
        />
        <FormTextField
          control={control}
          name="tags"
          label={t('common.fields.tags')}
          hint={t('leadForm.tagsHint')}
        />
      </Fold>
    </Card>
  );
}

function ScoreField({ control }: { control: LeadControl }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'score' });
  // The slider keeps its own position. Feeding each value back makes its thumb stutter.
  const [openingScore] = useState(field.value);
  return (
    <Field label={t('common.fields.score')}>
      <Row>
        <Slider
          accessibilityLabel={t('common.fields.score')}
          minimumValue={0}
          maximumValue={100}
          step={1}
          tapToSeek
          value={openingScore}
          onValueChange={score => field.onChange(Math.round(score))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <Text variant="figure" color={scoreTone(field.value)} style={styles.score}>
          {field.value}
        </Text>
      </Row>
    </Field>
  );
}

/** Repeats the amount with its grouping, since a missing zero is hard to see in plain digits. */
function DealValueField({ control }: { control: LeadControl }) {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = readAmount(useWatch({ control, name: 'dealValue' }));
  return (
    <FormTextField
      control={control}
      name="dealValue"
      label={t('common.fields.dealValue')}
      inputMode="decimal"
      hint={amount === null ? undefined : format.money(amount)}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: size.target },
  score: { minWidth: size.target, textAlign: 'right' },
});
