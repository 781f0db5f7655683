import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { useOverlays } from '@/components/overlay/overlays';
import { Theme } from '@/components/Theme';
import { clientPages } from '@/feature/clients/useClientSearch';
import { LockGate } from '@/feature/lock/LockGate';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services';
import { usePreferences } from '@/store/preferences';
import { AppCrashScreen, BookFaultScreen } from './FaultScreens';
import { LanguageProvider } from './LanguageProvider';
import { useFollowBook } from './useFollowBook';

// By default an answer waits for a timer before it is drawn, which costs a frame.
notifyManager.setScheduler(queueMicrotask);

function OpenBook({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  useFollowBook(services);
  return (
    <ServicesContext value={services}>
      <LockGate>
        <ErrorBoundary FallbackComponent={AppCrashScreen} onReset={() => useOverlays.setState({}, true)}>
          <Portal.Host>
            <OverlayHost>{children}</OverlayHost>
          </Portal.Host>
        </ErrorBoundary>
      </LockGate>
    </ServicesContext>
  );
}

/** Opens the book behind the splash screen, then gives its children all that screens rely on. */
export function AppShell({ launch, children }: PropsWithChildren<{ launch(): Promise<Services> }>): ReactNode {
  const [queries] = useState(() => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } }));
  const [outcome, setOutcome] = useState<{ services: Services } | { error: Error }>();

  const open = useCallback(() => {
    launch().then(
      async (services) => {
        // The first screen is then drawn once, with its rows.
        const { locale, clientSort } = usePreferences.getState();
        await queries.prefetchInfiniteQuery(clientPages(services, locale, clientSort));
        setOutcome({ services });
      },
      (error: Error) => setOutcome({ error })
    );
  }, [launch, queries]);
  useEffect(open, [open]);
  useEffect(() => () => queries.clear(), [queries]);
  useEffect(() => {
    if (outcome) hideSplashScreen();
  }, [outcome]);

  function retry(): void {
    setOutcome(undefined);
    open();
  }

  // What needs neither the book nor the language is set up while those are on their way.
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Theme>
            {outcome && (
              <LanguageProvider>
                {'error' in outcome ? (
                  <BookFaultScreen error={outcome.error} retry={retry} />
                ) : (
                  <QueryClientProvider client={queries}>
                    <OpenBook services={outcome.services}>{children}</OpenBook>
                  </QueryClientProvider>
                )}
              </LanguageProvider>
            )}
          </Theme>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
