import { useDeferredValue, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { askToDiscard } from '@/components/overlay/overlays';
import { Text } from '@/components/Text';
import { useEditorContext } from '@/feature/formula/useEditorContext';
import { finishedBowls, readTyped } from '@/formula/typedFormula';
import { useWords } from '@/hooks/useWords';
import { NOTHING_TYPED } from '@/schemas/forms/mixtureForm';
import { BowlPreview } from './BowlPreview';
import type { TypingHost } from './useTyping';
import { ZoneChips } from './ZoneChips';

interface Props {
  onUse(): unknown;
  /** Asks which zones of a strand test each mixture is for. */
  hasZones?: boolean;
}

function OpenSection({ onUse, hasZones }: Props): ReactNode {
  const t = useWords();
  const { control, setValue } = useFormContext<TypingHost>();
  // Reading a long text must not hold up the next letter.
  const typed = useDeferredValue(useWatch({ control, name: 'typed' }));
  const bowls = readTyped(typed, useEditorContext());

  async function discard(): Promise<void> {
    if (!typed.text.trim() || (await askToDiscard()))
      setValue('typed', NOTHING_TYPED, { shouldDirty: true, shouldValidate: true });
  }

  const close = <IconButton icon="close" tone="muted" label={t('common.close')} onPress={discard} className="-m-2.5" />;

  return (
    <Section title={t('typing.title')} aside={close}>
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        control={control}
        name="typed.text"
        label={t('typing.field')}
        placeholder={t('typing.example')}
      />
      {bowls.length === 0 && (
        <Text variant="small" tone="muted">
          {t('typing.hint')}
        </Text>
      )}
      {bowls.map((bowl, index) => (
        <View key={bowl.key} role="group" aria-label={`${t('typing.preview')} ${index + 1}`} className="gap-2">
          <BowlPreview typed={bowl} index={index} wholeText={typed.text} />
          {hasZones && <ZoneChips bowlKey={bowl.key} zones={bowl.zones} />}
        </View>
      ))}
      <Button label={t('typing.use')} disabled={!finishedBowls(bowls)} onPress={onUse} />
    </Section>
  );
}

/** A formula as text, over a live preview of how it reads. */
export function TypingSection(props: Props): ReactNode {
  const isOpen = useWatch<TypingHost, 'typed.isOpen'>({ name: 'typed.isOpen' });
  return isOpen && <OpenSection {...props} />;
}
