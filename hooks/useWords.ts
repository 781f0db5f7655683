import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

export const WordsContext = createContext<TFunction | null>(null);

/** i18next's `t`. It comes down from one `useTranslation`, since that hook is too slow to mount in every row. */
export function useWords(): TFunction {
  const t = use(WordsContext);
  if (!t) throw new Error('There is no LanguageProvider above.');
  return t;
}
