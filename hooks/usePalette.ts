import { createContext, use } from 'react';
import { PALETTES, type Palette, type Scheme } from '@/constants/palette';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

/** For props that take a color and no class name. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
