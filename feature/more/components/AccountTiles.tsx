import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { attempt } from '@/components/overlay/attempt';
import { ask } from '@/components/overlay/overlays';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { addressToConfirm } from '@/schemas/api/accounts';
import { useMembership } from '@/store/membership';
import { GridTile, TileGroup } from './TileGroup';

export function AccountTiles(): ReactNode {
  const t = useWords();
  const { signOut } = useServices().account;
  const account = useMembership((state) => state.account);

  async function confirmSignOut(): Promise<void> {
    const question = { title: t('account.signOutQuestion'), hint: t('account.signOutHint'), yes: t('account.signOut') };
    if (await ask({ icon: 'log-out-outline', no: t('common.cancel'), ...question })) await attempt(signOut);
  }

  return (
    <TileGroup title={t('account.title')}>
      <GridTile
        tint="danger"
        icon="sparkles-outline"
        label={t('pro.subscription')}
        onPress={() => router.navigate('/subscription')}
      />
      {account ? (
        <>
          <GridTile
            tint="danger"
            icon="key-outline"
            label={t('account.methods')}
            value={addressToConfirm(account) ? t('account.confirmTitle') : undefined}
            onPress={() => router.navigate('/account')}
          />
          <GridTile tint="danger" icon="log-out-outline" label={t('account.signOut')} onPress={confirmSignOut} />
          <GridTile
            tint="danger"
            icon="person-remove-outline"
            label={t('deletion.title')}
            onPress={() => router.navigate('/account/delete')}
          />
        </>
      ) : (
        <GridTile
          tint="danger"
          icon="log-in-outline"
          label={t('auth.signIn')}
          onPress={() => router.navigate('/sign-in')}
        />
      )}
    </TileGroup>
  );
}
