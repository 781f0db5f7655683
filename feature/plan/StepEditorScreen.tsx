import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { RecordEditor, type EditorProps } from '@/feature/card/RecordEditor';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { planStepForm, planStepToForm } from '@/schemas/forms/planStepForm';

function StepEditor({ record, editOf, ...frame }: EditorProps<'planSteps'>): ReactNode {
  const t = useWords();
  const { plan } = useServices();
  const form = useSchemaForm(() => [planStepForm, planStepToForm(record)]);
  return (
    <FormScreen {...frame} form={form} save={(fields) => plan.save(editOf(fields))}>
      <Card>
        <TextField multiline control={form.control} name="text" label={t('plan.text')} autoFocus={!record} />
        <DayField optional control={form.control} name="targetDate" label={t('plan.targetDate')} />
      </Card>
    </FormScreen>
  );
}

export function StepEditorScreen(): ReactNode {
  return <RecordEditor table="planSteps" Editor={StepEditor} />;
}
