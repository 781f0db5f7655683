import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { PROCEDURES } from '@/constants/trade';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { VisitFormValues } from '@/schemas/forms/visitForm';

const SHOWN_AT_FIRST = 5;

export function ProceduresField(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { control, getValues } = useFormContext<VisitFormValues>();
  const { value: chosen, onChange } = useController({ control, name: 'procedures' }).field;
  const [saved] = useState(chosen);
  const [hadOther] = useState(() => getValues('otherProcedure') !== '');
  const [showsAll, setShowsAll] = useState(false);
  const offered = new Set([...PROCEDURES.slice(0, showsAll ? undefined : SHOWN_AT_FIRST), ...saved]);

  const toggle = (procedure: string): void =>
    onChange(chosen.includes(procedure) ? chosen.filter((other) => other !== procedure) : [...chosen, procedure]);

  return (
    <>
      <View role="group" aria-label={t('visit.procedures')} className="flex-row flex-wrap gap-1.5">
        {[...offered].map((procedure) => (
          <Chip
            key={procedure}
            role="checkbox"
            label={format.procedure(procedure)}
            selected={chosen.includes(procedure)}
            onPress={() => toggle(procedure)}
          />
        ))}
        {!showsAll && (
          <Button kind="plain" compact label={t('visit.moreProcedures')} onPress={() => setShowsAll(true)} />
        )}
      </View>
      {(showsAll || hadOther) && (
        <TextField control={control} name="otherProcedure" label={t('visit.otherProcedure')} />
      )}
    </>
  );
}
