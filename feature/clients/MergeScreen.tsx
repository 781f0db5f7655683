import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { attempt } from '@/components/overlay/attempt';
import { ask, toast } from '@/components/overlay/overlays';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { Message } from '@/components/states/Message';
import { Text } from '@/components/Text';
import type { ListedClient } from '@/db/clientSearch';
import { FoundClient } from '@/feature/card/FoundClient';
import { goBack } from '@/hooks/goBack';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Client } from '@/schemas/records';
import { ClientRow } from './components/ClientRow';
import { useClientSearch, useSearchText } from './useClientSearch';

const LABELS = {
  name: 'form.name',
  phone: 'clientForm.phone',
  email: 'form.email',
  birthDate: 'clientForm.birthDate',
} as const;

function OtherCard({ item }: { item: ListedClient & { choose(): unknown } }): ReactNode {
  return <ClientRow item={item} onPress={item.choose} />;
}

function OtherCards({ id, name }: Client): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { merge } = useServices().merge;
  const [text, onType] = useSearchText();
  const query = useClientSearch(text, 'name');

  async function mergeWith(other: ListedClient): Promise<void> {
    const title = t('merge.question', { name, other: other.name });
    const hint = `${t('merge.questionHint')} ${t('deletion.forGood')}`;
    if (!(await ask({ icon: 'git-merge-outline', title, hint, yes: t('merge.yes'), no: t('common.cancel') }))) return;
    const outcome = await merge(
      id,
      other.id,
      (detail, value) => `${t(LABELS[detail])}: ${detail === 'birthDate' ? format.birthDate(value) : value}`
    );
    toast(t(outcome === 'merged' ? 'merge.done' : 'merge.tooLong'));
    if (outcome === 'merged') goBack();
  }

  const others = query.data?.flatMap((other) =>
    other.id === id ? [] : { ...other, choose: () => attempt(() => mergeWith(other)) }
  );
  const header = (
    <>
      <BackBar title={t('merge.title')} />
      <View className="gap-2 px-4 pb-3">
        <Text variant="small" tone="muted">
          {t('merge.hint', { name })}
        </Text>
        <SearchField onChange={onType} />
      </View>
    </>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={{ ...query, data: others }}
        Row={OtherCard}
        empty={<Message icon="search-outline" title={t('clients.noMatch')} />}
      />
    </Screen>
  );
}

export function MergeScreen(): ReactNode {
  return <FoundClient>{({ client }) => <OtherCards {...client} />}</FoundClient>;
}
