import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useEditorContext } from '@/feature/formula/useEditorContext';
import { finishedBowls, readTyped, type TypedBowl } from '@/formula/typedFormula';
import { NOTHING_TYPED, type TypedFormula } from '@/schemas/forms/mixtureForm';
import type { Bowl } from '@/schemas/records';

/** The part of the visit form and of the strand test form that holds a typed formula. */
export interface TypingHost {
  typed: TypedFormula;
}

export interface Typing {
  isOpen: boolean;
  adopt(): Promise<void>;
  /** For Save: uses the text only if its preview has nothing marked, since the colorist may not have looked. */
  adoptIfClear(): Promise<void>;
}

/** Turns a form's typed text into its bowls. `place` puts them in, and says whether it could. */
export function useTyping<Values extends TypingHost, Read>(
  form: UseFormReturn<Values, unknown, Read>,
  place: (bowls: Bowl[], typed: TypedBowl[]) => boolean | Promise<boolean>
): Typing {
  const context = useEditorContext();
  const { control, getValues, setValue, clearErrors } = form as unknown as UseFormReturn<TypingHost>;

  async function adopt(mayHaveMarks: boolean): Promise<void> {
    if (!getValues('typed.text').trim()) return;
    const typed = readTyped(getValues('typed'), context);
    const bowls = finishedBowls(typed);
    if (!bowls || !(mayHaveMarks || typed.every(({ unread }) => unread.length === 0))) return;
    if (!(await place(bowls, typed))) return;
    Keyboard.dismiss();
    setValue('typed', NOTHING_TYPED, { shouldDirty: true });
    clearErrors('typed');
  }

  return {
    isOpen: useWatch({ control, name: 'typed.isOpen' }),
    adopt: () => adopt(true),
    adoptIfClear: () => adopt(false),
  };
}
