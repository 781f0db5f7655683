import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '@/components/Caption';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { NOTHING } from '@/constants/signs';
import { developerPortions } from '@/formula/mixture';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { Bowl, FormulaLine } from '@/schemas/records';

function Part({ code, name, amount }: { code: string; name: string; amount?: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="label" className="min-w-14 max-w-[45%] shrink-0">
        {code}
      </Text>
      <Text variant="small" tone="muted" className="shrink grow basis-16">
        {name}
      </Text>
      <Text variant="label" className="ml-auto shrink-0">
        {amount}
      </Text>
    </View>
  );
}

interface Props extends Pick<Bowl, 'lines' | 'minutes' | 'note'> {
  title: string;
}

/** A bowl or a strand zone, as it is weighed out: shades above their own developer, then what takes none. */
export function MixtureSummary({ title, lines, minutes, note }: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const portions = developerPortions(lines);
  const shadeRow = ({ id, shade, brand, additive, amount, unit }: FormulaLine): ReactNode => (
    <Part
      key={id}
      code={shade || NOTHING}
      name={additive ? t('formula.asAdditive', { brand }).trim() : brand}
      amount={format.amount(amount, unit)}
    />
  );
  return (
    <View role="group" aria-label={title} className="gap-1 rounded-2xl bg-tile p-3">
      <View className="flex-row items-center gap-1">
        <Caption text={title} className="flex-1" />
        {minutes !== undefined && (
          <>
            <Icon name="time-outline" size={14} />
            <Text variant="tiny" tone="muted">
              {t('units.minutes', { value: minutes })}
            </Text>
          </>
        )}
      </View>
      {portions.map(({ lines: served, developerPct, ratio = '', amount, unit }, index) => (
        <View key={index} className={`gap-1 ${index > 0 ? 'mt-2' : ''}`}>
          {served.map(shadeRow)}
          <Part
            code={developerPct ? format.oxidant(developerPct) : NOTHING}
            name={`${t('formula.developer')} ${format.typed(ratio)}`}
            amount={amount === undefined ? undefined : format.amount(amount, unit)}
          />
        </View>
      ))}
      {lines.filter((line) => !portions.some((portion) => portion.lines.includes(line))).map(shadeRow)}
      {(note !== undefined || lines.length === 0) && <Text variant="small">{note ?? NOTHING}</Text>}
    </View>
  );
}

export function BowlSummaries({ bowls }: { bowls: Bowl[] }): ReactNode {
  const t = useWords();
  return bowls.map(({ id, label, ...bowl }, index) => (
    <MixtureSummary key={id} title={label ?? t('formula.bowl', { number: index + 1 })} {...bowl} />
  ));
}
