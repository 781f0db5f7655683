import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSyncStatus } from '../useSyncStatus';

/** Where sync stands, in a few words. Someone who has never had it sees nothing. */
export function SyncBadge(): ReactNode {
  const status = useSyncStatus();
  if (!status || (!status.syncedAt && ['signedOut', 'unconfirmed', 'needsPro'].includes(status.state))) return null;
  return (
    <Touchable onPress={() => router.navigate('/sync')} className="min-h-11 shrink flex-row items-center gap-1.5">
      <Icon name={status.icon} tone={status.tint} size={18} />
      <Text variant="tiny" tone="muted" className="shrink">
        {status.title}
      </Text>
    </Touchable>
  );
}
