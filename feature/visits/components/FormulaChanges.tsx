import type { ReactNode } from 'react';
import { IconLine } from '@/components/IconLine';
import { NOTHING } from '@/constants/signs';
import type { FormulaChange } from '@/formula/changes';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';

const signed = (by: number, print: (size: number) => string): string => (by > 0 ? '+' : '−') + print(Math.abs(by));

function fromTo<Value>({ from, to }: Record<'from' | 'to', readonly Value[]>, print: (value: Value) => string): string {
  return [from, to].map((values) => values.map(print).join(' / ') || NOTHING).join(' → ');
}

export function FormulaChanges({ changes, namesBowls }: { changes: FormulaChange[]; namesBowls: boolean }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const minutes = (value: number): string => t('units.minutes', { value });
  const nameOf = ({ bowl }: FormulaChange): string =>
    typeof bowl === 'string' ? bowl : t('formula.bowl', { number: bowl });

  function describe(change: FormulaChange): string {
    switch (change.kind) {
      case 'bowlAdded':
        return t('history.added', { name: nameOf(change) });
      case 'bowlDropped':
        return t('history.dropped', { name: nameOf(change) });
      case 'lineAdded':
        return t('history.added', { name: `${change.name} ${format.amount(change.by, change.unit)}` });
      case 'lineDropped':
        return t('history.dropped', { name: change.name || NOTHING });
      case 'amount':
        return `${change.name} ${signed(change.by, (size) => format.amount(size, change.unit))}`;
      case 'strength':
        return fromTo(change, format.oxidant);
      case 'ratio':
        return fromTo(change, format.typed);
      case 'minutes': {
        const { from, to } = change;
        return from !== undefined && to !== undefined
          ? signed(to - from, minutes)
          : fromTo({ from: [from ?? []].flat(), to: [to ?? []].flat() }, minutes);
      }
    }
  }

  const texts = changes.map((change, index) => {
    const startsBowl = namesBowls && !change.kind.startsWith('bowl') && changes[index - 1]?.bowl !== change.bowl;
    return startsBowl ? `${nameOf(change)} ${describe(change)}` : describe(change);
  });
  return texts.length > 0 ? (
    <IconLine icon="git-compare-outline" tone="accent" text={t('history.changed', { changes: texts.join(' · ') })} />
  ) : (
    <IconLine icon="repeat" tone="muted" text={t('history.same')} />
  );
}
