import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { MAILED_CODE_INPUT } from '@/components/form/inputKinds';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { toast } from '@/components/overlay/overlays';
import { MessageCard } from '@/components/states/Message';
import { goBack } from '@/hooks/goBack';
import { useServices } from '@/hooks/useServices';
import { useWhileInFront } from '@/hooks/useWhileInFront';
import { useWords } from '@/hooks/useWords';
import { addressToConfirm, confirmRequest } from '@/schemas/api/accounts';
import { SignedInFrame } from './components/AccountFrame';
import { RequestForm } from './components/RequestForm';
import { ResendButton } from './components/ResendButton';

export function ConfirmEmailScreen(): ReactNode {
  const t = useWords();
  const { account, membership } = useServices();
  const whileInFront = useWhileInFront();
  const form = useSchemaForm(() => [confirmRequest, { code: '' }]);

  async function confirm({ code }: { code: string }): Promise<void> {
    await account.change((api) => api.confirmEmail(code));
    toast(t('account.confirmed'));
    whileInFront(goBack);
  }

  return (
    <SignedInFrame title={t('account.confirmTitle')}>
      {(current) => {
        const email = addressToConfirm(current);
        if (!email) return <MessageCard icon="checkmark" title={t('errors.nothing_to_confirm')} />;
        return (
          <MessageCard
            icon="mail-unread-outline"
            title={t('account.checkMail')}
            hint={t('account.codeSent', { email })}>
            <RequestForm form={form} label={t('account.confirm')} send={confirm}>
              {(submit) => (
                <TextField
                  {...MAILED_CODE_INPUT}
                  control={form.control}
                  name="code"
                  label={t('auth.codeField')}
                  onSubmitEditing={submit}
                />
              )}
            </RequestForm>
            <ResendButton send={() => membership.call((api) => api.resendConfirmation())} />
            <Button
              kind="plain"
              compact
              label={t('account.wrongAddress')}
              onPress={() => router.replace('/account/email')}
            />
          </MessageCard>
        );
      }}
    </SignedInFrame>
  );
}
