import { digitsOf, fold } from './fold';

export interface SearchTerm {
  text: string;
  /** Set when the word may be part of a phone number, however that was punctuated. */
  phoneDigits?: string;
  /** Set when the word is long enough to be the start of a brand, or has a digit as shades do. */
  dye?: string;
}

/** Enough digits to tell phones apart, and few enough to leave out a country or trunk code. */
export const LOCAL_DIGITS = 9;

const PHONE_PART = /^[\d+()./\u2010-\u2015-]+$/;
/** `7/1`, `7.10` and `7-65` are shades, and should not find every phone with those digits. */
const SHADE = /^(\d{1,2}[./]|(\d|1[0-2])-)\d{1,2}$/;

/** The digits of a phone that are the same with or without a country code or a trunk 0 or 8 in front. */
function localDigits(phone: string): string {
  return digitsOf(phone)
    .replace(/^[08](?=\d{4})/, '')
    .slice(-LOCAL_DIGITS);
}

/** The words of a search. A client must match all of them, in any order. */
export function searchTerms(query: string): SearchTerm[] {
  const words = new Set(fold(query).split(' ').filter(Boolean));
  return [...words].map((text) => ({
    text,
    phoneDigits: PHONE_PART.test(text) && !SHADE.test(text) ? localDigits(text) : undefined,
    dye: /^.{2}|\d/.test(text) ? dyeText(text) : undefined,
  }));
}

/** A brand or shade as it is searched: each word starts with a space, so that 7/1 finds no 17/1, and 7,1 is 7.1. */
export function dyeText(text: string): string {
  return ` ${fold(text).trim().replaceAll(',', '.')}`;
}

/** The part of a note that a search found: from just before the first word that matches. */
export function excerptOf(notes: string, { text }: SearchTerm): string {
  const words = notes.split(/\s+/);
  const from = Math.max(0, words.findIndex((word) => fold(word).includes(text)) - 2);
  return (from > 0 ? '…' : '') + words.slice(from, from + 12).join(' ');
}
