import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';
import { FONTS, PALETTES, type Scheme } from '@/constants/palette';
import { useAdapters } from '@/hooks/useAdapters';
import { SchemeContext } from '@/hooks/usePalette';
import { usePreferences } from '@/store/preferences';
import type { IconName } from './Icon';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Ionicons name={name as IconName} color={color} size={size} aria-hidden />
  ),
};

/** Sets every color that the Paper parts in use read. Importing Paper's own dark theme would bundle all of Paper. */
function paperTheme(scheme: Scheme): MD3Theme {
  const { card, ...palette } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    roundness: 12,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.accent,
      secondaryContainer: palette['accent-tint'],
      onSecondaryContainer: palette.accent,
      background: card,
      surface: card,
      surfaceVariant: palette.tile,
      onSurface: palette.ink,
      onSurfaceVariant: palette.muted,
      inverseSurface: palette.ink,
      inverseOnSurface: card,
      inversePrimary: palette['accent-tint'],
      outline: palette.outline,
      error: palette.danger,
      elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}

/** Gives one light or dark scheme to Tailwind, Paper and the status bar. */
export function Theme({ children }: PropsWithChildren): ReactNode {
  const { applyTheme } = useAdapters();
  const preference = usePreferences((state) => state.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? system : preference;
  const theme = useMemo(() => paperTheme(scheme), [scheme]);
  useLayoutEffect(() => applyTheme(preference, scheme), [applyTheme, preference, scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </SchemeContext>
  );
}
