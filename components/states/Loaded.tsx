import type { ReactNode } from 'react';
import { useWords } from '@/hooks/useWords';
import { Button } from '../Button';
import { Message } from './Message';
import { Skeleton } from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's data, or a skeleton while it loads, or a retry card when it fails. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const t = useWords();
  if (query.isError) {
    return (
      <Message icon="alert-circle-outline" tint="danger" title={t('faults.read.title')} hint={t('faults.read.hint')}>
        <Button label={t('common.retry')} icon="refresh" onPress={() => query.refetch()} />
      </Message>
    );
  }
  return query.data === undefined ? <Skeleton /> : children(query.data);
}
