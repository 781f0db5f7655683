import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Text } from '@/components/Text';
import { useWords } from '@/hooks/useWords';

interface Props {
  title: string;
  hint?: string;
  notes: { row: number; remark: string; text: string }[];
}

/** Rows of a file that the colorist should know about, a few at first. */
export function RowNotes({ title, hint, notes }: Props): ReactNode {
  const t = useWords();
  const [shown, setShown] = useState(10);
  if (notes.length === 0) return null;
  return (
    <Section title={title} aside={String(notes.length)}>
      {hint && <Text variant="small">{hint}</Text>}
      {notes.slice(0, shown).map(({ row, remark, text }) => (
        <View key={row}>
          <Text variant="label">{`${t('import.row', { number: row })} · ${remark}`}</Text>
          <Text selectable variant="small" tone="muted">
            {text}
          </Text>
        </View>
      ))}
      {notes.length > shown && (
        <Button kind="plain" compact label={t('import.showMore')} onPress={() => setShown(shown + 100)} />
      )}
    </Section>
  );
}
