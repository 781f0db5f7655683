import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '@/helpers/format';
import { FormatContext } from '@/hooks/useFormat';
import { WordsContext } from '@/hooks/useWords';
import { usePreferences } from '@/store/preferences';
import { useToday } from '@/store/today';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const locale = usePreferences((state) => state.locale);
  const oxidantScale = usePreferences((state) => state.oxidantScale);
  const today = useToday();
  const format = useMemo(() => createFormat(t, { locale, oxidantScale, today }), [t, locale, oxidantScale, today]);
  return (
    <WordsContext value={t}>
      <FormatContext value={format}>{children}</FormatContext>
    </WordsContext>
  );
}
