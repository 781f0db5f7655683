import { useState, type ReactNode } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { LIMITS } from '@/constants/limits';
import { rescaleBy, rescaleTo } from '@/formula/rescale';
import { rescaleTyped } from '@/formula/typedLines';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { hasFormula } from '@/schemas/forms/mixtureForm';
import { readDecimal } from '@/schemas/forms/typedText';
import type { MixtureHost, MixturePath } from './mixturePath';

/** Makes more or less of a mixture, in the same proportions. */
export function RescalePanel({ path }: { path: MixturePath }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { control, getValues, setValue } = useFormContext<MixtureHost>();
  const own = useForm({ defaultValues: { amount: '' } });
  const [failure, setFailure] = useState<string>();
  const unit = useWatch({
    control,
    name: `${path}.lines`,
    compute: (lines) => lines.find((line) => !line.additive && hasFormula(line))?.unit ?? 'g',
  });

  function rescale(how: Parameters<typeof rescaleTyped>[1]): void {
    const result = rescaleTyped(getValues(`${path}.lines`), how);
    if ('problem' in result) return setFailure(t(`rescale.problems.${result.problem}`, { max: LIMITS.amount.max }));
    setFailure(undefined);
    for (const { index, amount } of result.lines) {
      setValue(`${path}.lines.${index}.amount`, format.typed(amount), { shouldDirty: true });
    }
  }
  const toTypedAmount = (): void => rescale((lines) => rescaleTo(lines, readDecimal(own.getValues('amount'))));

  const step = { kind: 'neutral', compact: true, className: 'grow' } as const;
  return (
    <View role="group" aria-label={t('rescale.title')} className="gap-2">
      <ButtonRow>
        <Button
          {...step}
          icon="remove"
          label={t('rescale.less')}
          onPress={() => rescale((lines) => rescaleBy(lines, 0.75))}
        />
        <Button
          {...step}
          icon="add"
          label={t('rescale.more')}
          onPress={() => rescale((lines) => rescaleBy(lines, 1.25))}
        />
      </ButtonRow>
      <View className="flex-row flex-wrap items-end gap-2">
        <TextField
          control={own.control}
          name="amount"
          label={t('rescale.amount', { unit: t(`units.${unit}`) })}
          inputMode="decimal"
          onSubmitEditing={toTypedAmount}
          className="grow-[9] basis-44"
        />
        <Button kind="tinted" label={t('rescale.apply')} onPress={toTypedAmount} className="grow" />
      </View>
      {failure && <Notice text={failure} />}
    </View>
  );
}
