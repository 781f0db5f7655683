import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { create } from 'zustand';
import { Chip } from '@/components/Chip';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { MixtureHost, MixturePath } from './mixturePath';

type Field = 'brand' | 'shade';

/** The line field that had the cursor last. Leaving a field does not clear it, since pressing a chip leaves it too. */
export const useCursor = create<{ lineId?: string; field?: Field }>(() => ({}));

/** What the colorist has used before, for the field being typed in. A chip fills it in and moves on to the next. */
export function Suggestions({ line, field }: { line: `${MixturePath}.lines.${number}`; field: Field }): ReactNode {
  const t = useWords();
  const { suggestions } = useServices();
  const { control, setValue, setFocus } = useFormContext<MixtureHost>();
  const [brand = '', shade = ''] = useWatch({ control, name: [`${line}.brand`, `${line}.shade`] });
  const { data } = useBookQuery(
    [[], 'suggestions', field, brand, shade],
    () => (field === 'brand' ? suggestions.brands(brand) : suggestions.shades(shade, brand)),
    { placeholderData: keepPreviousData, gcTime: 0 }
  );
  const offered = data?.filter((text) => text !== { brand, shade }[field]);
  if (!offered?.length) return null;

  function choose(text: string): void {
    setValue(`${line}.${field}`, text, { shouldDirty: true });
    setFocus(`${line}.${field === 'brand' ? 'shade' : 'amount'}`);
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('formula.suggestions')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5">
      {offered.map((text) => (
        <Chip key={text} role="button" label={text} onPress={() => choose(text)} />
      ))}
    </ScrollView>
  );
}
