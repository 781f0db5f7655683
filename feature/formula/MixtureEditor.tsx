import { useCallback, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { toast } from '@/components/overlay/overlays';
import { LIMITS } from '@/constants/limits';
import { USUAL_OXIDANTS_PCT, USUAL_RATIOS } from '@/constants/trade';
import { withoutLine } from '@/formula/typedLines';
import { blankLine, hasFormula } from '@/schemas/forms/mixtureForm';
import { readOxidant, readRatio } from '@/schemas/forms/typedText';
import { LineEditor } from './LineEditor';
import { LiveTotals } from './LiveTotals';
import type { MixtureHost, MixturePath } from './mixturePath';
import { useEditorContext } from './useEditorContext';
import { UsualValues } from './UsualValues';

interface Props {
  path: MixturePath;
  /** Another mixture of the form, whose lines can be taken over while this one is empty. */
  copy?: { from: MixturePath; label: string };
}

/** The lines of one bowl or strand zone, with their totals. */
export function MixtureEditor({ path, copy }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId, defaultUnit, oxidantScale, print } = useEditorContext();
  const { control, getValues } = useFormContext<MixtureHost>();
  const { fields, append, replace } = useFieldArray({ control, name: `${path}.lines` });
  const canCopy = useWatch({
    control,
    name: [`${path}.lines`, `${copy?.from ?? path}.lines`],
    compute: ([own, other]) => !own.some(hasFormula) && other.some(hasFormula),
  });

  const removeLine = useCallback(
    (index: number) => replace(withoutLine(getValues(`${path}.lines`), index)),
    [replace, getValues, path]
  );

  function addLine(): void {
    if (fields.length >= LIMITS.linesInBowl) return toast(t('formula.tooManyLines', { max: LIMITS.linesInBowl }));
    const colors = getValues(`${path}.lines`).filter(({ additive }) => !additive);
    const line = blankLine(newId(), colors.at(-1) ?? { unit: defaultUnit });
    append(line, { focusName: `${path}.lines.${fields.length}.shade` });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <LineEditor key={id} control={control} path={path} index={index} onRemove={removeLine} />
      ))}
      <View className="-mx-2 -my-2 flex-row flex-wrap justify-between">
        <Button kind="plain" compact icon="add" label={t('formula.addLine')} onPress={addLine} />
        {copy && canCopy && (
          <Button
            kind="plain"
            compact
            icon="copy-outline"
            label={copy.label}
            onPress={() => replace(getValues(`${copy.from}.lines`).map((line) => ({ ...line, id: newId() })))}
          />
        )}
      </View>
      {fields.length > 0 && (
        <>
          <LiveTotals control={control} path={path} />
          <UsualValues<number>
            path={path}
            field="developerPct"
            title={t('formula.usualOxidants')}
            values={USUAL_OXIDANTS_PCT}
            print={print.oxidant}
            read={(typed) => readOxidant(typed, oxidantScale)}
          />
          <UsualValues<string>
            path={path}
            field="ratio"
            title={t('formula.usualRatios')}
            values={USUAL_RATIOS}
            print={print.typed}
            read={readRatio}
          />
        </>
      )}
    </>
  );
}
