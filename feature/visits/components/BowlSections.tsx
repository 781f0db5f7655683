import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { RowErrors } from '@/components/form/FieldError';
import { TextField } from '@/components/form/TextField';
import { askToDelete, toast } from '@/components/overlay/overlays';
import { LIMITS } from '@/constants/limits';
import { MixtureEditor } from '@/feature/formula/MixtureEditor';
import { useEditorContext } from '@/feature/formula/useEditorContext';
import { TypeItButton } from '@/feature/typing/TypeItButton';
import { useWords } from '@/hooks/useWords';
import { bowlToForm, isBlankBowl, type VisitFormValues } from '@/schemas/forms/visitForm';

export function BowlSections(): ReactNode {
  const t = useWords();
  const context = useEditorContext();
  const { control, getValues } = useFormContext<VisitFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'bowls' });

  const labels = useWatch({ control, name: 'bowls', compute: (bowls) => bowls.map(({ label }) => label) });

  function addBowl(): void {
    if (fields.length >= LIMITS.bowls) return toast(t('formula.tooManyBowls', { max: LIMITS.bowls }));
    append(bowlToForm(undefined, context), { focusName: `bowls.${fields.length}.lines.0.brand` });
  }

  async function removeBowl(index: number): Promise<void> {
    const isEmpty = isBlankBowl(getValues(`bowls.${index}`));
    if (isEmpty || (await askToDelete(t('formula.removeBowlQuestion', { number: index + 1 })))) remove(index);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        // A bowl that moves up is mounted afresh: its own list of lines is tied to the place that it had.
        <Section
          key={`${id}:${index}`}
          title={t('formula.bowl', { number: index + 1 })}
          detail={labels[index]}
          aside={
            <View className="-my-2 flex-row items-center">
              {index === 0 && <TypeItButton />}
              {fields.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  tone="muted"
                  label={t('formula.removeBowl')}
                  onPress={() => removeBowl(index)}
                  className="-mr-2.5"
                />
              )}
            </View>
          }>
          <MixtureEditor path={`bowls.${index}`} />
          <View className="flex-row flex-wrap gap-2">
            <TextField
              narrow
              control={control}
              name={`bowls.${index}.label`}
              label={t('formula.usedFor')}
              className="grow-[2] basis-32"
            />
            <TextField
              narrow
              control={control}
              name={`bowls.${index}.minutes`}
              label={t('formula.minutes')}
              inputMode="numeric"
              className="grow basis-28"
            />
          </View>
          <RowErrors names={[`bowls.${index}.label`, `bowls.${index}.minutes`]} />
          <TextField multiline control={control} name={`bowls.${index}.note`} label={t('formula.bowlNote')} />
        </Section>
      ))}
      <Button
        kind="raised"
        compact
        icon="add"
        label={t('formula.addBowl')}
        onPress={addBowl}
        className="self-center px-5"
      />
    </>
  );
}
