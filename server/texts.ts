import { createInstance, type TFunction } from 'i18next';
import en from '@/locales/server/en.json';
import ru from '@/locales/server/ru.json';

const CATALOGUES: Record<string, typeof en> = { en, ru };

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
