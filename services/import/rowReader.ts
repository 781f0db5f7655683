import type { ColumnRole } from '@/constants/import';
import { LIMITS } from '@/constants/limits';
import { speaksOfAllergy } from '@/helpers/allergyNotices';
import { digitsOf, fold } from '@/helpers/fold';
import type { ClientDetails } from '@/schemas/forms/clientForm';
import { readBirthDate } from './birthDates';
import { isEmail, isPhone, splitEmails, splitPhones } from './contactValues';
import type { Row } from './grid';
import { meaningOf, saysNo, type Meaning } from './headerMeaning';
import type { Column } from './matchColumns';
import { isEastAsian, isHangul, kindOf } from './valueKinds';

interface RowReading {
  /** Its name is empty where the row has none. */
  client: ClientDetails;
  /** The end of notes that are longer than a card holds. */
  overflow: string;
}

type Source = Column & { index: number; label: string; meaning?: Meaning };

interface Value {
  column: Source;
  text: string;
}

const DATE_PARTS: Meaning[] = ['birthDate', 'birthMonth', 'birthYear'];

/** Allergies go on one line, which the card's allergy notice then quotes whole. */
function labelled({ column: { label }, text }: Value): string {
  if (!label) return text;
  return `${label}: ${text.includes('\n') && speaksOfAllergy(label) ? text.replaceAll('\n', '; ') : text}`;
}

const joined = (values: Value[]): string => values.map(({ text }) => text).join(' ');

/** Never cuts an emoji in half. */
const cut = (text: string, max: number): string =>
  text.length > max
    ? text
        .slice(0, max)
        .replace(/[\ud800-\udbff]$/, '')
        .trimEnd()
    : text;

function nameFromParts(given: string, family: string): string {
  if (isHangul(given) && isHangul(family)) return family + given;
  return (isEastAsian(given) && isEastAsian(family) ? `${family} ${given}` : `${given} ${family}`).trim();
}

function fieldOf({ column, text }: Value): 'phone' | 'email' | undefined {
  if (isEmail(text)) return 'email';
  return isPhone(text) && (column.role === 'phone' || kindOf(text) === 'phone') ? 'phone' : undefined;
}

/** The first phone and the first email become the client's, whichever of the two columns they are in. */
function takeContacts(client: ClientDetails, values: Value[], spare: Value[]): void {
  const seen = new Set<string>();
  for (const { column, text: cell } of values) {
    for (const text of cell.includes('@') ? splitEmails(cell) : splitPhones(cell)) {
      const field = fieldOf({ column, text });
      const key = field === 'phone' ? digitsOf(text) : text.toLowerCase();
      if (seen.has(key)) continue;
      seen.add(key);
      if (field && !client[field]) client[field] = text;
      else spare.push({ column, text });
    }
  }
}

/** The date that a row spreads over columns for the day, the month and perhaps the year. */
function dateFromParts(values: Value[], today: string): string | undefined {
  const parts = DATE_PARTS.flatMap((part) => values.find(({ column }) => column.meaning === part) ?? []);
  const isSpread = parts.length === values.length && parts[1]?.column.meaning === 'birthMonth';
  return isSpread ? readBirthDate(joined(parts), 'dayFirst', today) : undefined;
}

function takeBirthDate(client: ClientDetails, values: Value[], spare: Value[], today: string): void {
  const dates = values.map(({ column, text }) =>
    column.role === 'birthDate' ? readBirthDate(text, column.dates.order, today) : undefined
  );
  const whole = dates.find(Boolean);
  const date = whole ?? dateFromParts(values, today);
  if (date) client.birthDate = date;
  if (date === whole) spare.push(...values.filter((_, at) => !whole || dates[at] !== whole));
}

/** Gives the function that turns a row into a client. */
export function rowReader(columns: Column[], today: string): (row: Row) => RowReading {
  const byRole = new Map<ColumnRole, Source[]>();
  columns.forEach((column, index) => {
    const label = column.header.replace(/\s+/g, ' ').replace(/ ?[:：]$/, '');
    const source = { ...column, index, label, meaning: meaningOf(column.header) };
    byRole.set(column.role, [...(byRole.get(column.role) ?? []), source]);
  });
  byRole
    .get('phone')
    ?.sort((a, b) => Number(b.meaning === 'mobile') - Number(a.meaning === 'mobile') || a.index - b.index);

  return ({ cells, comments = [] }) => {
    const valuesOf = (...roles: ColumnRole[]): Value[] => {
      const values: Value[] = [];
      for (const role of roles) {
        byRole.get(role)?.forEach((column) => {
          const text = cells[column.index];
          if (text) values.push({ column, text });
        });
      }
      return values;
    };

    const [whole, given, family] = [valuesOf('fullName'), valuesOf('firstName', 'middleName'), valuesOf('lastName')];
    const written = whole[0]?.text ?? nameFromParts(joined(given), joined(family));
    const name = cut(written.replace(/[^\S\u3000]+/g, ' '), LIMITS.name);
    const client: ClientDetails = { name };
    const spare = whole
      .concat(given, family)
      .filter(({ text }) => !name.includes(text) && !fold(name).includes(fold(text)));

    takeContacts(client, valuesOf('phone', 'email'), spare);
    takeBirthDate(client, valuesOf('birthDate'), spare, today);

    const added = valuesOf('addToNotes').filter(({ column, text }) => column.meaning !== 'flag' || !saysNo(text));
    const allNotes = valuesOf('notes')
      .map(({ text }) => text)
      .concat(comments, added.concat(spare).map(labelled))
      .join('\n');
    const notes = cut(allNotes, LIMITS.longText);
    if (notes) client.notes = notes;
    return { client, overflow: allNotes.slice(notes.length) };
  };
}
