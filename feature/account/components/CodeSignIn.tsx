import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { MAILED_CODE_INPUT, OWN_EMAIL_INPUT } from '@/components/form/inputKinds';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { IconLine } from '@/components/IconLine';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { resetPasswordRequest } from '@/schemas/api/accounts';
import { addressForm } from '@/schemas/forms/accountForms';
import { useMayTakeBook } from '../useMayTakeBook';
import type { WayProps } from './PasswordSignIn';
import { RequestForm } from './RequestForm';
import { ResendButton } from './ResendButton';

function CodeForm({ way, email, onEntered }: WayProps): ReactNode {
  const t = useWords();
  const { account } = useServices();
  const mayTakeBook = useMayTakeBook();
  const isReset = way === 'reset';
  const form = useSchemaForm(() => [
    isReset ? resetPasswordRequest : resetPasswordRequest.extend({ password: z.string() }),
    { email, code: '', password: '' },
  ]);
  return (
    <RequestForm
      form={form}
      label={t(isReset ? 'account.setPassword' : 'auth.signIn')}
      send={(typed) =>
        account
          .enter((api) => (isReset ? api.resetPassword(typed) : api.signInWithCode({ email, code: typed.code })), {
            email,
            mayTakeBook,
          })
          .then((isIn) => isIn && onEntered())
      }>
      {(submit) => (
        <>
          <TextField
            {...MAILED_CODE_INPUT}
            control={form.control}
            name="code"
            label={t('auth.codeField')}
            onSubmitEditing={submit}
          />
          {isReset && (
            <PasswordField
              isNew
              control={form.control}
              name="password"
              label={t('account.newPassword')}
              onSubmitEditing={submit}
            />
          )}
        </>
      )}
    </RequestForm>
  );
}

/** Signs in, or resets the password, by a mailed code: first the address, then the code. */
export function CodeSignIn(props: WayProps): ReactNode {
  const t = useWords();
  const { membership } = useServices();
  const [sentTo, setSentTo] = useState<string>();
  const form = useSchemaForm(() => [addressForm, { email: props.email }]);

  async function send({ email }: { email: string }): Promise<void> {
    await membership.call((api) => api.sendCode({ email, purpose: props.way === 'reset' ? 'reset' : 'signIn' }));
    setSentTo(email);
  }

  return (
    <>
      {sentTo ? (
        <>
          <IconLine icon="mail-outline" text={t('auth.codeMaybeSent', { email: sentTo })} />
          <CodeForm {...props} email={sentTo} />
          <ResendButton send={() => send({ email: sentTo })} />
        </>
      ) : (
        <RequestForm form={form} label={t('auth.sendCode')} send={send}>
          {(submit) => (
            <TextField
              {...OWN_EMAIL_INPUT}
              control={form.control}
              name="email"
              label={t('form.email')}
              onSubmitEditing={submit}
            />
          )}
        </RequestForm>
      )}
      <Button
        kind="plain"
        compact
        label={t('auth.usePassword')}
        onPress={() => props.onSwitch('signIn', form.getValues('email'))}
      />
    </>
  );
}
