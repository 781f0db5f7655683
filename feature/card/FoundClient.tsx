import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Found } from '@/components/states/Found';
import { useWords } from '@/hooks/useWords';
import type { ClientOverview } from '@/services/client.service';
import { useOverviewQuery } from './useOverview';

/** The card of the client whom the route names. */
export function FoundClient({ children }: { children(overview: ClientOverview): ReactNode }): ReactNode {
  const t = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Found query={useOverviewQuery(id)} missingTitle={t('faults.missing.client')}>
      {children}
    </Found>
  );
}
