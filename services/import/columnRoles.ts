import { DATE_ORDERS, NAME_ROLES, type ColumnRole } from '@/constants/import';
import { fold } from '@/helpers/fold';
import { readBirthDate } from './birthDates';
import { valuesIn, type Row } from './grid';
import { meaningOf, mentions, saysAnniversary, saysNo, type Meaning } from './headerMeaning';
import {
  ENOUGH_VALUES,
  hasLetters,
  isContact,
  isEastAsian,
  kindOfColumn,
  looksLikeName,
  mostly,
  type Kind,
} from './valueKinds';

interface Draft {
  index: number;
  header: string;
  values: string[];
  meaning?: Meaning;
  kind?: Kind;
  role?: ColumnRole;
}

/** Dates without a header that are more recent than this many years are taken for visits. */
const YOUNGEST_CLIENT = 12;
/** This many bookkeeping columns show that a program wrote the file. */
const EXPORT_SIGNS = 3;

export const isNameRole = (role: ColumnRole | undefined): boolean => NAME_ROLES.some((name) => name === role);

function roleByHeader({ index, meaning, kind, values }: Draft, rows: Row[], isExport: boolean): ColumnRole | undefined {
  switch (meaning) {
    case 'name':
    case 'maybePhone':
      if (kind) return kind === 'date' ? undefined : kind;
      return mostly(values, isContact) ? 'phone' : undefined;
    // `First` and `Last` also head columns of visits.
    case 'firstName':
    case 'lastName':
      return kind ? undefined : meaning;
    case 'mobile':
      return 'phone';
    case 'birthMonth':
    case 'birthYear':
      return 'birthDate';
    case 'aside':
      return 'addToNotes';
    case 'bookkeeping':
    case 'formField':
      return isExport ? 'ignore' : undefined;
    case 'flag':
      return [...new Set(valuesIn(rows, index))].every(saysNo) ? 'ignore' : 'addToNotes';
    default:
      return meaning;
  }
}

function isPartOf(name = '', part = ''): boolean {
  const words = (text: string): string => ` ${fold(text).replace(/,/g, '')} `;
  return words(name).includes(words(part)) || (isEastAsian(name) && name.length > 2 && name.startsWith(part));
}

/** `Name` is the family name beside `Vorname` and the given name beside `Surname`, unless it already holds both. */
function settlePlainName(columns: Draft[], rows: Row[]): void {
  const withRole = (role: ColumnRole): Draft | undefined =>
    columns.find((column) => column.role === role && column.values.length > 0);
  const candidates = columns.filter(({ meaning, role }) => meaning === 'name' && !role);
  const lettered = candidates.find(({ values }) => mostly(values, (value) => hasLetters(value) && !/\d\d/.test(value)));
  const [first, last] = [withRole('firstName'), withRole('lastName')];
  const half = first ?? last ?? withRole('middleName');
  const plain = lettered ?? (half ? undefined : candidates[0]);
  if (!plain || withRole('fullName')) return;

  const holds = ({ index }: Draft): boolean => {
    const both = rows.filter(({ cells }) => cells[index] && cells[plain.index]).slice(0, ENOUGH_VALUES);
    return both.filter(({ cells }) => isPartOf(cells[plain.index], cells[index])).length * 2 > both.length;
  };
  if (!half || holds(half)) plain.role = 'fullName';
  else if (!first || !last) plain.role = first ? 'lastName' : 'firstName';
}

/** `Aniversario` is a birthday in Portuguese, and a wedding day beside the Spanish `Cumpleaños`. */
function settleAnniversary(columns: Draft[]): void {
  const births = columns.filter(({ meaning }) => meaning === 'birthDate');
  const doubtful = births.filter(({ header }) => saysAnniversary(header));
  if (doubtful.length < births.length) for (const column of doubtful) column.role = 'addToNotes';
}

