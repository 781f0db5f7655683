import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { OnceOpen } from '@/components/states/OnceOpen';
import { AppShell } from '@/feature/shell/AppShell';
import { launchOn } from '@/feature/shell/launch';
import { AdaptersContext, type Adapters } from '@/hooks/useAdapters';
import { routes } from './routes';

/** Mounts the app on the adapters that an entry point hands in. `companion` is drawn over the screens. */
export function start(adapters: Adapters, companion?: ReactNode): void {
  void preventAutoHideAsync();
  const launch = launchOn(adapters);
  registerRootComponent(function Tintkeep(): ReactNode {
    return (
      <AdaptersContext value={adapters}>
        <AppShell launch={launch}>
          <ExpoRoot context={routes} />
          <OnceOpen>{companion}</OnceOpen>
        </AppShell>
      </AdaptersContext>
    );
  });
}
