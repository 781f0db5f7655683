import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppShell } from '@/feature/shell/AppShell';
import { launcher } from '@/feature/shell/launch';
import { AdaptersContext, type Adapters } from '@/hooks/useAdapters';
import { routes } from './routes';

/** Mounts the app on the adapters that an entry point hands in. `companion` is drawn over the screens. */
export function start(adapters: Adapters, companion?: ReactNode): void {
  void preventAutoHideAsync();
  const launch = launcher(adapters);
  registerRootComponent(function Tintkeep(): ReactNode {
    return (
      <AdaptersContext value={adapters}>
        <AppShell launch={launch}>
          <ExpoRoot context={routes} />
          {companion}
        </AppShell>
      </AdaptersContext>
    );
  });
}
