import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card, Section } from '@/components/Card';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { BelowTheFold } from '@/components/layout/BelowTheFold';
import { AllergyLink } from '@/feature/allergy/components/AllergyLink';
import { RecordEditor, type EditorProps } from '@/feature/card/RecordEditor';
import { useEditorContext } from '@/feature/formula/useEditorContext';
import { PhotosSection } from '@/feature/photos/components/PhotosSection';
import { useIsPickingPhotos } from '@/feature/photos/usePickPhotos';
import { TypingSection } from '@/feature/typing/TypingSection';
import { repeatOf } from '@/formula/repeat';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { currencyOf, visitForm, visitToForm } from '@/schemas/forms/visitForm';
import { BowlSections } from './components/BowlSections';
import { DiagnosticSection } from './components/DiagnosticSection';
import { LevelField } from './components/LevelField';
import { NextTimeNotes } from './components/NextTimeNotes';
import { ProceduresField } from './components/ProceduresField';
import { useTypingIntoBowls } from './useTypingIntoBowls';

function VisitEditor({ record, editOf, clientId, source, ...frame }: EditorProps<'visits'>): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { card } = useServices();
  const context = useEditorContext();
  const isPicking = useIsPickingPhotos();
  const form = useSchemaForm(() => [
    visitForm(context, record),
    visitToForm(context, record ?? (source && repeatOf(source, context.newId, format.zones))),
  ]);
  const { control } = form;
  const typing = useTypingIntoBowls(form);

  return (
    <FormScreen
      {...frame}
      form={form}
      isBusy={isPicking}
      hasPreview={typing.isOpen}
      beforeSave={typing.adoptIfClear}
      save={(fields) => card.save('visits', editOf(fields), form.getValues('photos'))}>
      <AllergyLink clientId={clientId} />
      {!record && <NextTimeNotes clientId={clientId} source={source} />}
      <Card>
        <View className="flex-row flex-wrap gap-2">
          <View className="max-w-full grow" style={{ flexBasis: 192 * fontScale }}>
            <DayField control={control} name="date" label={t('form.date')} />
          </View>
          <View className="max-w-full grow" style={{ flexBasis: 96 * fontScale }}>
            <TextField
              control={control}
              name="price"
              label={t('visit.price', { currency: currencyOf(record, context) })}
              inputMode="decimal"
            />
          </View>
        </View>
        <ProceduresField />
      </Card>
      {!typing.isOpen && (
        <Card className="px-4 py-3">
          <LevelField name="naturalLevel" />
        </Card>
      )}
      <TypingSection onUse={typing.adopt} />
      <BowlSections />
      <BelowTheFold>
        <DiagnosticSection />
        <PhotosSection hasStages clientId={clientId} parentId={record?.id} />
        <Section title={t('visit.result')}>
          <TextField multiline control={control} name="resultNotes" label={t('visit.resultNotes')} />
          <TextField multiline control={control} name="nextTime" label={t('visit.nextTime')} />
        </Section>
      </BelowTheFold>
    </FormScreen>
  );
}

export function VisitEditorScreen(): ReactNode {
  return <RecordEditor keepsDraft table="visits" Editor={VisitEditor} />;
}
