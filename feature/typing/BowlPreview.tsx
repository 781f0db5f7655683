import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { IconLine } from '@/components/IconLine';
import { Text } from '@/components/Text';
import { LIMITS } from '@/constants/limits';
import { MixtureSummary } from '@/feature/formula/MixtureSummary';
import type { Converted } from '@/formula/readBowls';
import { applyAnswer } from '@/formula/readFormula';
import type { TypedBowl } from '@/formula/typedFormula';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { usePreferences } from '@/store/preferences';
import type { TypingHost } from './useTyping';

function Lack({ result }: { result: Converted }): ReactNode {
  const t = useWords();
  const format = useFormat();
  function describe(): string | undefined {
    if ('bowl' in result) return undefined;
    if (result.needs === 'amounts') return t('typing.needsAmounts', { shades: format.list(result.shades) });
    if (result.needs === 'shorterText') return t('validation.tooLong', { max: LIMITS.longText });
    return result.problem && t(`rescale.problems.${result.problem}`, { max: LIMITS.amount.max });
  }
  const text = describe();
  return text && <IconLine icon="alert-circle-outline" tone="danger" text={text} />;
}

/** How one bowl of a typed formula reads, what was left unread, and what has to be asked. */
export function BowlPreview({
  typed,
  index,
  wholeText,
}: {
  typed: TypedBowl;
  index: number;
  wholeText: string;
}): ReactNode {
  const t = useWords();
  const unit = usePreferences((state) => state.defaultUnit);
  const { control, setValue } = useFormContext<TypingHost>();
  const { text, bowl, result, unread, questions, asksAmount } = typed;
  return (
    <>
      <MixtureSummary
        title={bowl.label ?? t('formula.bowl', { number: index + 1 })}
        {...('bowl' in result ? result.bowl : { lines: [], note: text })}
      />
      <Lack result={result} />
      {asksAmount && (
        <TextField
          control={control}
          name={`typed.amounts.${typed.key}`}
          label={t('rescale.amount', { unit: t(`units.${unit}`) })}
          inputMode="decimal"
        />
      )}
      {unread.length > 0 && (
        <View className="gap-1.5 rounded-2xl bg-amber-tint p-3">
          {unread.map((piece) => (
            <IconLine
              key={piece.start}
              icon="help-circle-outline"
              tone="amber"
              text={t(`typing.reasons.${piece.reason}`, { text: piece.text })}
            />
          ))}
          <Text variant="tiny" tone="amber">
            {t('typing.keptInNote')}
          </Text>
        </View>
      )}
      {questions.map((question) => (
        <View key={question.answers[0].start} className="gap-1.5">
          <Text variant="label">{t('typing.question', { text: question.text })}</Text>
          <ButtonRow>
            {question.answers.map((answer) => (
              <Button
                key={answer.meaning}
                kind="tinted"
                compact
                label={t(`typing.answers.${answer.meaning}`)}
                onPress={() => setValue('typed.text', applyAnswer(wholeText, answer))}
                className="grow"
              />
            ))}
          </ButtonRow>
        </View>
      ))}
    </>
  );
}
