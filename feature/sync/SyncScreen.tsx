import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { attempt } from '@/components/overlay/attempt';
import { ProgressBar } from '@/components/ProgressBar';
import { RequestButton } from '@/components/RequestButton';
import { MessageCard } from '@/components/states/Message';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { AccountFrame } from '@/feature/account/components/AccountFrame';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { useMembership } from '@/store/membership';
import { VersionsLink } from './components/VersionsLink';
import { useRecovered } from './useRecovered';
import { useSyncProgress, useSyncStatus, type SyncStatus } from './useSyncStatus';

const WAYS_ON = {
  signedOut: { key: 'auth.signIn', route: '/sign-in?reason=sync' },
  unconfirmed: { key: 'account.enterCode', route: '/account/confirm' },
  needsPro: { key: 'sync.seePro', route: '/subscription' },
  proEnded: { key: 'sync.seePro', route: '/subscription' },
} as const;

function StatusCard({ state, icon, tint, title, waiting, photos, syncedAt }: SyncStatus): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { sync } = useServices();
  const progress = useSyncProgress();
  const way = state in WAYS_ON ? WAYS_ON[state as keyof typeof WAYS_ON] : undefined;
  const facts = [
    waiting > 0 && (syncedAt || !way) && t('sync.waiting', { count: waiting }),
    photos.toSend > 0 && (syncedAt || !way) && t('sync.photosToSend', { count: photos.toSend }),
    photos.toFetch > 0 && t('sync.photosToFetch', { count: photos.toFetch }),
    photos.overQuota > 0 && t('sync.photosOnlyHere', { count: photos.overQuota }),
    state !== 'synced' && syncedAt && t('sync.last', { when: format.moment(syncedAt) }),
  ].filter(Boolean);

  return (
    <MessageCard icon={icon} tint={tint} title={title} hint={t(`sync.hints.${state}`)}>
      {progress && <ProgressBar {...progress} />}
      {!progress && facts.length > 0 && (
        <Text variant="label" className="mb-2 text-center">
          {facts.join('\n')}
        </Text>
      )}
      {way && <Button label={t(way.key)} onPress={() => router.navigate(way.route)} />}
      {state !== 'signedOut' && state !== 'off' && (
        <RequestButton kind={way ? 'tinted' : 'primary'} icon="sync-outline" label={t('sync.now')} send={sync.now} />
      )}
    </MessageCard>
  );
}

export function SyncScreen(): ReactNode {
  const t = useWords();
  const { sync } = useServices();
  const status = useSyncStatus();
  const recovered = useRecovered().data?.length;
  const isEnabled = useMembership((state) => state.syncEnabled ?? true);
  return (
    <AccountFrame title={t('sync.title')}>
      {status && <StatusCard {...status} />}
      {status && !(status.state in WAYS_ON) && (
        <Card className="px-4 py-2.5">
          <SwitchRow
            label={t('sync.toggle')}
            isOn={isEnabled}
            onChange={(isOn) => attempt(() => sync.setEnabled(isOn))}
          />
        </Card>
      )}
      <VersionsLink />
      <LinkRow
        icon="person-add-outline"
        tint={recovered ? 'amber' : 'ink'}
        title={t('recovered.title')}
        count={recovered}
        onPress={() => router.navigate('/sync/recovered')}
      />
      <LinkRow
        icon="file-tray-outline"
        tint={status?.setAside ? 'danger' : 'ink'}
        title={t('setAside.title')}
        count={status?.setAside}
        onPress={() => router.navigate('/sync/set-aside')}
      />
    </AccountFrame>
  );
}
