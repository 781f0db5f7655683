import countryToCurrency from 'country-to-currency';
import { LANGUAGES, type LocaleTag } from '@/locales';

const CURRENCY_OF: Record<string, string> = countryToCurrency;

export function currencyOfRegion(region = ''): string {
  return CURRENCY_OF[region] ?? 'USD';
}

export function currencyCodes(): string[] {
  return [...new Set(Object.values(CURRENCY_OF))].sort();
}

/** Hermes has no Intl.DisplayNames, but it can write "1 US dollar". */
export function currencyName(currency: string, locale: LocaleTag): string {
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const one = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay: 'name', ...digits });
  return one.format(1).replace('1', '').trim();
}

export function countryName(code: string, locale: LocaleTag): string | undefined {
  return LANGUAGES[locale].countries().localeDisplayNames.territories[code];
}

export function countries(locale: LocaleTag): { code: string; name: string }[] {
  const { compare } = new Intl.Collator(locale);
  return Object.keys(CURRENCY_OF)
    .map((code) => ({ code, name: countryName(code, locale) ?? '' }))
    .filter(({ name }) => name)
    .sort((a, b) => compare(a.name, b.name));
}
