import { useCallback, useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button, QuietRow } from '@/components/Button';
import { toast } from '@/components/overlay/overlays';
import { LIMITS } from '@/constants/limits';
import { withoutLine } from '@/formula/typedLines';
import { useWords } from '@/hooks/useWords';
import { blankLine, hasFormula } from '@/schemas/forms/mixtureForm';
import { DeveloperChips } from './DeveloperChips';
import { LineEditor } from './LineEditor';
import { LiveTotals } from './LiveTotals';
import type { MixtureHost, MixturePath } from './mixturePath';
import { RescalePanel } from './RescalePanel';
import { useEditorContext } from './useEditorContext';

interface Props {
  path: MixturePath;
  /** Another mixture of the form, whose lines can be taken over while this one is empty. */
  copy?: { from: MixturePath; label: string };
}

/** The lines of one bowl or strand zone, with their totals. */
export function MixtureEditor({ path, copy }: Props): ReactNode {
  const t = useWords();
  const { newId, defaultUnit } = useEditorContext();
  const { control, getValues } = useFormContext<MixtureHost>();
  const { fields, append, replace } = useFieldArray({ control, name: `${path}.lines` });
  const canCopy = useWatch({
    control,
    name: [`${path}.lines`, `${copy?.from ?? path}.lines`],
    compute: ([own, other]) => !own.some(hasFormula) && other.some(hasFormula),
  });

  const hasAmounts = useWatch({
    control,
    name: `${path}.lines`,
    compute: (lines) => lines.some((line) => line.amount),
  });
  const [isRescaling, setIsRescaling] = useState(false);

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
      <QuietRow>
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
        {hasAmounts && (
          <Button
            kind="plain"
            compact
            icon={isRescaling ? 'chevron-up' : 'resize-outline'}
            label={t('rescale.title')}
            onPress={() => setIsRescaling(!isRescaling)}
          />
        )}
      </QuietRow>
      {hasAmounts && isRescaling && <RescalePanel path={path} />}
      {fields.length > 0 && (
        <>
          <LiveTotals control={control} path={path} />
          <DeveloperChips path={path} />
        </>
      )}
    </>
  );
}
