import { createContext, use } from 'react';
import type { ClientOverview } from '@/services/client.service';

export const OverviewContext = createContext<ClientOverview | null>(null);

/** The client whose card is open. */
export function useOverview(): ClientOverview {
  const overview = use(OverviewContext);
  if (!overview) throw new Error('This is not inside a client card.');
  return overview;
}
