import { useInfiniteQuery, usePrefetchInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ClientSort } from '@/constants/book';
import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import type { ListedClient } from '@/db/clientSearch';
import { bookPages, type BookPages } from '@/hooks/useBookQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useServices } from '@/hooks/useServices';
import { LANGUAGES, type LocaleTag } from '@/locales';
import type { Services } from '@/services';
import { usePreferences } from '@/store/preferences';

const ROWS_ON_A_SCREEN = 10;
const TOPICS = ['clients', 'visits', 'strandTests', 'allergyTests', 'cautions'] as const;

export function clientPages(
  { clientList }: Services,
  locale: LocaleTag,
  sort: ClientSort,
  search = ''
): BookPages<ListedClient> {
  const { alphabet } = LANGUAGES[locale];
  return bookPages([TOPICS, search, sort, alphabet], ROWS_ON_A_SCREEN, (page) =>
    clientList.page({ search, sort, alphabet, ...page })
  );
}

export interface ClientSearch {
  search: string;
  query: UseInfiniteQueryResult<ListedClient[]>;
  onType(text: string): void;
}

/** The list follows the typing after a pause. The book is read halfway through it, so the rows are ready at its end. */
export function useClientSearch(sort: ClientSort): ClientSearch {
  const services = useServices();
  const locale = usePreferences((state) => state.locale);
  const [search, setSearch] = useDebounced('');
  const [upcoming, setUpcoming] = useDebounced('', SEARCH_DEBOUNCE_MS / 2);
  const query = useInfiniteQuery(clientPages(services, locale, sort, search));
  usePrefetchInfiniteQuery(clientPages(services, locale, sort, upcoming));
  const onType = useCallback(
    (text: string) => [setSearch, setUpcoming].forEach((set) => set(text.trim())),
    [setSearch, setUpcoming]
  );
  return { search, query, onType };
}
