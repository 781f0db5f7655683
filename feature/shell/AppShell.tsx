import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { Theme } from '@/components/Theme';
import { useAdapters } from '@/hooks/useAdapters';
import { FormatProvider } from '@/hooks/useFormat';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services';
import { BookFaultScreen } from './FaultScreens';
import { launch } from './launch';

/** Opens the book behind the splash screen, then gives its children all that screens rely on. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters();
  const [queries] = useState(() => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } }));
  const [outcome, setOutcome] = useState<{ services: Services } | { error: Error }>();

  const open = useCallback(() => {
    launch(adapters, queries).then(
      (services) => setOutcome({ services }),
      (error: Error) => setOutcome({ error })
    );
  }, [adapters, queries]);
  useEffect(open, [open]);
  useEffect(() => {
    if (outcome) hideSplashScreen();
  }, [outcome]);

  function retry(): void {
    setOutcome(undefined);
    open();
  }

  if (!outcome) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Theme>
            {'error' in outcome ? (
              <BookFaultScreen error={outcome.error} retry={retry} />
            ) : (
              <QueryClientProvider client={queries}>
                <ServicesContext value={outcome.services}>
                  <FormatProvider>
                    <OverlayHost>{children}</OverlayHost>
                  </FormatProvider>
                </ServicesContext>
              </QueryClientProvider>
            )}
          </Theme>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
