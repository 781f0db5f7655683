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

/** Two screenfuls, so that no more is read until the list is scrolled. */
const FIRST_PAGE = 20;
const TOPICS = ['clients', 'visits', 'strandTests', 'allergyTests', 'cautions'] as const;

export function clientPages(
  { clientList }: Services,
  locale: LocaleTag,
  sort: ClientSort,
  search = ''
): BookPages<ListedClient> {
  const { alphabet } = LANGUAGES[locale];
  return bookPages([TOPICS, search, sort, alphabet], FIRST_PAGE, (page) =>
    clientList.page({ search, sort, alphabet, ...page })
  );
}

export interface SearchText {
  /** Follows the typing after a pause. */
  search: string;
  /** Follows it halfway through that pause. */
  upcoming: string;
}

export function useSearchText(): [text: SearchText, onType: (text: string) => void] {
  const [search, setSearch] = useDebounced('');
  const [upcoming, setUpcoming] = useDebounced('', SEARCH_DEBOUNCE_MS / 2);
  const onType = useCallback(
    (text: string) => [setSearch, setUpcoming].forEach((set) => set(text.trim())),
    [setSearch, setUpcoming]
  );
  return [{ search, upcoming }, onType];
}

/** The book is read for the upcoming search, so the rows are ready when the pause ends. */
export function useClientSearch(
  { search, upcoming }: SearchText,
  sort: ClientSort
): UseInfiniteQueryResult<ListedClient[]> {
  const services = useServices();
  const locale = usePreferences((state) => state.locale);
  const query = useInfiniteQuery(clientPages(services, locale, sort, search));
  usePrefetchInfiniteQuery(clientPages(services, locale, sort, upcoming));
  return query;
}
