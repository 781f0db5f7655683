import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { USUAL_OXIDANTS_PCT, USUAL_RATIOS } from '@/constants/trade';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { readOxidant, readRatio } from '@/schemas/forms/typedText';
import type { MixtureHost, MixturePath } from './mixturePath';
import { useEditorContext } from './useEditorContext';
import { UsualValues } from './UsualValues';

/** The strengths and ratios that the colorist uses most with the mixture's brand. */
export function DeveloperChips({ path }: { path: MixturePath }): ReactNode {
  const t = useWords();
  const { suggestions } = useServices();
  const { oxidantScale, print } = useEditorContext();
  const { control } = useFormContext<MixtureHost>();
  const brand = useWatch({ control, name: `${path}.lines`, compute: (lines) => lines[0]?.brand ?? '' });
  const { data } = useBookQuery([[], 'developers', brand], () => suggestions.developers(brand), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return (
    <>
      <UsualValues<number>
        path={path}
        field="developerPct"
        title={t('formula.usualOxidants')}
        values={data?.strengths ?? USUAL_OXIDANTS_PCT}
        print={print.oxidant}
        read={(typed) => readOxidant(typed, oxidantScale)}
      />
      <UsualValues<string>
        path={path}
        field="ratio"
        title={t('formula.usualRatios')}
        values={data?.ratios ?? USUAL_RATIOS}
        print={print.typed}
        read={readRatio}
      />
    </>
  );
}
