import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ClientSort } from '@/constants/book';
import type { ListedClient } from '@/db/clientSearch';
import { useBookPages } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { LANGUAGES } from '@/locales';
import { usePreferences } from '@/store/preferences';

const ROWS_ON_A_SCREEN = 16;
const TOPICS = ['clients', 'visits', 'strandTests', 'allergyTests', 'cautions'] as const;

export function useClientPages(search: string, sort: ClientSort): UseInfiniteQueryResult<ListedClient[]> {
  const { clientList } = useServices();
  const alphabet = usePreferences((state) => LANGUAGES[state.locale].alphabet);
  return useBookPages([TOPICS, search, sort, alphabet], ROWS_ON_A_SCREEN, (page) =>
    clientList.page({ search, sort, alphabet, ...page })
  );
}
