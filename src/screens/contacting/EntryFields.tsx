import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { EntryDetails } from '../../../domain/leads/entryDetails';
import { ACTIVITY_LIMITS, type ContactType } from '../../../domain/model/timeline';
import { withLatinDigits } from '../../../domain/readers/text';
import { Column, Row } from '../../components/Layout';
import { FormTextField } from '../../components/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';

/** The typed parts of a contact: its remark and its length. */
export function useEntryForm({ summary, durationMin }: Omit<EntryDetails, 'outcome'>) {
  const { t } = useTranslation();
  const max = ACTIVITY_LIMITS.durationMin;
  const schema = z.object({
    summary: z.string().trim().max(ACTIVITY_LIMITS.summary),
    durationMin: z
      .string()
      .trim()
      .overwrite(withLatinDigits)
      .refine(
        text => /^\d*$/.test(text) && Number(text) <= max,
        t('contacting.badMinutes', { max }),
      )
      .transform(text => (text === '' ? null : Number(text))),
  });
  return useSchemaForm(schema, { summary, durationMin: String(durationMin ?? '') });
}

interface Props {
  type: ContactType;
  control: ReturnType<typeof useEntryForm>['control'];
}

export function EntryFields({ type, control }: Props) {
  const { t } = useTranslation();
  return (
    <Row style={styles.fields}>
      <Column grow>
        <FormTextField
          multiline
          compact
          control={control}
          name="summary"
          label={t('contacting.remark')}
        />
      </Column>
      {(type === 'call' || type === 'meeting') && (
        <Column style={styles.minutes}>
          <FormTextField
            control={control}
            name="durationMin"
            label={t('contacting.minutes')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  minutes: { width: '25%' },
});
