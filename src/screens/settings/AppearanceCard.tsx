import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '../../../domain/model/member';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Segmented } from '../../components/Segmented';
import { usePreferences } from '../../context/PreferencesProvider';
import { useToastedAction } from '../../hooks/useAction';
import type { Preferences } from '../../store/preferences';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceCard() {
  const { t } = useTranslation();
  const { theme, language, setPreference } = usePreferences();
  const setLanguage = useToastedAction((chosen: Language) => setPreference('language', chosen));
  const setTheme = useToastedAction((chosen: Preferences['theme']) =>
    setPreference('theme', chosen),
  );

  return (
    <Card>
      <Field label={t('settings.language')}>
        <Segmented
          options={LANGUAGES.map(value => ({ value, label: t(`common.languages.${value}`) }))}
          value={language}
          onChange={setLanguage.run}
        />
      </Field>
      <Field label={t('settings.theme')}>
        <Segmented
          options={THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={setTheme.run}
        />
      </Field>
    </Card>
  );
}
