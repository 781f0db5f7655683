import { addDays } from 'date-fns/addDays';
import { PROFILE_ID } from '@/constants/book';
import { LEVELS, ZONES } from '@/constants/trade';
import type { Book } from '@/db/book';
import type { Edit } from '@/db/writer';
import { dayOf } from '@/helpers/calendarDay';
import type { Bowl, Fields, Table } from '@/schemas/records';
import { STRAND_RECIPE, type Person, type Recipe } from './people';

const PEOPLE_AT_ONCE = 200;

type Add = <T extends Table>(table: T, fields: Fields<T>) => string;

function addPerson(
  book: Book,
  { history, strandResults, plan = [], care, allergyTest, caution, ...details }: Person,
  add: Add
): void {
  const inDays = (days: number): string => dayOf(addDays(book.now(), days));
  const mix = ({ brand, shades, pct, ratio, minutes }: Recipe): Bowl => ({
    id: book.newId(),
    minutes,
    lines: shades.map(([shade, amount], index) => ({
      id: book.newId(),
      brand,
      shade,
      amount,
      unit: 'g',
      ...(index === 0 && { developerPct: pct, ratio }),
    })),
  });
  const clientId = add('clients', { ownerId: PROFILE_ID, ...details });
  const date = inDays(-(history?.daysAgo[0] ?? 0));

  history?.daysAgo.forEach((days, index) => {
    const { procedures, recipes, price, level } = history.service;
    add('visits', {
      clientId,
      date: inDays(-days),
      procedures,
      bowls: recipes.map((recipe) => ({ ...mix(recipe), label: recipe.label })),
      price,
      currency: 'USD',
      diagnostic: { currentLevel: LEVELS[Math.max(0, level - 1 - (index >> 1))] },
      ...(index === 0 && {
        diagnostic: { ...history.diagnostic, currentLevel: level },
        resultNotes: history.result,
        nextTime: history.nextTime,
      }),
      ...(index === history.daysAgo.length - 1 && { procedures: ['consultation', ...procedures] }),
    });
  });
  if (strandResults) {
    add('strandTests', {
      clientId,
      date,
      zones: ZONES.map((zone, index) => ({ ...mix(STRAND_RECIPE), zone, result: strandResults[index] })),
    });
  }
  plan.forEach((text, order) =>
    add('planSteps', { clientId, text, order, done: order === 0, targetDate: inDays(order * 42) })
  );
  if (caution) add('cautions', { clientId, ...caution });
  if (allergyTest) {
    const [daysAgo, product, result] = allergyTest;
    add('allergyTests', { clientId, date: inDays(-daysAgo), time: '10:30', product, result });
  }
  if (care) add('careAdvice', { clientId, date, product: care[0], instructions: care[1] });
}

/** Adds people and their records through the book's own write path. */
export async function addPeople(book: Book, people: Person[]): Promise<void> {
  await book.write(async (writer) => {
    for (let from = 0; from < people.length; from += PEOPLE_AT_ONCE) {
      const edits = new Map<Table, Edit<Table>[]>();
      const add: Add = (table, fields) => {
        const edit = { id: book.newId(), fields };
        if (!edits.get(table)?.push(edit)) edits.set(table, [edit]);
        return edit.id;
      };
      for (const person of people.slice(from, from + PEOPLE_AT_ONCE)) addPerson(book, person, add);
      for (const [table, list] of edits) await writer.saveAll(table, list);
    }
  });
}
