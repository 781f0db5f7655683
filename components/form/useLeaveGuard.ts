import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useAdapters } from '@/hooks/useAdapters';
import { askToDiscard } from '../overlay/overlays';

/** Asks before a changed form is left, by any way out. The function that it gives lifts the guard after a save. */
export function useLeaveGuard(isChanged: boolean, onDiscard: () => unknown): () => void {
  const navigation = useNavigation();
  const isLifted = useRef(false);
  const { guardExits } = useAdapters();
  useEffect(() => (isChanged ? guardExits?.() : undefined), [guardExits, isChanged]);

  usePreventRemove(isChanged, async ({ data }) => {
    const mayLeave = isLifted.current || (await askToDiscard());
    if (!mayLeave) return;
    if (!isLifted.current) onDiscard();
    navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
