import type { ReactNode } from 'react';
import { PasswordField } from '@/components/form/PasswordField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { toast } from '@/components/overlay/overlays';
import { MessageCard } from '@/components/states/Message';
import { goBack } from '@/hooks/goBack';
import { useServices } from '@/hooks/useServices';
import { useWhileInFront } from '@/hooks/useWhileInFront';
import { useWords } from '@/hooks/useWords';
import { passwordChangeForm } from '@/schemas/forms/accountForms';
import { SignedInFrame } from './components/AccountFrame';
import { RequestForm } from './components/RequestForm';

function PasswordForm({ hasPassword }: { hasPassword: boolean }): ReactNode {
  const t = useWords();
  const { account } = useServices();
  const whileInFront = useWhileInFront();
  const form = useSchemaForm(() => [passwordChangeForm(hasPassword), { password: '', newPassword: '' }]);

  async function change({ password, newPassword }: { password: string; newPassword: string }): Promise<void> {
    await account.change((api) => api.changePassword({ currentPassword: password || undefined, newPassword }));
    toast(t('account.passwordSaved'));
    whileInFront(goBack);
  }

  return (
    <MessageCard icon="key-outline" title={t('account.choosePassword')} hint={t('account.passwordHint')}>
      <RequestForm form={form} label={t('account.setPassword')} send={change}>
        {(submit) => (
          <>
            {hasPassword && (
              <PasswordField control={form.control} name="password" label={t('account.currentPassword')} />
            )}
            <PasswordField
              isNew
              control={form.control}
              name="newPassword"
              label={t('account.newPassword')}
              onSubmitEditing={submit}
            />
          </>
        )}
      </RequestForm>
    </MessageCard>
  );
}

export function ChangePasswordScreen(): ReactNode {
  const t = useWords();
  return (
    <SignedInFrame title={t('auth.password')}>
      {({ hasPassword }) => <PasswordForm hasPassword={hasPassword} />}
    </SignedInFrame>
  );
}
