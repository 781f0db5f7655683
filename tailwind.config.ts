import path from 'node:path';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONTS, PALETTES, type Palette } from './constants/palette';

const variablesOf = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color]));

export default {
  content: [
    path.join(__dirname, '{app,components,feature}/**/*.{ts,tsx}'),
    path.join(__dirname, 'dev/{panel,browser}/*.tsx'),
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a family of its own, so `font-bold` picks a family and never a synthetic weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset paints placeholders in this gray.
      gray: { 400: 'var(--muted)' },
      scrim: 'rgba(0, 0, 0, 0.6)',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
    fontFamily: FONTS,
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ':root': variablesOf(PALETTES.light), '.dark:root': variablesOf(PALETTES.dark) })
    ),
  ],
  safelist: ['dark'],
} satisfies Config;
