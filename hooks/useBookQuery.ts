import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UnusedSkipTokenInfiniteOptions,
  type UnusedSkipTokenOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import type { Page } from '@/db/rows';
import type { Topic } from '@/db/writer';

/** A key starts with the topics that the answer depends on, which is how a commit finds the queries to refresh. */
export type BookKey = readonly [topics: readonly Topic[], ...rest: unknown[]];

/** The book is on the device: it needs no network, and is fresh until a commit says otherwise. */
const LOCAL = { networkMode: 'always', staleTime: Infinity, retry: false } as const;

/** Refreshes what is on screen and forgets the rest, so that no editor ever opens on an old copy. */
export function refreshBookQueries(queries: QueryClient, tables: ReadonlySet<string>): void {
  const predicate = ({ queryKey: [used] }: { queryKey: readonly unknown[] }): boolean =>
    Array.isArray(used) && used.some((table) => tables.has(table));
  queries.removeQueries({ predicate, type: 'inactive' });
  // Reads take turns, so the newest, which belong to the screen in front, go first.
  for (const { queryKey } of queries.getQueryCache().findAll({ predicate }).reverse()) {
    void queries.invalidateQueries({ queryKey, exact: true });
  }
}

/** The data is null when there is no such record. */
export function bookQuery<Data>(
  queryKey: BookKey,
  read: () => Promise<Data | undefined>
): UnusedSkipTokenOptions<Data | null> {
  return { ...LOCAL, queryKey, queryFn: async () => (await read()) ?? null };
}

export function useBookQuery<Data>(
  queryKey: BookKey,
  read: () => Promise<Data | undefined>,
  options?: Pick<UseQueryOptions<Data | null>, 'enabled' | 'placeholderData' | 'gcTime'>
): UseQueryResult<Data | null> {
  return useQuery({ ...bookQuery(queryKey, read), ...options });
}

/** Reads once for the life of a screen. An editor starts from it, and later commits do not disturb what is typed. */
export function useSnapshot<Data>(key: unknown[], read: () => Promise<Data | undefined>): UseQueryResult<Data | null> {
  return useBookQuery([[], useId(), ...key], read);
}

export type BookPages<Item> = UnusedSkipTokenInfiniteOptions<Item[], Error, Item[], BookKey, Page>;

const flatten = <Item>({ pages }: InfiniteData<Item[]>): Item[] => pages.flat();

/** The first page is short, and later ones are longer to keep ahead of a fast scroll. */
export function bookPages<Item>(
  queryKey: BookKey,
  firstPage: number,
  read: (page: Page) => Promise<Item[]>
): BookPages<Item> {
  return {
    ...LOCAL,
    queryKey,
    queryFn: ({ pageParam }) => read(pageParam),
    initialPageParam: { offset: 0, limit: firstPage },
    getNextPageParam: (items, _, { offset, limit }) =>
      items.length < limit ? undefined : { offset: offset + limit, limit: firstPage * 4 },
    placeholderData: keepPreviousData,
    select: flatten,
  };
}

export function useBookPages<Item>(...request: Parameters<typeof bookPages<Item>>): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery(bookPages(...request));
}
