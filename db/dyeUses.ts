import { and, eq, sql } from 'drizzle-orm';
import { firstStated } from '@/formula/mixture';
import { dyeText } from '@/helpers/searchTerms';
import type { Db } from './connection';
import { among, putAll } from './sqlLists';
import { dyeUses } from './tables';
import { tally, type Counted } from './tally';

type Place = [clientId: string, brand: string, shade: string, developerPct?: number, ratio?: string];

export const WHOLE_BOOK = '';

export async function moveDyeUses(db: Db, formulas: readonly Counted<'visits' | 'strandTests'>[]): Promise<void> {
  const moved = tally<Place>((add) => {
    for (const { fields, mixtures, sign } of formulas) {
      for (const { lines } of mixtures) {
        for (const { brand, shade, unit, developerPct, ratio } of lines) {
          add([fields.clientId, brand, shade], sign);
          add(
            [
              WHOLE_BOOK,
              brand,
              shade,
              developerPct ?? firstStated(lines, unit, 'developerPct'),
              ratio ?? firstStated(lines, unit, 'ratio'),
            ],
            sign
          );
        }
      }
    }
  }).map(([[clientId, brand, shade, developerPct = 0, ratio = ''], uses]) => ({
    ...{ clientId, brand, shade, developerPct, ratio, uses },
    brandText: dyeText(brand),
    shadeText: dyeText(shade),
  }));

  const { clientId, brand, shade, developerPct, ratio, uses } = dyeUses;
  await putAll(db, dyeUses, [clientId, brand, shade, developerPct, ratio], moved, {
    uses: sql`${uses} + excluded.uses`,
  });

  const lowered = moved.filter((change) => change.uses < 0).map((change) => change.clientId);
  if (lowered.length > 0) await db.delete(dyeUses).where(and(among(clientId, lowered), eq(uses, 0)));
}
