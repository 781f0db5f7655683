import { useMemo } from 'react';
import { decimalMarkOf } from '@/helpers/decimalMark';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import type { EditorContext } from '@/schemas/forms/mixtureForm';
import { usePreferences } from '@/store/preferences';

export function useEditorContext(): EditorContext {
  const { book } = useServices();
  const { defaultUnit, oxidantScale, currency, locale } = usePreferences();
  return {
    today: book.today(),
    newId: book.newId,
    print: useFormat(),
    defaultUnit,
    oxidantScale,
    currency,
    decimalMark: useMemo(() => decimalMarkOf(locale), [locale]),
  };
}
