import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { attempt } from '@/components/overlay/attempt';
import { askToDelete, toast } from '@/components/overlay/overlays';
import { MessageCard } from '@/components/states/Message';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

export function LastImportCard(): ReactNode {
  const t = useWords();
  const { imports } = useServices();
  const { data: last } = useBookQuery([['clients'], 'lastImport'], imports.last);
  if (!last) return null;

  async function undo(id: string): Promise<void> {
    if (await askToDelete(t('import.undoQuestion'), t('import.undoHint')))
      toast(t('import.undone', { count: await imports.undo(id) }));
  }

  return (
    <MessageCard icon="checkmark-done-outline" title={t('import.done', { count: last.count })} hint={last.fileName}>
      <Button label={t('faults.toClients')} onPress={() => router.dismissTo('/')} />
      <Button kind="neutral" label={t('import.undo')} onPress={() => attempt(() => undo(last.id))} />
    </MessageCard>
  );
}
