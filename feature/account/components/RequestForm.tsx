import type { ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useRequest } from '@/hooks/useRequest';
import { BackendError, type BackendErrorCode } from '@/services/ports/backendApi';

/** The field that each refusal is about. */
const FIELD_OF: Partial<Record<BackendErrorCode, string>> = {
  invalid_email: 'email',
  email_taken: 'email',
  wrong_password: 'password',
  wrong_code: 'code',
  promo_invalid: 'code',
  promo_used: 'code',
  promo_expired: 'code',
};

interface Props<Typed extends FieldValues, Read> extends Pick<ButtonProps, 'label' | 'kind'> {
  form: UseFormReturn<Typed, unknown, Read>;
  send(values: Read): Promise<unknown>;
  /** The fields. The last one can submit from the keyboard. */
  children(submit: () => void): ReactNode;
}

/** Fields over a button that sends them to the server. A refusal shows beside its field, or else above the button. */
export function RequestForm<Typed extends FieldValues, Read>({
  form,
  send,
  children,
  ...button
}: Props<Typed, Read>): ReactNode {
  const request = useRequest();

  async function sendOrMark(values: Read): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      if (!(error instanceof BackendError)) throw error;
      const field = FIELD_OF[error.code];
      if (!field || !(field in form.getValues())) throw error;
      form.setError(field as FieldPath<Typed>, { message: error.code }, { shouldFocus: true });
    }
  }

  const submit = (): void => request.run(() => form.handleSubmit(sendOrMark)());
  return (
    <>
      {children(submit)}
      {request.failure && <Notice text={request.failure} />}
      <Button {...button} busy={request.isRunning()} onPress={submit} />
    </>
  );
}
