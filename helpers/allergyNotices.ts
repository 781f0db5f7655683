import { addMonths } from 'date-fns/addMonths';
import { millisecondsInHour } from 'date-fns/constants';
import { ALLERGY_TEST } from '@/constants/trade';
import type { AllergyTest, Caution, Client } from '@/schemas/records';
import { dayOf, momentOf } from './calendarDay';
import { fold } from './fold';

/** Where the latest allergy alert test stands. None of these says that coloring is safe. */
type TestStanding =
  | { state: 'missing' }
  | { state: 'tooRecent'; test: AllergyTest; readyAt: Date }
  | { state: 'due' | 'pending' | 'noReaction' | 'reaction'; test: AllergyTest };

interface AllergyNotices {
  /** All of them, however old, and whatever later tests showed. */
  reactions: AllergyTest[];
  /** Tests whose 48 hours have passed with no result recorded. */
  unread: AllergyTest[];
  allergies: Caution[];
  /** The lines of the client's notes that speak of an allergy, which is where an import puts it. */
  mentions: string[];
  chemicalHistory: Caution[];
  isUnder16: boolean;
  standing: TestStanding;
}

interface AllergyFacts {
  client: Pick<Client, 'birthDate' | 'notes'>;
  /** The newest first. */
  allergyTests: AllergyTest[];
  cautions: Caution[];
}

const ALLERGY = new RegExp(fold('al+er[gj]|uczul|ал+ерг|アレルギ|알레르기|알러지|ppd'));
const LABELLED_NONE = new RegExp(
  fold(
    '^((known|any) )?[^ :]+: ?(-|n/a|no|none|none known|nein|keine|ninguna|non|aucune|nessuna|nie|brak|não|nenhuma|yok|нет|ні|немає|なし|없음)[. ]*$'
  )
);

export const speaksOfAllergy = (line: string): boolean => ALLERGY.test(fold(line)) && !LABELLED_NONE.test(fold(line));

function standingOf(test: AllergyTest | undefined, now: Date, months: number): TestStanding {
  if (!test) return { state: 'missing' };
  if (test.result === 'reaction') return { state: 'reaction', test };
  const appliedAt = momentOf(test.date, test.time);
  const readyAt = new Date(appliedAt.getTime() + ALLERGY_TEST.waitHours * millisecondsInHour);
  if (now < readyAt) return { state: 'tooRecent', test, readyAt };
  return { state: now > addMonths(appliedAt, months) ? 'due' : test.result, test };
}

export function allergyNotices(
  { client, allergyTests, cautions }: AllergyFacts,
  now: Date,
  months: number
): AllergyNotices {
  const today = dayOf(now);
  // A birth date without its year starts with a dash, which sorts before any year.
  const bornBy = `${Number(today.slice(0, 4)) - ALLERGY_TEST.youngestAge}${today.slice(4)}`;
  return {
    reactions: allergyTests.filter(({ result }) => result === 'reaction'),
    unread: allergyTests.filter((test) => standingOf(test, now, months).state === 'pending'),
    allergies: cautions.filter(({ kind }) => kind === 'allergy'),
    mentions: client.notes?.split('\n').filter(speaksOfAllergy) ?? [],
    chemicalHistory: cautions.filter(({ kind }) => kind !== 'allergy'),
    isUnder16: (client.birthDate ?? '') > bornBy,
    standing: standingOf(allergyTests[0], now, months),
  };
}
