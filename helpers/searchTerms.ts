import { digitsOf, fold } from './fold';

export interface SearchTerm {
  text: string;
  /** Set when the word may be part of a phone number, however that was punctuated. */
  phoneDigits?: string;
}

/** Enough digits to tell phones apart, and few enough to leave out a country or trunk code. */
export const LOCAL_DIGITS = 9;

const PHONE_PART = /^[\d+()./\u2010-\u2015-]+$/;
/** `7/1` and `7.10` are shades, and should not find every phone with those digits. */
const SHADE = /^\d{1,2}[./]\d{1,2}$/;

/** The digits of a phone that are the same with or without a country code or a trunk 0 or 8 in front. */
function localDigits(phone: string): string {
  return digitsOf(phone)
    .replace(/^[08](?=\d{4})/, '')
    .slice(-LOCAL_DIGITS);
}

/** The words of a search. A client must match all of them, in any order. */
export function searchTerms(query: string): SearchTerm[] {
  const words = new Set(fold(query).split(' ').filter(Boolean));
  return [...words].map((text) =>
    PHONE_PART.test(text) && !SHADE.test(text) ? { text, phoneDigits: localDigits(text) } : { text }
  );
}
