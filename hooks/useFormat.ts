import { createContext, use } from 'react';
import type { Format } from '@/helpers/format';

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('There is no LanguageProvider above.');
  return format;
}
