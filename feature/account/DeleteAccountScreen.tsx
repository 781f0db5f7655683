import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { attempt } from '@/components/overlay/attempt';
import { askToDelete } from '@/components/overlay/overlays';
import { MessageCard } from '@/components/states/Message';
import { ManageButton } from '@/feature/pro/components/ManageButton';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { useMembership } from '@/store/membership';
import { AccountFrame, SignedInFrame } from './components/AccountFrame';

function KeepOrWipe(): ReactNode {
  const t = useWords();
  const { wipe, membership } = useServices();

  function leave(): Promise<void> {
    return membership.update({ owesWipeChoice: undefined }).finally(() => router.dismissTo('/'));
  }

  async function confirmWipe(): Promise<void> {
    if (!(await askToDelete(t('deletion.wipeQuestion'), t('deletion.wipeHint')))) return;
    await wipe();
    await leave();
  }

  return (
    <MessageCard icon="checkmark" title={t('deletion.done')} hint={t('deletion.keepOrWipe')}>
      <Button label={t('deletion.keep')} onPress={() => attempt(leave)} />
      <Button kind="tinted" label={t('faults.export')} onPress={() => router.navigate('/export')} />
      <Button kind="danger" label={t('deletion.wipe')} onPress={() => attempt(confirmWipe)} />
    </MessageCard>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const t = useWords();
  const { account } = useServices();
  const request = useRequest();
  const isBilled = useMembership(({ entitlements }) => entitlements.some(({ autoRenew }) => autoRenew));
  const isDeleted = useMembership((state) => state.owesWipeChoice);
  const title = t('deletion.title');

  async function confirmDeletion(): Promise<void> {
    if (!(await askToDelete(t('deletion.question'), t('deletion.forGood')))) return;
    request.run(account.deleteAccount);
  }

  if (isDeleted) {
    return (
      <AccountFrame title={title}>
        <KeepOrWipe />
      </AccountFrame>
    );
  }
  const explanation = (
    <MessageCard icon="person-remove-outline" tint="danger" title={t('deletion.whatGoes')} hint={t('deletion.hint')}>
      {isBilled && (
        <>
          <Notice tint="amber" text={t('deletion.stillBilled')} />
          <ManageButton />
        </>
      )}
      {request.failure && <Notice text={request.failure} />}
      <Button kind="danger" label={title} busy={request.isRunning()} onPress={confirmDeletion} />
    </MessageCard>
  );
  return <SignedInFrame title={title}>{() => explanation}</SignedInFrame>;
}
