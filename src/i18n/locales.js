import { enUS } from 'date-fns/locale/en-US';
import { es as esDateLocale } from 'date-fns/locale/es';

import { createFormat } from './createFormat';
import { en } from './en';
import { es } from './es';

export const LOCALES = {
  en: { strings: en, format: createFormat('en', en, enUS) },
  es: { strings: es, format: createFormat('es', es, esDateLocale) },
};

/** `language` is a key of `LOCALES` or `system`; `deviceLocales` is in order of preference. */
export function selectLocale(language, deviceLocales) {
  const candidates = [language, ...deviceLocales.map((locale) => locale.languageCode)];
  return LOCALES[candidates.find((candidate) => candidate in LOCALES) ?? 'en'];
}
