import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tag } from '@/components/Chip';
import { IconLine } from '@/components/IconLine';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { Fields } from '@/schemas/records';

const RESULT_TINTS = { pending: 'amber', noReaction: 'ink', reaction: 'danger' } as const;

export function AllergyTestFacts({ fields }: { fields: Fields<'allergyTests'> }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { product, date, time, result, notes } = fields;
  return (
    <View className="items-start gap-1">
      <Text variant="label">{product}</Text>
      <Text variant="small" tone="muted">{`${format.day(date)} · ${format.time(time)}`}</Text>
      <Tag tint={RESULT_TINTS[result]} label={t(`allergy.results.${result}`)} />
      {!!notes && <Text variant="small">{notes}</Text>}
    </View>
  );
}

export function useCautionText(): (caution: Fields<'cautions'>) => string {
  const t = useWords();
  const format = useFormat();
  return ({ kind, text, date }) =>
    [t(`allergy.kinds.${kind}`), date && format.day(date), text].filter(Boolean).join(' · ');
}

export function CautionFacts({ fields }: { fields: Fields<'cautions'> }): ReactNode {
  const text = useCautionText()(fields);
  return fields.kind === 'allergy' ? (
    <IconLine icon="warning" tone="danger" text={text} />
  ) : (
    <IconLine icon="flask-outline" text={text} />
  );
}
