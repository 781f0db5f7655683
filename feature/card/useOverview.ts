import { useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createContext, use } from 'react';
import { pause } from '@/helpers/pause';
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

function overviewQuery({ clients }: Services, clientId: string): UseQueryOptions<ClientOverview | null> {
  return bookQuery([TOPICS, clientId], () => clients.overview(clientId));
}

/** A screen that is opened from the card shares the card's answer. */
export function useOverviewQuery(clientId: string): UseQueryResult<ClientOverview | null> {
  return useQuery(overviewQuery(useServices(), clientId));
}

const LONGEST_WAIT_MS = 200;

/** Reads a card just before opening it. That is quicker than drawing a placeholder first, unless the book is busy. */
export function useOpenCard(): (clientId: string) => Promise<void> {
  const [services, queries] = [useServices(), useQueryClient()];
  return async (clientId) => {
    await Promise.race([queries.prefetchQuery(overviewQuery(services, clientId)), pause(LONGEST_WAIT_MS)]);
    router.navigate(`/clients/${clientId}`);
  };
}

export const OverviewContext = createContext<ClientOverview | null>(null);

/** The client whose card is open. */
export function useOverview(): ClientOverview {
  const overview = use(OverviewContext);
  if (!overview) throw new Error('This is not inside a client card.');
  return overview;
}
