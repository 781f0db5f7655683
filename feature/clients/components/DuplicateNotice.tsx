import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Notice } from '@/components/Notice';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { LANGUAGES } from '@/locales';
import type { ClientFormValues } from '@/schemas/forms/clientForm';
import { usePreferences } from '@/store/preferences';

/** Points out a client who may be the same person. It blocks nothing, since relatives share phones and names. */
export function DuplicateNotice({ clientId }: { clientId: string }): ReactNode {
  const t = useWords();
  const { clientList } = useServices();
  const alphabet = usePreferences((state) => LANGUAGES[state.locale].alphabet);
  const { control } = useFormContext<ClientFormValues>();
  const [name, phone] = useWatch({ control, name: ['name', 'phone'] });
  const [typed, setTyped] = useDebounced({ name, phone });
  useEffect(() => void setTyped({ name, phone }), [setTyped, name, phone]);

  const { data: other } = useBookQuery(
    [['clients'], 'duplicate', clientId, typed],
    () => clientList.likelyDuplicate({ id: clientId, ...typed }, alphabet),
    { placeholderData: keepPreviousData }
  );
  if (!other) return null;
  const client = [other.name, other.phone].filter(Boolean).join(', ');
  return <Notice tint="amber" icon="people-outline" text={t('clientForm.duplicate', { client })} />;
}
