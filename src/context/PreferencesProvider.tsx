import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import type { Language } from '../../domain/model/member';
import { createTranslator, phoneLanguage } from '../i18n';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreference,
  type Preferences,
} from '../store/preferences';
import { ThemeContext, themes } from '../theme/useTheme';
import { reportError } from '../utils/reportError';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './services';

interface PreferencesValue extends Preferences {
  language: Language;
  setPreference<Name extends keyof Preferences>(
    name: Name,
    value: Preferences[Name],
  ): Promise<void>;
}

const [PreferencesContext, usePreferences] = createRequiredContext<PreferencesValue>('Preferences');
export { usePreferences };

/** What belongs to the phone, not to a user. It also provides the theme and the translations. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [stored, setStored] = useState<Preferences>();

  useEffect(() => {
    readPreferences(storage).then(setStored, error => {
      reportError(error);
      setStored(DEFAULT_PREFERENCES);
    });
  }, [storage]);

  const setPreference = useCallback<PreferencesValue['setPreference']>(
    (name, chosen) => {
      setStored(before => ({ ...DEFAULT_PREFERENCES, ...before, [name]: chosen }));
      return writePreference(storage, name, chosen);
    },
    [storage],
  );

  const language = stored?.language ?? phoneLanguage();
  const translator = useMemo(() => createTranslator(language), [language]);
  const value = useMemo(
    () => stored && { ...stored, language, setPreference },
    [stored, language, setPreference],
  );

  if (!value) return null;
  return (
    <PreferencesContext value={value}>
      <ThemeContext value={themes[value.theme === 'system' ? systemTheme : value.theme]}>
        <I18nextProvider i18n={translator}>{children}</I18nextProvider>
      </ThemeContext>
    </PreferencesContext>
  );
}
