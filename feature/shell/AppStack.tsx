import { DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { OnceOpen } from '@/components/states/OnceOpen';
import { PALETTES, type Scheme } from '@/constants/palette';
import { useScheme } from '@/hooks/usePalette';
import { CrashScreen } from './FaultScreens';
import { useFollowMembership } from './useFollowMembership';
import { useFollowServer } from './useFollowServer';

/** Every screen draws its own header. */
const OPTIONS = { headerShown: false };

function themeOf(scheme: Scheme): Theme {
  const { accent, card, ink, divider, danger } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: accent, background: card, card, text: ink, border: divider, notification: danger },
  };
}

const THEMES = { light: themeOf('light'), dark: themeOf('dark') };

function guarded({ route, children }: PropsWithChildren<{ route: { name: string } }>): ReactElement {
  const screen = <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
  return route.name === '(tabs)' ? screen : <OnceOpen>{screen}</OnceOpen>;
}

function Followers(): ReactNode {
  useFollowMembership();
  useFollowServer();
  return null;
}

export function AppStack(): ReactNode {
  return (
    <ThemeProvider value={THEMES[useScheme()]}>
      <Stack screenOptions={OPTIONS} screenLayout={guarded} />
      <OnceOpen>
        <Followers />
      </OnceOpen>
    </ThemeProvider>
  );
}
