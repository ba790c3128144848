import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { useTeam } from '../../context/team';
import { choicesWith } from './choicesWith';
import type { LeadControl } from './useLeadForm';

interface Props {
  control: LeadControl;
  openingSource: string;
  duplicateHint: ReactNode;
}

export function ContactCard({ control, openingSource, duplicateHint }: Props) {
  const { t } = useTranslation();
  const { workspace } = useTeam();
  const { field: source } = useController({ control, name: 'source' });

  // Autofill would offer the member's own details, and autocorrect spoils Indian names.
  const textField = (name: 'name' | 'phone' | 'email' | 'city' | 'area') =>
    ({
      control,
      name,
      label: t(`common.fields.${name}`),
      autoComplete: 'off',
      autoCorrect: false,
    }) as const;

  return (
    <Card icon={User} title={t('leadForm.cards.contact')}>
      <FormTextField {...textField('name')} autoCapitalize="words" hint={t('leadForm.nameHint')} />
      <FormTextField {...textField('phone')} inputMode="tel" />
      <FormTextField {...textField('email')} inputMode="email" autoCapitalize="none" />
      {duplicateHint}
      <SelectField
        label={t('common.fields.source')}
        options={choicesWith(workspace.sources, openingSource)}
        value={source.value}
        onChange={source.onChange}
      />
      <FormTextField {...textField('city')} autoCapitalize="words" />
      <FormTextField {...textField('area')} autoCapitalize="words" />
    </Card>
  );
}
