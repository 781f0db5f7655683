import { createInstance, type TFunction } from 'i18next';
import { CATALOGUES } from '@/locales/server';

export const LANGUAGES = Object.keys(CATALOGUES);
export const DEFAULT_LANGUAGE = 'en';

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(
    Object.entries(CATALOGUES).map(([language, translation]) => [language, { translation }])
  ),
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // Mail is plain text, and the page's template escapes everything that it prints.
  interpolation: { escapeValue: false },
});

export function textsIn(language: string): TFunction {
  return i18n.getFixedT(language);
}
