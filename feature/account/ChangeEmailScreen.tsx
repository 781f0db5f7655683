import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { OWN_EMAIL_INPUT } from '@/components/form/inputKinds';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { MessageCard } from '@/components/states/Message';
import { useServices } from '@/hooks/useServices';
import { useWhileInFront } from '@/hooks/useWhileInFront';
import { useWords } from '@/hooks/useWords';
import type { EmailAndPassword } from '@/schemas/api/accounts';
import { addressAndPasswordForm } from '@/schemas/forms/accountForms';
import { SignedInFrame } from './components/AccountFrame';
import { RequestForm } from './components/RequestForm';

export function ChangeEmailScreen(): ReactNode {
  const t = useWords();
  const { account } = useServices();
  const whileInFront = useWhileInFront();
  const form = useSchemaForm(() => [addressAndPasswordForm, { email: '', password: '' }]);

  async function change(typed: EmailAndPassword): Promise<void> {
    await account.change((api) => api.changeEmail(typed));
    whileInFront(() => router.replace('/account/confirm'));
  }

  return (
    <SignedInFrame title={t('account.changeEmail')}>
      {({ hasPassword }) =>
        hasPassword ? (
          <MessageCard icon="mail-outline" title={t('account.whichEmail')} hint={t('account.changeEmailHint')}>
            <RequestForm form={form} label={t('auth.sendCode')} send={change}>
              {(submit) => (
                <>
                  <TextField {...OWN_EMAIL_INPUT} control={form.control} name="email" label={t('account.newEmail')} />
                  <PasswordField
                    control={form.control}
                    name="password"
                    label={t('account.currentPassword')}
                    onSubmitEditing={submit}
                  />
                </>
              )}
            </RequestForm>
          </MessageCard>
        ) : (
          <MessageCard icon="key-outline" title={t('errors.password_required')}>
            <Button label={t('account.setPassword')} onPress={() => router.navigate('/account/password')} />
          </MessageCard>
        )
      }
    </SignedInFrame>
  );
}
