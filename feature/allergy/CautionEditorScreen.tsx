import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { CAUTION_KINDS } from '@/constants/trade';
import { RecordEditor, type EditorProps } from '@/feature/card/RecordEditor';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { cautionForm, cautionToForm } from '@/schemas/forms/allergyForms';

function CautionEditor({ record, editOf, ...frame }: EditorProps<'cautions'>): ReactNode {
  const t = useWords();
  const { card } = useServices();
  const form = useSchemaForm(() => [cautionForm, cautionToForm(record)]);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  return (
    <FormScreen {...frame} form={form} save={(fields) => card.save('cautions', editOf(fields))}>
      <Card>
        <ChipsField
          control={control}
          name="kind"
          label={t('allergy.kind')}
          choices={CAUTION_KINDS.map((value) => ({ value, label: t(`allergy.kinds.${value}`) }))}
        />
        <TextField
          multiline
          control={control}
          name="text"
          label={t(kind === 'allergy' ? 'allergy.allergicTo' : 'allergy.details')}
        />
        <DayField optional control={control} name="date" label={t('form.date')} />
      </Card>
    </FormScreen>
  );
}

export function CautionEditorScreen(): ReactNode {
  return <RecordEditor table="cautions" Editor={CautionEditor} />;
}
