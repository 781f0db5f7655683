import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { RecordEditor, type EditorProps } from '@/feature/card/RecordEditor';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { careAdviceForm, careAdviceToForm } from '@/schemas/forms/careAdviceForm';

function AdviceEditor({ record, editOf, ...frame }: EditorProps<'careAdvice'>): ReactNode {
  const t = useWords();
  const { book, card } = useServices();
  const form = useSchemaForm(() => [careAdviceForm, careAdviceToForm(book.today(), record)]);
  return (
    <FormScreen {...frame} form={form} save={(fields) => card.save('careAdvice', editOf(fields))}>
      <Card>
        <DayField control={form.control} name="date" label={t('form.date')} />
        <TextField control={form.control} name="product" label={t('care.product')} autoFocus={!record} />
        <TextField multiline control={form.control} name="instructions" label={t('care.instructions')} />
      </Card>
    </FormScreen>
  );
}

export function AdviceEditorScreen(): ReactNode {
  return <RecordEditor table="careAdvice" Editor={AdviceEditor} />;
}
