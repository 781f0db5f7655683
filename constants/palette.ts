const light = {
  card: '#FFFFFF',
  divider: '#E2E8F0',
  tile: '#F1F5F9',
  outline: '#8794A7',
  ink: '#0F172A',
  muted: '#526075',
  primary: '#4DB6AC',
  'on-primary': '#0F172A',
  accent: '#00796B',
  'accent-tint': '#E0F2F1',
  danger: '#BE123C',
  'danger-tint': '#FFE4EC',
  blue: '#1D4ED8',
  'blue-tint': '#DFE9FF',
  violet: '#6D28D9',
  'violet-tint': '#EDE9FE',
  amber: '#92400E',
  'amber-tint': '#FEF3C7',
  'backdrop-from': '#FBE3EC',
  'backdrop-to': '#D5EEEC',
  // Middle gray in both themes, so that a hair color looks the same in each.
  'photo-ground': '#777777',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  card: '#1B1B1B',
  divider: '#2E2E2E',
  tile: '#292929',
  outline: '#667080',
  ink: '#F8FAFC',
  muted: '#A8B3C4',
  primary: light.primary,
  'on-primary': light['on-primary'],
  accent: light.primary,
  'accent-tint': '#173230',
  danger: '#FF5C93',
  'danger-tint': '#3B1D28',
  blue: '#93B4FF',
  'blue-tint': '#1B2742',
  violet: '#C4B5FD',
  'violet-tint': '#2A2342',
  amber: '#FCD34D',
  'amber-tint': '#382C12',
  'backdrop-from': '#2B1722',
  'backdrop-to': '#10262B',
  'photo-ground': light['photo-ground'],
};

/** The one palette. Tailwind, Paper and the navigation theme all read it. */
export const PALETTES: Record<Scheme, Palette> = { light, dark };

/** Slices of a pie, the largest first. The legend names each, so none relies on its color. */
export const CHART_COLORS = ['#00897B', '#FF5C93', '#F59E0B', '#6C8CFF', '#A78BFA', '#84CC16', '#C2703D', '#94A3B8'];

const LEVEL_COLORS = [
  '#14100F',
  '#241915',
  '#38251C',
  '#4F3423',
  '#6B472C',
  '#8A6239',
  '#A9824F',
  '#C5A26B',
  '#DDC391',
  '#F0E0B8',
];

/** The color of hair at a level from 1 to 10, and the color of text that can be read on it. */
export function levelColors(level: number): { ground: string | undefined; text: string } {
  return { ground: LEVEL_COLORS[level - 1], text: level <= 6 ? light.card : light.ink };
}

export const FONTS = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' } as const;
