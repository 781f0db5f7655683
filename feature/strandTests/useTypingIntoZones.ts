import type { UseFormReturn } from 'react-hook-form';
import { ask, toast } from '@/components/overlay/overlays';
import { ZONES } from '@/constants/trade';
import { useEditorContext } from '@/feature/formula/useEditorContext';
import { useTyping, type Typing } from '@/feature/typing/useTyping';
import { zonesNamed } from '@/formula/typedFormula';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { hasFormula, mixtureToForm } from '@/schemas/forms/mixtureForm';
import type { StrandTestFormValues } from '@/schemas/forms/strandTestForm';

/** A zone has no label or note, so what a typed mixture has of those goes into the notes of the whole test. */
export function useTypingIntoZones<Read>(form: UseFormReturn<StrandTestFormValues, unknown, Read>): Typing {
  const t = useWords();
  const format = useFormat();
  const context = useEditorContext();
  const { getValues, setValue } = form;

  return useTyping(form, async (bowls, typed) => {
    const chosen = typed.flatMap(({ zones }) => zones);
    if (typed.some(({ zones }) => zones.length === 0) || new Set(chosen).size < chosen.length) {
      toast(t('typing.needsZones'));
      return false;
    }
    const filled = chosen.filter((zone) => getValues(`zones.${ZONES.indexOf(zone)}.lines`).some(hasFormula));
    const title = t('typing.replaceQuestion', { zones: format.zones(filled) });
    if (
      filled.length > 0 &&
      !(await ask({ icon: 'swap-horizontal', title, yes: t('typing.replace'), no: t('common.cancel') }))
    )
      return false;

    const remarks = bowls.map((bowl, index) => {
      const zones = typed[index]?.zones ?? [];
      const { lines, minutes } = mixtureToForm(bowl, context);
      for (const zone of zones) {
        const path = `zones.${ZONES.indexOf(zone)}` as const;
        setValue(
          `${path}.lines`,
          lines.map((line) => ({ ...line, id: context.newId() })),
          { shouldDirty: true }
        );
        if (minutes) setValue(`${path}.minutes`, minutes);
      }
      const remark = [zonesNamed(bowl.label).length === 0 && bowl.label, bowl.note].filter(Boolean).join(' · ');
      return remark && `${format.zones(zones)}: ${remark}`;
    });
    setValue('notes', [getValues('notes'), ...remarks].filter(Boolean).join('\n'));
    return true;
  });
}
