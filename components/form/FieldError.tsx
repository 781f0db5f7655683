import type { ReactNode } from 'react';
import { get, useFormState, type FieldError } from 'react-hook-form';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { API_ERROR_CODES } from '@/schemas/api/errors';
import { readProblem } from '@/schemas/problem';
import { Text } from '../Text';

export function ErrorText({ message }: { message?: string }): ReactNode {
  const t = useWords();
  const format = useFormat();
  if (!message) return null;
  // The rules that the app shares with the server speak in the server's codes.
  const refusal = API_ERROR_CODES.find((code) => code === message);
  const { key, values = {} } = readProblem(message);
  const replace = Object.fromEntries(Object.entries(values).map(([name, value]) => [name, format.typed(value)]));
  return (
    <Text role="alert" variant="small" tone="danger" className="mt-1 px-1">
      {refusal ? t(`errors.${refusal}`) : t(`validation.${key}`, { replace })}
    </Text>
  );
}

/** The errors of a row of fields that are too narrow to hold their own. */
export function RowErrors({ names }: { names: string[] }): ReactNode {
  // react-hook-form changes its errors in place.
  'use no memo';
  const { errors } = useFormState({ name: names });
  return names.map((name) => <ErrorText key={name} message={(get(errors, name) as FieldError | undefined)?.message} />);
}
