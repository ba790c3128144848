import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { useTeam } from '../../context/team';
import { choicesWith } from './choicesWith';
import type { LeadFormState } from './useLeadForm';

type TextName = 'name' | 'phone' | 'email' | 'city' | 'area';

interface Props {
  form: LeadFormState;
  isNew: boolean;
  openingSource: string;
  duplicateHint: ReactNode;
}

export function ContactCard({ form, isNew, openingSource, duplicateHint }: Props) {
  const { t } = useTranslation();
  const { workspace } = useTeam();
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
      <FormTextField
        {...textField('name')}
        {...goesOnTo('phone')}
        autoFocus={isNew}
        autoCapitalize="words"
        hint={t('leadForm.nameHint')}
      />
      <FormTextField {...textField('phone')} {...goesOnTo('email')} inputMode="tel" />
      <FormTextField {...textField('email')} inputMode="email" autoCapitalize="none" />
      {duplicateHint}
      <SelectField
        label={t('common.fields.source')}
        options={choicesWith(workspace.sources, openingSource)}
        value={source.value}
        onChange={source.onChange}
      />
      <FormTextField {...textField('city')} {...goesOnTo('area')} autoCapitalize="words" />
      <FormTextField {...textField('area')} autoCapitalize="words" />
    </Card>
  );
}
