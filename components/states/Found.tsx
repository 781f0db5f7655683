import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWords } from '@/hooks/useWords';
import { Button } from '../Button';
import { Screen } from '../layout/Screen';
import { BackBar } from '../layout/TitleBar';
import { Loaded, type Loadable } from './Loaded';
import { Message } from './Message';

export function MissingScreen({ title }: { title?: string }): ReactNode {
  const t = useWords();
  return (
    <Screen header={<BackBar />}>
      <Message icon="help-circle-outline" title={title ?? t('faults.missing.page')} hint={t('faults.missing.hint')}>
        <Button label={t('faults.toClients')} onPress={() => router.dismissTo('/')} />
      </Message>
    </Screen>
  );
}

interface Props<Data> {
  query: Loadable<Data | null>;
  missingTitle?: string;
  children(data: Data): ReactNode;
}

/** Gives a whole screen to a record that is loading, cannot be read or does not exist. */
export function Found<Data>({ query, missingTitle, children }: Props<Data>): ReactNode {
  if (query.data === null) return <MissingScreen title={missingTitle} />;
  if (query.data !== undefined && !query.isError) return children(query.data);
  return (
    <Screen header={<BackBar />}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
