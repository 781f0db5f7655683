import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ALLERGY_RESULTS } from '@/constants/trade';
import { RecordEditor, type EditorProps } from '@/feature/card/RecordEditor';
import { timeOf } from '@/helpers/calendarDay';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { allergyTestForm, allergyTestToForm } from '@/schemas/forms/allergyForms';

function AllergyTestEditor({ record, editOf, ...frame }: EditorProps<'allergyTests'>): ReactNode {
  const t = useWords();
  const { book, card } = useServices();
  const form = useSchemaForm(() => [
    allergyTestForm(book.today()),
    allergyTestToForm(record ?? { date: book.today(), time: timeOf(book.now()) }),
  ]);
  const { control } = form;
  return (
    <FormScreen {...frame} form={form} save={(fields) => card.save('allergyTests', editOf(fields))}>
      <Card>
        <View className="flex-row flex-wrap gap-2">
          <DayField control={control} name="date" label={t('form.date')} className="grow basis-48" />
          <DayField mode="time" control={control} name="time" label={t('form.time')} className="grow basis-28" />
        </View>
        <TextField control={control} name="product" label={t('care.product')} autoFocus={!record} />
        <ChipsField
          control={control}
          name="result"
          label={t('visit.result')}
          choices={ALLERGY_RESULTS.map((value) => ({ value, label: t(`allergy.results.${value}`) }))}
        />
        <TextField multiline control={control} name="notes" label={t('form.notes')} />
      </Card>
    </FormScreen>
  );
}

export function AllergyTestEditorScreen(): ReactNode {
  return <RecordEditor table="allergyTests" Editor={AllergyTestEditor} />;
}
