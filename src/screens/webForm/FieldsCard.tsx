import { useTranslation } from 'react-i18next';
import { offeredFields } from '../../../domain/webForm/webForm';
import { ErrorBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { CheckRow } from '../../components/Toggles';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';

interface Props {
  names: string[];
  error?: string;
  onChange(names: string[]): void;
}

/** Ticks the fields that the form asks for. */
export function FieldsCard({ names, error, onChange }: Props) {
  const { t } = useTranslation();
  const offered = offeredFields(useTeam().workspace, usePreferences().language);
  const optional = offered.filter(field => field.name !== 'name');

  function set(changed: string, isAsked: boolean) {
    const all = offered.map(field => field.name);
    onChange(all.filter(name => (name === changed ? isAsked : names.includes(name))));
  }

  return (
    <Card title={t('webForm.fields')}>
      <Text color="muted">{t('webForm.fieldsHint')}</Text>
      <ErrorBanner error={error ?? null} />
      {optional.map(({ name, label, custom }) => (
        <CheckRow
          key={name}
          title={label}
          detail={custom && t('webForm.customField')}
          value={names.includes(name)}
          onChange={isAsked => set(name, isAsked)}
        />
      ))}
    </Card>
  );
}