function looksLikeBirthDate(value: string, today: string): boolean {
  const date = DATE_ORDERS.map((order) => readBirthDate(value, order, today)).find(Boolean);
  if (!date) return false;
  // Without a year `7/1` is a shade, and a date of this year is a visit.
  if (date.startsWith('--')) return /^(--|0000)/.test(value) || (hasLetters(value) && !/\d{4}/.test(value));
  const age = parseInt(today, 10) - parseInt(date, 10);
  return age >= YOUNGEST_CLIENT && age < 99;
}

/** Gives each field that no header names to the first column whose values fit it. */
function settleByValues(columns: Draft[], today: string): void {
  for (const column of columns) {
    const { meaning, kind, header, values } = column;
    if (meaning || !kind) continue;
    if (kind === 'date' && header && !mentions(header, 'birthDate')) continue;
    if (kind === 'date' && !mostly(values, (value) => looksLikeBirthDate(value, today))) continue;
    // Bare digits under an unknown header may be a card or tax number.
    const isUnknown = header && !mentions(header, 'phone', 'mobile');
    if (kind === 'phone' && isUnknown && values.every((value) => /^[1-9]\d*$/.test(value))) continue;
    const role = kind === 'date' ? 'birthDate' : kind;
    if (!columns.some((other) => other.role === role)) column.role = role;
  }
}

function settleNameByValues(columns: Draft[]): void {
  const [name, next] = columns.filter(
    ({ meaning, role, values }) => !meaning && !role && mostly(values, looksLikeName)
  );
  if (!name || columns.slice(0, name.index).some(({ role }) => name.header && role && role !== 'ignore')) return;
  const isWhole = mostly(name.values, (value) => /\s/.test(value) || (isEastAsian(value) && value.length > 2));
  const hasContacts = columns.some(({ role }) => role === 'phone' || role === 'email' || role === 'birthDate');
  const isAlone = columns.every((column) => column === name || column.values.length === 0);
  if (!hasContacts && (name.header || !(isWhole || isAlone))) return;

  const isPair =
    !isWhole &&
    next?.index === name.index + 1 &&
    next.values.length * 2 > name.values.length &&
    mostly(next.values, (value) => !/\s/.test(value));
  if (!isPair) name.role = 'fullName';
  else if (mostly(name.values, isEastAsian)) [name.role, next.role] = ['lastName', 'firstName'];
  else [name.role, next.role] = ['firstName', 'lastName'];
}

/** A name's header that comes again starts another person's details, which must not fill this one's gaps. */
function setAsideSecondPerson(columns: Draft[]): void {
  const name = columns.find(({ role }) => isNameRole(role));
  if (!name?.header) return;
  const again = columns.find(({ header, index }) => header === name.header && index > name.index);
  if (!again) return;
  const earlier = columns.slice(0, again.index).map(({ header }) => header);
  for (const column of columns.slice(again.index)) {
    if (column.role !== 'ignore' && earlier.includes(column.header)) column.role = undefined;
  }
}

function numbersTheRows({ index, header, meaning, values }: Draft): boolean {
  const mayNumber = index === 0 && (values.length > 1 || !hasLetters(header) || meaning === 'bookkeeping');
  return mayNumber && values.every((value, row) => Number(value) === row + 1);
}

/** A role for each column, by its header and else by its values. What stays unknown goes into the notes. */
export function chooseRoles(headers: string[], rows: Row[], today: string): ColumnRole[] {
  const columns = headers.map((header, index): Draft => {
    const values = valuesIn(rows, index, ENOUGH_VALUES);
    return { index, header, values, meaning: meaningOf(header), kind: kindOfColumn(values) };
  });
  const isExport = columns.filter(({ meaning }) => meaning === 'bookkeeping').length >= EXPORT_SIGNS;
  for (const column of columns) column.role = roleByHeader(column, rows, isExport);
  settlePlainName(columns, rows);
  settleAnniversary(columns);
  settleByValues(columns, today);
  if (!columns.some(({ role }) => isNameRole(role))) settleNameByValues(columns);
  setAsideSecondPerson(columns);
  return columns.map(
    (column) => column.role ?? (column.values.length === 0 || numbersTheRows(column) ? 'ignore' : 'addToNotes')
  );
}
