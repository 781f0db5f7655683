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
import { ServicesContext, useServices } from '@/hooks/useServices';
import type { Services } from '@/services';
import { usePreferences } from '@/store/preferences';
import { AppCrashScreen, BookFaultScreen } from './FaultScreens';
import { LanguageProvider } from './LanguageProvider';
import type { Launch } from './launch';
import { useFollowBook } from './useFollowBook';

// By default an answer waits for a timer before it is drawn, which costs a frame.
notifyManager.setScheduler(queueMicrotask);

function FollowBook(): ReactNode {
  useFollowBook(useServices());
  return null;
}

function Frame({ services, children }: PropsWithChildren<{ services: Services | null }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <LockGate>
        <ErrorBoundary FallbackComponent={AppCrashScreen} onReset={() => useOverlays.setState({}, true)}>
          <Portal.Host>
            <OverlayHost>{children}</OverlayHost>
          </Portal.Host>
        </ErrorBoundary>
      </LockGate>
      {services && <FollowBook />}
    </ServicesContext>
  );
}

/** Opens the book behind the splash screen, then gives its children all that screens rely on. */
export function AppShell({ launch, children }: PropsWithChildren<{ launch: Launch }>): ReactNode {
  const [queries] = useState(() => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } }));
  const [outcome, setOutcome] = useState<{ services?: Services; error?: Error }>();
  const [canDraw, setCanDraw] = useState(false);

  const open = useCallback(() => {
    launch.services().then(
      async (services) => {
        // The list is then drawn once, with its rows.
        const { locale, clientSort } = usePreferences.getState();
        await queries.prefetchInfiniteQuery(clientPages(services, locale, clientSort));
        setOutcome({ services });
      },
      (error: Error) => setOutcome({ error })
    );
  }, [launch, queries]);
  useEffect(open, [open]);
  useEffect(() => void launch.look.then(() => setCanDraw(true)), [launch]);
  useEffect(() => () => queries.clear(), [queries]);
  useEffect(() => {
    if (canDraw && outcome) hideSplashScreen();
  }, [canDraw, outcome]);

  function retry(): void {
    setOutcome(undefined);
    open();
  }

  if (!canDraw) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Theme>
            <LanguageProvider>
              {outcome?.error ? (
                <BookFaultScreen error={outcome.error} retry={retry} />
              ) : (
                <QueryClientProvider client={queries}>
                  <Frame services={outcome?.services ?? null}>{children}</Frame>
                </QueryClientProvider>
              )}
            </LanguageProvider>
          </Theme>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
