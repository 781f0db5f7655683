import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { USUAL_OXIDANTS_PCT, USUAL_RATIOS } from '@/constants/trade';
import type { Book } from '@/db/book';
import { WHOLE_BOOK } from '@/db/dyeUses';
import { dyeUses } from '@/db/tables';
import { factorOf } from '@/formula/mixture';
import { dyeText } from '@/helpers/searchTerms';

export interface Developers {
  strengths: readonly number[];
  ratios: readonly string[];
}

/** What the colorist has used before, the most used first. */
export interface SuggestionsService {
  brands(typed: string): Promise<string[]>;
  /** With a brand, only that brand's: the same number is another color in another range. */
  shades(typed: string, brand: string): Promise<string[]>;
  /** Those used with the brand, then with any, then the trade's usual ones. They are in order of size. */
  developers(brand: string): Promise<Developers>;
}

const MOST = 8;
const { clientId, brand, shade, brandText, shadeText, developerPct, ratio, uses } = dyeUses;

const hasWord = (column: SQLiteColumn, typed: string): SQL => sql`instr(${column}, ${dyeText(typed)})`;

/** As many as the usual ones, so that the row of chips keeps its size. */
function toppedUp<Value>(own: Value[], usual: readonly Value[], sizeOf: (value: Value) => number): Value[] {
  return [...new Set([...own, ...usual])].slice(0, usual.length).sort((a, b) => sizeOf(a) - sizeOf(b));
}

export function createSuggestionsService(book: Book): SuggestionsService {
  async function mostUsed<Value>(column: SQLiteColumn, which: SQL | undefined, ofBrand = ''): Promise<Value[]> {
    const rows = await book.read((db) =>
      db
        .select({ value: column })
        .from(dyeUses)
        .where(and(eq(clientId, WHOLE_BOOK), ne(column, ''), which))
        .groupBy(column)
        .orderBy(desc(sql`sum(${uses} * (${brandText} = ${dyeText(ofBrand)}))`), desc(sql`sum(${uses})`), column)
        .limit(MOST)
    );
    return rows.map(({ value }) => value as Value);
  }

  return {
    brands: (typed) => mostUsed(brand, hasWord(brandText, typed)),
    shades: (typed, ofBrand) =>
      mostUsed(shade, and(hasWord(shadeText, typed), ofBrand.trim() ? eq(brandText, dyeText(ofBrand)) : undefined)),
    developers: async (ofBrand) => ({
      strengths: toppedUp<number>(
        await mostUsed(developerPct, ne(developerPct, 0), ofBrand),
        USUAL_OXIDANTS_PCT,
        Number
      ),
      ratios: toppedUp<string>(await mostUsed(ratio, undefined, ofBrand), USUAL_RATIOS, factorOf),
    }),
  };
}
