import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { goBack } from '@/hooks/goBack';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { Button } from '../Button';
import { Card } from '../Card';
import { Screen } from '../layout/Screen';
import { Notice } from '../Notice';
import { askToDelete } from '../overlay/overlays';
import { Text } from '../Text';
import { FormBody } from './FormBody';
import { useDraft, type DraftStore } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';

export interface Removal {
  label: string;
  question: string;
  remove(): Promise<void>;
}

interface Props<Typed extends FieldValues, Read, Saved> extends PropsWithChildren {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Typed, unknown, Read>;
  save(values: Read): Promise<Saved>;
  /** It opened on a saved record. Saving it untouched then writes nothing, and so undoes no change from elsewhere. */
  isEdit: boolean;
  /** Where to go once saved. Back, unless given. */
  onSaved?(saved: Saved): void;
  /** Offered at the end of the form when it edits a record. */
  removal?: Removal;
  draft?: DraftStore;
  /** A preview follows the field being typed in, and should stay in sight. */
  hasPreview?: boolean;
  /** Something is still on its way into the form, which cannot be saved until it is there. */
  isBusy?: boolean;
  /** A last chance to finish a field before the form is checked. */
  beforeSave?(): unknown;
}

/** A Cancel / title / Save bar over a form. It saves once however often Save is pressed, and keeps the form on failure. */
export function FormScreen<Typed extends FieldValues, Read, Saved>(props: Props<Typed, Read, Saved>): ReactNode {
  // react-hook-form changes its errors in place.
  'use no memo';
  const {
    title,
    subtitle,
    form,
    save,
    isEdit,
    onSaved = goBack,
    removal,
    draft,
    hasPreview,
    isBusy,
    beforeSave,
    children,
  } = props;
  const t = useWords();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { book } = useServices();
  const { stop: stopDraft, drop: dropDraft } = useDraft(form, draft);
  const liftGuard = useLeaveGuard(isDirty, dropDraft);
  const body = useRef<KeyboardAwareScrollViewRef>(null);
  const isWriting = useRef(false);
  const [failure, setFailure] = useState<string>();
  const notice = Object.keys(errors).length > 0 ? t('form.checkFields') : failure;

  async function writeAndLeave<Result>(
    write: () => Promise<Result>,
    leave: (result: Result) => void,
    onFailure: string
  ): Promise<void> {
    if (isWriting.current) return;
    isWriting.current = true;
    setFailure(undefined);
    try {
      const result = await write();
      stopDraft();
      // Takes its turn after the reads that the write set off, so the screen underneath never shows the old record.
      await book.idle();
      liftGuard();
      leave(result);
    } catch {
      isWriting.current = false;
      setFailure(onFailure);
    }
  }

  /** A text field with an error is focused, and so comes into view. A form's date is at its top, and takes no focus. */
  function showDateError(found: object): void {
    if ('date' in found) body.current?.scrollTo({ y: 0 });
  }

  async function submit(): Promise<unknown> {
    if (isEdit && !isDirty) return writeAndLeave(dropDraft, goBack, t('form.saveFailed'));
    await beforeSave?.();
    return form.handleSubmit(
      (values) => writeAndLeave(() => save(values), onSaved, t('form.saveFailed')),
      showDateError
    )();
  }

  async function confirmRemoval({ question, remove }: Removal): Promise<void> {
    if (await askToDelete(question)) await writeAndLeave(remove, goBack, t('faults.write'));
  }

  const header = (
    <>
      <View className="min-h-14 flex-row items-center px-1">
        <Button kind="plain" compact label={t('common.cancel')} onPress={goBack} />
        <View className="flex-1 py-1">
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.2} className="text-center leading-6">
            {title}
          </Text>
          {subtitle && (
            <Text variant="tiny" tone="muted" numberOfLines={1} className="text-center">
              {subtitle}
            </Text>
          )}
        </View>
        <Button
          kind="plain"
          compact
          label={t('common.save')}
          disabled={isBusy}
          onPress={submit}
          className="min-w-[72px]"
        />
      </View>
      {notice && (
        <View className="px-4 pb-3">
          <Notice text={notice} />
        </View>
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={header}>
        <FormBody ref={body} hasPreview={hasPreview}>
          {draft?.values && (
            <Card className="p-1">
              <Notice tint="blue" icon="refresh-outline" text={t('drafts.resumed')} />
            </Card>
          )}
          {children}
          {removal && (
            <Card>
              <Button
                kind="danger"
                icon="trash-outline"
                label={removal.label}
                onPress={() => confirmRemoval(removal)}
              />
            </Card>
          )}
        </FormBody>
      </Screen>
    </FormProvider>
  );
}
