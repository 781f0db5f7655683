import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { OWN_EMAIL_INPUT } from '@/components/form/inputKinds';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { signUpRequest } from '@/schemas/api/accounts';
import { addressAndPasswordForm } from '@/schemas/forms/accountForms';
import { useMayTakeBook } from '../useMayTakeBook';
import { RequestForm } from './RequestForm';

export type Way = 'signIn' | 'signUp' | 'code' | 'reset';

export interface WayProps {
  way: Way;
  /** What was typed before the user chose this way in. */
  email: string;
  onSwitch(way: Way, email: string): void;
  onEntered(): void;
}

export function PasswordSignIn({ way, email, onSwitch, onEntered }: WayProps): ReactNode {
  const t = useWords();
  const { account } = useServices();
  const mayTakeBook = useMayTakeBook();
  const isNew = way === 'signUp';
  const form = useSchemaForm(() => [isNew ? signUpRequest : addressAndPasswordForm, { email, password: '' }]);
  const switchTo = (next: Way) => () => onSwitch(next, form.getValues('email'));

  return (
    <>
      <RequestForm
        form={form}
        label={t(isNew ? 'auth.signUp' : 'auth.signIn')}
        send={(typed) =>
          account
            .enter((api) => (isNew ? api.signUp(typed) : api.signIn(typed)), { email: typed.email, mayTakeBook })
            .then((isIn) => isIn && onEntered())
        }>
        {(submit) => (
          <>
            <TextField {...OWN_EMAIL_INPUT} control={form.control} name="email" label={t('form.email')} />
            <PasswordField
              isNew={isNew}
              control={form.control}
              name="password"
              label={t('auth.password')}
              onSubmitEditing={submit}
            />
          </>
        )}
      </RequestForm>
      {isNew ? (
        <Button kind="plain" compact label={t('auth.haveAccount')} onPress={switchTo('signIn')} />
      ) : (
        <>
          <Button kind="tinted" label={t('auth.signUp')} onPress={switchTo('signUp')} />
          <View className="-mx-2 -mb-2 flex-row flex-wrap justify-around">
            <Button kind="plain" compact label={t('auth.useCode')} onPress={switchTo('code')} />
            <Button kind="plain" compact label={t('auth.forgot')} onPress={switchTo('reset')} />
          </View>
        </>
      )}
    </>
  );
}
