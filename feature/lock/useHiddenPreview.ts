import { useEffect } from 'react';
import { useAdapters } from '@/hooks/useAdapters';

/** The system can take its picture for the recent apps before React has drawn a cover. */
export function useHiddenPreview(isHidden = false): void {
  const { lock } = useAdapters();
  useEffect(() => {
    if (!isHidden) return;
    void lock.hidePreview();
    // When Android mounts the app again, the old window is already gone.
    return () => void lock.showPreview().catch(() => undefined);
  }, [lock, isHidden]);
}
