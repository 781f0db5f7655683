import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/helpers/format';
import { usePreferences } from '@/store/preferences';
import { useToday } from '@/store/today';

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const locale = usePreferences((state) => state.locale);
  const oxidantScale = usePreferences((state) => state.oxidantScale);
  const today = useToday();
  const format = useMemo(() => createFormat(t, { locale, oxidantScale, today }), [t, locale, oxidantScale, today]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('There is no FormatProvider above.');
  return format;
}
