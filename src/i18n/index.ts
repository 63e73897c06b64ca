import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';

type Language = 'es' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'es',
  resources: { es: { translation: es }, en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

/** Returns the first supported language of `languageCodes`, or Spanish. */
export function resolveLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code) => code === 'es' || code === 'en') ?? 'es';
}
