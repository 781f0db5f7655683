import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Section } from '@/components/Card';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { NOTHING } from '@/constants/signs';
import { POROSITIES } from '@/constants/trade';
import { useWords } from '@/hooks/useWords';
import type { VisitFormValues } from '@/schemas/forms/visitForm';
import { LevelField } from './LevelField';

export function DiagnosticSection(): ReactNode {
  const t = useWords();
  const { control } = useFormContext<VisitFormValues>();
  const porosities = POROSITIES.map((value) => ({ value, label: t(`porosity.${value}`) }));
  return (
    <Section title={t('diagnostic.title')}>
      <LevelField name="currentLevel" />
      <View className="flex-row gap-2">
        <TextField
          control={control}
          name="diagnostic.grayPct"
          label={t('diagnostic.grayPct')}
          inputMode="numeric"
          className="flex-1"
        />
        <PickerField
          control={control}
          name="diagnostic.porosity"
          label={t('diagnostic.porosity')}
          choices={[{ value: '', label: NOTHING }, ...porosities]}
          className="flex-1"
        />
      </View>
      <TextField control={control} name="diagnostic.undertone" label={t('diagnostic.undertone')} />
    </Section>
  );
}
