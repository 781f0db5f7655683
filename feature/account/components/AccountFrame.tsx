import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { FormBody } from '@/components/form/FormBody';
import { Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { MessageCard } from '@/components/states/Message';
import { useAdapters } from '@/hooks/useAdapters';
import { useWords } from '@/hooks/useWords';
import type { Account } from '@/schemas/api/accounts';
import { useMembership } from '@/store/membership';

/** A screen that needs the server. A build without one says so in its place. */
export function AccountFrame({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const t = useWords();
  const { backend } = useAdapters();
  return (
    <Screen header={<BackBar title={title} />}>
      <FormBody>
        {backend ? (
          children
        ) : (
          <MessageCard
            icon="cloud-offline-outline"
            tint="amber"
            title={t('account.unavailable')}
            hint={t('account.unavailableHint')}
          />
        )}
      </FormBody>
    </Screen>
  );
}

/** A screen about the signed-in account. */
export function SignedInFrame({
  title,
  children,
}: {
  title: string;
  children(account: Account): ReactNode;
}): ReactNode {
  const t = useWords();
  const account = useMembership((state) => state.account);
  return (
    <AccountFrame title={title}>
      {account ? (
        children(account)
      ) : (
        <MessageCard icon="person-circle-outline" title={t('account.signedOut')}>
          <Button label={t('auth.signIn')} onPress={() => router.navigate('/sign-in')} />
        </MessageCard>
      )}
    </AccountFrame>
  );
}
