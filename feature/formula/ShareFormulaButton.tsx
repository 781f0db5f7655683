import type { ReactNode } from 'react';
import { ShareButton } from '@/feature/card/components/ShareButton';
import { printBowl, type PrintWords } from '@/formula/printFormula';
import { decimalMarkOf } from '@/helpers/decimalMark';
import { useWords } from '@/hooks/useWords';
import type { Bowl } from '@/schemas/records';
import { usePreferences } from '@/store/preferences';

/** Shares bowls in the form that "Type it" reads, each with its note. Prices and result notes stay private. */
export function ShareFormulaButton({ date, bowls }: { date: string; bowls: Bowl[] }): ReactNode {
  const t = useWords();

  function write(): string {
    const { locale, oxidantScale } = usePreferences.getState();
    const words: PrintWords = {
      units: { g: t('units.g'), ml: t('units.ml'), oz: t('units.oz') },
      minutes: t('units.minutes', { value: '' }).trim(),
      volumes: t('units.vol', { value: '' }).trim(),
      additive: t('formula.additive'),
      percentFirst: t('units.pct', { value: 6 }).startsWith('%'),
      decimalMark: decimalMarkOf(locale),
      oxidantScale,
    };
    return bowls
      .map((bowl) =>
        [printBowl(bowl, words), bowl.note && t('clients.found.notes', { text: bowl.note.replaceAll('\n', ' · ') })]
          .filter(Boolean)
          .join('\n')
      )
      .join('\n\n');
  }

  return <ShareButton date={date} write={write} />;
}
