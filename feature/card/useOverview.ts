import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { bookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import type { Services } from '@/services';
import type { ClientOverview } from '@/services/client.service';

const TOPICS = [
  'clients',
  'visits',
  'planSteps',
  'careAdvice',
  'allergyTests',
  'cautions',
  'photos',
  'photoFiles',
] as const;

export function overviewQuery({ clients }: Services, clientId: string): UseQueryOptions<ClientOverview | null> {
  return bookQuery([TOPICS, clientId], () => clients.overview(clientId));
}

/** A screen that is opened from the card shares the card's answer. */
export function useOverviewQuery(clientId: string): UseQueryResult<ClientOverview | null> {
  return useQuery(overviewQuery(useServices(), clientId));
}

export const OverviewContext = createContext<ClientOverview | null>(null);

/** The client whose card is open. */
export function useOverview(): ClientOverview {
  const overview = use(OverviewContext);
  if (!overview) throw new Error('This is not inside a client card.');
  return overview;
}
