import type { ReactNode } from 'react';
import { attempt } from '@/components/overlay/attempt';
import { toast } from '@/components/overlay/overlays';
import { GridTile } from '@/feature/more/components/TileGroup';
import { useAdapters } from '@/hooks/useAdapters';
import { useWords } from '@/hooks/useWords';
import { usePreferences } from '@/store/preferences';

/** Only the phone's owner can turn the lock on or off. */
export function LockTile(): ReactNode {
  const t = useWords();
  const { lock } = useAdapters();
  const usesLock = usePreferences((state) => state.usesLock);

  async function toggle(): Promise<void> {
    const isSetUp = await lock.isSetUp();
    if (!isSetUp && !usesLock) return toast(t('lock.needsPasscode'));
    if (!isSetUp || (await lock.ask(t('lock.title'), t('common.cancel'))))
      usePreferences.setState({ usesLock: !usesLock });
  }

  return (
    <GridTile
      tint="violet"
      icon={usesLock ? 'lock-closed-outline' : 'lock-open-outline'}
      label={t('lock.title')}
      value={t(usesLock ? 'lock.on' : 'lock.off')}
      onPress={() => attempt(toggle, t('errors.unknown'))}
    />
  );
}
