import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Section } from '@/components/Card';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ZONES } from '@/constants/trade';
import { AllergyLink } from '@/feature/allergy/components/AllergyLink';
import { RecordEditor, type EditorProps } from '@/feature/card/RecordEditor';
import { MixtureEditor } from '@/feature/formula/MixtureEditor';
import { useEditorContext } from '@/feature/formula/useEditorContext';
import { PhotosSection } from '@/feature/photos/components/PhotosSection';
import { useIsPickingPhotos } from '@/feature/photos/usePickPhotos';
import { TypeItButton } from '@/feature/typing/TypeItButton';
import { TypingSection } from '@/feature/typing/TypingSection';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { strandTestForm, strandTestToForm } from '@/schemas/forms/strandTestForm';
import { useTypingIntoZones } from './useTypingIntoZones';

function StrandTestEditor({ record, editOf, clientId, ...frame }: EditorProps<'strandTests'>): ReactNode {
  const t = useWords();
  const { card } = useServices();
  const context = useEditorContext();
  const isPicking = useIsPickingPhotos();
  const form = useSchemaForm(() => [strandTestForm(context), strandTestToForm(context, record)]);
  const { control, getValues } = form;
  const typing = useTypingIntoZones(form);

  return (
    <FormScreen
      {...frame}
      form={form}
      isBusy={isPicking}
      hasPreview={typing.isOpen}
      beforeSave={typing.adoptIfClear}
      save={(fields) => card.save('strandTests', editOf(fields), getValues('photos'))}
      onSaved={({ clientId }) => router.dismissTo(`/clients/${clientId}/strand-tests`)}>
      <AllergyLink clientId={clientId} />
      <Card className="flex-row flex-wrap items-end gap-2 p-4">
        <DayField control={control} name="date" label={t('form.date')} className="grow-[9] basis-48" />
        <TypeItButton className="mb-0.5 grow" />
      </Card>
      <TypingSection hasZones onUse={typing.adopt} />
      {ZONES.map((zone, index) => (
        <Section key={zone} title={t(`zones.${zone}`)}>
          <MixtureEditor
            path={`zones.${index}`}
            copy={index > 0 ? { from: `zones.${index - 1}`, label: t('strandTest.sameAsAbove') } : undefined}
          />
          <TextField
            control={control}
            name={`zones.${index}.minutes`}
            label={t('formula.minutes')}
            inputMode="numeric"
          />
          <TextField multiline control={control} name={`zones.${index}.result`} label={t('strandTest.result')} />
        </Section>
      ))}
      <PhotosSection clientId={clientId} parentId={record?.id} />
      <Section title={t('strandTest.wholeTest')}>
        <TextField multiline control={control} name="notes" label={t('form.notes')} />
      </Section>
    </FormScreen>
  );
}

export function StrandTestEditorScreen(): ReactNode {
  return <RecordEditor keepsDraft table="strandTests" Editor={StrandTestEditor} />;
}
