import { memo, useId, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Platform, useWindowDimensions, View } from 'react-native';
import { RowErrors } from '@/components/form/FieldError';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { IconLine } from '@/components/IconLine';
import { MenuButton } from '@/components/MenuButton';
import { UNITS } from '@/constants/trade';
import { firstStated } from '@/formula/mixture';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { readOxidant } from '@/schemas/forms/typedText';
import { oxidantPct } from '@/schemas/values';
import { usePreferences } from '@/store/preferences';
import type { MixtureHost, MixturePath } from './mixturePath';
import { Suggestions, useCursor } from './Suggestions';

interface Props {
  control: Control<MixtureHost>;
  path: MixturePath;
  index: number;
  onRemove(index: number): void;
}

/** Android's number pads have no colon, but this keyboard has one, and a row of digits. */
const RATIO_KEYS = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

export const LineEditor = memo(function LineEditor({ control, path, index, onRemove }: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const scale = usePreferences((state) => state.oxidantScale);
  const { fontScale } = useWindowDimensions();
  const line = `${path}.lines.${index}` as const;
  const title = t('formula.line', { number: index + 1 });
  const lineId = useId();
  const typingIn = useCursor((cursor) => cursor.lineId === lineId && cursor.field);
  const { field: additive } = useController({ control, name: `${line}.additive` });
  const inherited = useWatch({
    control,
    name: `${path}.lines`,
    compute(lines) {
      const own = lines[index];
      if (!own || own.additive) return {};
      return { oxidant: firstStated(lines, own.unit, 'developerPct'), ratio: firstStated(lines, own.unit, 'ratio') };
    },
  });

  function withUnit(typed: string): string {
    const pct = oxidantPct.safeParse(readOxidant(typed, scale)).data;
    return pct === undefined ? typed : format.oxidant(pct);
  }

  const cursorIn = (field?: 'brand' | 'shade') => () => useCursor.setState({ lineId, field });
  const narrow = { control, narrow: true, autoCorrect: false, onFocus: cursorIn() };
  return (
    <View role="group" aria-label={title} className={`gap-1.5 ${index > 0 ? 'border-t border-divider pt-2' : ''}`}>
      <View className="flex-row items-end gap-2">
        <TextField
          {...narrow}
          name={`${line}.brand`}
          label={t('formula.brand')}
          onFocus={cursorIn('brand')}
          autoCapitalize="words"
          className="flex-[3]"
        />
        <TextField
          {...narrow}
          name={`${line}.shade`}
          label={t('formula.shade')}
          onFocus={cursorIn('shade')}
          autoCapitalize="characters"
          className="flex-[2]"
        />
        <MenuButton
          label={t('formula.lineActions', { number: index + 1 })}
          className="-ml-2 -mr-3 mb-0.5"
          items={[
            {
              label: t(additive.value ? 'formula.markColor' : 'formula.markAdditive'),
              icon: 'water-outline',
              onPress: () => additive.onChange(!additive.value),
            },
            { label: t('formula.removeLine'), icon: 'trash-outline', danger: true, onPress: () => onRemove(index) },
          ]}
        />
      </View>
      <RowErrors names={[`${line}.brand`, `${line}.shade`]} />
      {typingIn && <Suggestions key={typingIn} line={line} field={typingIn} />}
      <View className="flex-row flex-wrap gap-x-2 gap-y-1.5">
        <View className="max-w-full grow flex-row gap-2" style={{ flexBasis: 132 * fontScale }}>
          <TextField
            {...narrow}
            name={`${line}.amount`}
            label={t('formula.amount')}
            inputMode="decimal"
            className="flex-[6]"
          />
          <PickerField
            control={control}
            name={`${line}.unit`}
            label={t('formula.unit')}
            choices={UNITS.map((unit) => ({ value: unit, label: t(`units.${unit}`) }))}
            className="flex-[5]"
          />
        </View>
        <View className="max-w-full grow flex-row gap-2" style={{ flexBasis: 168 * fontScale }}>
          <TextField
            {...narrow}
            name={`${line}.developerPct`}
            label={t('formula.oxidant')}
            placeholder={inherited.oxidant ?? t(`units.${scale}`, { value: '' }).trim()}
            tidy={withUnit}
            selectTextOnFocus
            inputMode="decimal"
            className="flex-[4]"
          />
          <TextField
            {...narrow}
            name={`${line}.ratio`}
            label={t('formula.ratio')}
            aria-label={t('formula.ratioInFull')}
            placeholder={inherited.ratio}
            keyboardType={RATIO_KEYS}
            className="flex-[5]"
          />
        </View>
      </View>
      <RowErrors names={[`${line}.amount`, `${line}.developerPct`, `${line}.ratio`]} />
      {additive.value && <IconLine icon="water-outline" tone="accent" text={t('formula.isAdditive')} />}
    </View>
  );
});
