import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Tile, TileRow } from '@/components/Tile';
import { NOTHING } from '@/constants/signs';
import { mixtureTotals } from '@/formula/mixture';
import { measureTyped } from '@/formula/typedLines';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { MixtureHost, MixturePath } from './mixturePath';

export function LiveTotals({ control, path }: { control: Control<MixtureHost>; path: MixturePath }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const totals = useWatch({ control, name: `${path}.lines`, compute: (lines) => mixtureTotals(measureTyped(lines)) });

  return totals.map(({ unit, color, developer, onScale }) => {
    const show = (amount?: number): string => (amount ? format.amount(amount, unit) : NOTHING);
    return (
      <TileRow key={unit}>
        <Tile tint="accent" label={t('formula.color')} value={show(color)} />
        <Tile tint="blue" label={t('formula.developer')} value={show(developer)} />
        <Tile tint="danger" label={t('formula.onScale')} value={show(onScale)} />
      </TileRow>
    );
  });
}
