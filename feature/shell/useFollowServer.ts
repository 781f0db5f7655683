import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';

/** Keeps the book in sync while the app is open. */
export function useFollowServer(): void {
  const { sync } = useServices();
  const { onReconnect } = useAdapters();
  useEffect(() => {
    const loop = sync.follow();
    const appState = AppState.addEventListener('change', (state) => {
      loop.setInForeground(state !== 'background');
      if (state === 'active' && sync.activity().hold) void sync.now();
    });
    const stopListening = onReconnect(sync.now);
    return () => {
      loop.stop();
      appState.remove();
      stopListening();
    };
  }, [sync, onReconnect]);
}
