import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { attempt } from '@/components/overlay/attempt';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { useOverview } from '../useOverview';

/** Hands a text to another app, under the client's name and its date. */
export function ShareButton({ date, write }: { date: string; write(): string }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { outbox } = useAdapters();
  const { name } = useOverview().client;
  const share = (): Promise<unknown> => outbox.shareText(`${name} · ${format.day(date)}\n\n${write()}`);
  return (
    <Button
      kind="plain"
      compact
      icon="share-outline"
      label={t('common.share')}
      onPress={() => attempt(share, t('errors.unknown'))}
    />
  );
}
