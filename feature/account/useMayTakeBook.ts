import { askToDelete, askWhich } from '@/components/overlay/overlays';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

/** Asks what becomes of a book that belongs to another account, and says whether signing in may go on. */
export function useMayTakeBook(): () => Promise<boolean> {
  const t = useWords();
  const { exports, wipe } = useServices();
  return async () => {
    const answer = await askWhich({
      icon: 'people-outline',
      tint: 'amber',
      title: t('sync.otherAccount.title'),
      hint: t('sync.otherAccount.hint'),
      yes: t('sync.otherAccount.bring'),
      other: t('sync.otherAccount.startEmpty'),
      no: t('common.cancel'),
    });
    if (answer !== 'other') return answer === 'yes';

    await exports.shareEverything();
    // A share sheet does not tell whether it was cancelled.
    const isSaved = await askToDelete(
      t('sync.otherAccount.saved'),
      t('sync.otherAccount.savedHint'),
      t('deletion.wipe')
    );
    if (isSaved) await wipe();
    return isSaved;
  };
}
