// Hermes has no plural rules of its own, and i18next would then pick the wrong Russian forms without a word.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Catalogue, type LocaleTag } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

export const i18n = createInstance();

// React writes text as text, so nothing is escaped here.
void i18n
  .use(initReactI18next)
  .init({ resources: {}, fallbackLng: false, initAsync: false, interpolation: { escapeValue: false } });

export function speak(locale: LocaleTag): void {
  if (i18n.language === locale) return;
  i18n.addResourceBundle(locale, 'translation', LANGUAGES[locale].catalogue());
  void i18n.changeLanguage(locale);
}
