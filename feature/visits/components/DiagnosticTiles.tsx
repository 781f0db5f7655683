import type { ReactNode } from 'react';
import { IconLine } from '@/components/IconLine';
import { Swatch } from '@/components/Swatch';
import { Tile, TileRow } from '@/components/Tile';
import type { Level } from '@/constants/trade';
import { useWords } from '@/hooks/useWords';
import type { Diagnostic } from '@/schemas/records';

function LevelTile({ label, level }: { label: string; level: Level }): ReactNode {
  return (
    <Tile label={label} value={String(level)}>
      <Swatch text={String(level)} level={level} className="h-8 w-8 rounded-xl" />
    </Tile>
  );
}

export function DiagnosticTiles({ diagnostic }: { diagnostic: Diagnostic }): ReactNode {
  const t = useWords();
  const { naturalLevel, currentLevel, grayPct, porosity, undertone } = diagnostic;
  return (
    <>
      {(naturalLevel ?? currentLevel ?? grayPct ?? porosity) !== undefined && (
        <TileRow>
          {naturalLevel && <LevelTile label={t('diagnostic.natural')} level={naturalLevel} />}
          {currentLevel && <LevelTile label={t('diagnostic.current')} level={currentLevel} />}
          {grayPct !== undefined && <Tile label={t('diagnostic.gray')} value={t('units.pct', { value: grayPct })} />}
          {porosity && <Tile label={t('diagnostic.porosity')} value={t(`porosity.${porosity}`)} />}
        </TileRow>
      )}
      {undertone && <IconLine icon="color-filter-outline" text={t('diagnostic.undertoneIs', { undertone })} />}
    </>
  );
}
