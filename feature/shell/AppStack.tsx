import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from './FaultScreens';

/** Every screen draws its own header. */
const OPTIONS = { headerShown: false };

function guarded({ children }: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <CrashScreen error={error as Error} retry={resetErrorBoundary} />
      )}>
      {children}
    </ErrorBoundary>
  );
}

export function AppStack(): ReactNode {
  return <Stack screenOptions={OPTIONS} screenLayout={guarded} />;
}
