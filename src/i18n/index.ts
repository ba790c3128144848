import { createInstance } from 'i18next';
import type { Language } from '../../domain/model/member';
import { formatNumber } from '../../domain/wording/format';
import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function phoneLanguage(): Language {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('hi') ? 'hi' : 'en';
}

/** In a text, `{{count, number}}` is written with Indian grouping. */
export function createTranslator(language: Language) {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { en: { translation: en }, hi: { translation: hi } },
    initAsync: false,
    // React Native draws text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  translator.services.formatter?.add('number', formatNumber);
  return translator;
}
