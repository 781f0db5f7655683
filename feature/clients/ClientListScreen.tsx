import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FloatingBar } from '@/components/layout/FloatingBar';
import { CardColumn, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { offerChoices } from '@/components/overlay/choices';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { Message, MessageCard } from '@/components/states/Message';
import { OnceOpen } from '@/components/states/OnceOpen';
import { CLIENT_SORTS } from '@/constants/book';
import type { ListedClient } from '@/db/clientSearch';
import { useWords } from '@/hooks/useWords';
import { useMembership } from '@/store/membership';
import { usePreferences } from '@/store/preferences';
import { ClientRow } from './components/ClientRow';
import { ListBanners } from './components/ListBanners';
import { useClientSearch, useSearchText, type SearchText } from './useClientSearch';
import { useContacts } from './useContacts';

const Header = memo(function Header({ onSearch }: { onSearch(text: string): void }): ReactNode {
  const t = useWords();
  const sort = usePreferences((state) => state.clientSort);
  const label = t(`clients.sorts.${sort}`);
  const chooseSort = (): void =>
    offerChoices({
      title: t('clients.sortBy'),
      choices: CLIENT_SORTS.map((value) => ({ value, label: t(`clients.sorts.${value}`) })),
      selected: sort,
      onChoose: (clientSort) => usePreferences.setState({ clientSort }),
    });
  return (
    <>
      <TitleBar title={t('clients.title')}>
        <Button
          kind="neutral"
          compact
          icon="swap-vertical"
          label={label}
          aria-label={`${t('clients.sortBy')}: ${label}`}
          onPress={chooseSort}
        />
      </TitleBar>
      <View className="px-4 pb-3">
        <SearchField placeholder={t('clients.searchFor')} onChange={onSearch} />
      </View>
    </>
  );
});

const AddButtons = memo(function AddButtons({ afloat }: { afloat?: boolean }): ReactNode {
  const t = useWords();
  const { addFromContacts } = useContacts();
  const buttons = [
    <Button
      key="new"
      afloat={afloat}
      icon="add"
      label={t('clients.add')}
      onPress={() => router.navigate('/clients/new')}
    />,
    <Button
      key="contacts"
      afloat={afloat}
      kind={afloat ? 'raised' : 'tinted'}
      icon="book-outline"
      label={t('clients.fromContacts')}
      onPress={addFromContacts}
    />,
  ];
  return afloat ? <FloatingBar aboveTabs>{[...buttons].reverse()}</FloatingBar> : buttons;
});

function Results({ search, upcoming }: SearchText): ReactNode {
  const t = useWords();
  const sort = usePreferences((state) => state.clientSort);
  const query = useClientSearch({ search, upcoming }, sort);
  const isSignedIn = useMembership((state) => !!state.account);
  const list = useRef<FlashListRef<ListedClient>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search, sort]);

  if (search === '' && !query.isPlaceholderData && query.data?.length === 0) {
    return (
      <CardColumn>
        <View>
          <ListBanners />
          <MessageCard icon="people-outline" title={t('clients.empty')} hint={t('clients.emptyHint')}>
            <AddButtons />
            <Button
              kind="plain"
              compact
              icon="download-outline"
              label={t('import.link')}
              onPress={() => router.navigate('/import')}
            />
            {!isSignedIn && (
              <Button kind="plain" compact label={t('auth.haveAccount')} onPress={() => router.navigate('/sign-in')} />
            )}
          </MessageCard>
        </View>
      </CardColumn>
    );
  }
  const noMatch = search !== '' && (
    <Message icon="search-outline" title={t('clients.noMatch')} hint={t('clients.noMatchHint')} />
  );
  return (
    <>
      <PagedList ref={list} query={query} Row={ClientRow} header={<ListBanners />} empty={noMatch} />
      {!query.isPending && <AddButtons afloat />}
    </>
  );
}

export function ClientListScreen(): ReactNode {
  const [text, onType] = useSearchText();
  return (
    <Screen header={<Header onSearch={onType} />}>
      <OnceOpen>
        <Results {...text} />
      </OnceOpen>
    </Screen>
  );
}
