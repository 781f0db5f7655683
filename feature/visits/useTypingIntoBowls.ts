import type { UseFormReturn } from 'react-hook-form';
import { askWhich, toast } from '@/components/overlay/overlays';
import { LIMITS } from '@/constants/limits';
import { useEditorContext } from '@/feature/formula/useEditorContext';
import { useTyping, type Typing } from '@/feature/typing/useTyping';
import { fold } from '@/helpers/fold';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { bowlToForm, isBlankBowl, type BowlFormValues, type VisitFormValues } from '@/schemas/forms/visitForm';

/** Typed bowls follow those that the visit has. One with the same label, as after a Repeat, can replace its lines. */
export function useTypingIntoBowls<Read>(form: UseFormReturn<VisitFormValues, unknown, Read>): Typing {
  const t = useWords();
  const format = useFormat();
  const context = useEditorContext();

  return useTyping(form, async (typed) => {
    const held = form.getValues('bowls').filter((bowl) => !isBlankBowl(bowl));
    const added = typed.map((bowl) => bowlToForm(bowl, context));
    const rivalOf = ({ label }: BowlFormValues): BowlFormValues | undefined =>
      added.find((bowl) => label && fold(bowl.label) === fold(label.trim()));
    const labels = held.filter(rivalOf).map(({ label }) => label);
    const answer =
      labels.length > 0 &&
      (await askWhich({
        icon: 'swap-horizontal',
        title: t('typing.replaceQuestion', { zones: format.list(labels) }),
        yes: t('typing.replace'),
        other: t('formula.addBowl'),
        no: t('common.cancel'),
      }));
    if (answer === 'no') return false;

    function replaced(bowl: BowlFormValues): BowlFormValues {
      const rival = answer === 'yes' && rivalOf(bowl);
      if (!rival) return bowl;
      const note = [bowl.note, rival.note].filter(Boolean).join('\n');
      return Object.assign(rival, { note, minutes: rival.minutes || bowl.minutes });
    }
    const bowls = [...new Set([...held.map(replaced), ...added])];
    const isRoom = bowls.length <= LIMITS.bowls;
    if (isRoom) form.setValue('bowls', bowls, { shouldDirty: true });
    else toast(t('formula.tooManyBowls', { max: LIMITS.bowls }));
    return isRoom;
  });
}
