import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Section } from '@/components/Card';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { RecordEditor, type EditorProps } from '@/feature/card/RecordEditor';
import { useEditorContext } from '@/feature/formula/useEditorContext';
import { useServices } from '@/hooks/useServices';
import { currencyOf, visitForm, visitToForm } from '@/schemas/forms/visitForm';
import { BowlSections } from './components/BowlSections';
import { DiagnosticSection } from './components/DiagnosticSection';
import { ProceduresField } from './components/ProceduresField';

function VisitEditor({ record, editOf, ...frame }: EditorProps<'visits'>): ReactNode {
  const { t } = useTranslation();
  const { card } = useServices();
  const context = useEditorContext();
  const form = useSchemaForm(() => [visitForm(context, record), visitToForm(context, record)]);
  const { control } = form;

  return (
    <FormScreen {...frame} form={form} save={(fields) => card.save('visits', editOf(fields))}>
      <Card>
        <View className="flex-row flex-wrap gap-2">
          <DayField control={control} name="date" label={t('form.date')} className="grow basis-48" />
          <TextField
            control={control}
            name="price"
            label={t('visit.price', { currency: currencyOf(record, context) })}
            inputMode="decimal"
            className="grow basis-24"
          />
        </View>
        <ProceduresField />
      </Card>
      <BowlSections />
      <DiagnosticSection />
      <Section title={t('visit.result')}>
        <TextField multiline control={control} name="resultNotes" label={t('visit.resultNotes')} />
        <TextField multiline control={control} name="nextTime" label={t('visit.nextTime')} />
      </Section>
    </FormScreen>
  );
}

export function VisitEditorScreen(): ReactNode {
  return <RecordEditor table="visits" Editor={VisitEditor} />;
}
