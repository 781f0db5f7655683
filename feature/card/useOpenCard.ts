import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { pause } from '@/helpers/pause';
import { useServices } from '@/hooks/useServices';
import { overviewQuery } from './useOverview';

const LONGEST_WAIT_MS = 200;

/** Reads a card just before opening it. That is quicker than drawing a placeholder first, unless the book is busy. */
export function useOpenCard(): (clientId: string) => Promise<void> {
  const [services, queries] = [useServices(), useQueryClient()];
  return async (clientId) => {
    await Promise.race([queries.prefetchQuery(overviewQuery(services, clientId)), pause(LONGEST_WAIT_MS)]);
    router.navigate(`/clients/${clientId}`);
  };
}
