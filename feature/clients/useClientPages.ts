import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ClientSort } from '@/constants/book';
import type { ListedClient } from '@/db/clientSearch';
import { bookPages, type BookPages } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { LANGUAGES, type LocaleTag } from '@/locales';
import type { Services } from '@/services';
import { usePreferences } from '@/store/preferences';

const ROWS_ON_A_SCREEN = 16;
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

export function useClientPages(search: string, sort: ClientSort): UseInfiniteQueryResult<ListedClient[]> {
  const locale = usePreferences((state) => state.locale);
  return useInfiniteQuery(clientPages(useServices(), locale, sort, search));
}
