import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FieldThatIs } from '../../../domain/leadFields/uses';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { useTeam } from '../../context/team';
import { useNames } from '../../hooks/useNames';
import { choicesWith } from './choicesWith';
import { Fold } from './Fold';
import { PasteButton } from './PasteButton';
import type { LeadFormState } from './useLeadForm';

type TextName = FieldThatIs<'personal'>;

const RARE_FIELDS = ['secondPhone', 'company', 'address'] as const;

interface Props {
  form: LeadFormState;
  /** Whether nothing is known of the person yet. */
  isStranger: boolean;
  openingSource: string;
  duplicateHint: ReactNode;
}

export function ContactCard({ form, isStranger, openingSource, duplicateHint }: Props) {
  const { t } = useTranslation();
  const { workspace } = useTeam();
  const names = useNames();
  const { control, setFocus } = form;
  const { field: source } = useController({ control, name: 'source' });

  // Autofill would offer the member's own details, and autocorrect spoils Indian names.
  const textField = (name: TextName) =>
    ({
      control,
      name,
      label: t(`common.fields.${name}`),
      autoComplete: 'off',
      autoCorrect: false,
    }) as const;
  const goesOnTo = (next: TextName) =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(next),
    }) as const;

  return (
    <Card icon={User} title={t('leadForm.cards.contact')}>
      {isStranger && <PasteButton form={form} />}
      <FormTextField
        {...textField('name')}
        {...goesOnTo('phone')}
        autoFocus={isStranger}
        autoCapitalize="words"
        hint={t('leadForm.nameHint')}
      />
      <FormTextField {...textField('phone')} {...goesOnTo('email')} inputMode="tel" />
      <FormTextField {...textField('email')} inputMode="email" autoCapitalize="none" />
      {duplicateHint}
      <SelectField
        label={t('common.fields.source')}
        options={choicesWith(workspace.sources, openingSource, names.source)}
        value={source.value}
        onChange={source.onChange}
      />
      <Row gap="md" style={styles.place}>
        <Column grow>
          <FormTextField {...textField('city')} {...goesOnTo('area')} autoCapitalize="words" />
        </Column>
        <Column grow>
          <FormTextField {...textField('area')} autoCapitalize="words" />
        </Column>
      </Row>
      <Fold name="person" control={control} fields={RARE_FIELDS}>
        <FormTextField {...textField('secondPhone')} {...goesOnTo('company')} inputMode="tel" />
        <FormTextField {...textField('company')} {...goesOnTo('address')} autoCapitalize="words" />
        <FormTextField {...textField('address')} autoCapitalize="words" />
      </Fold>
    </Card>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'flex-start' },
});
