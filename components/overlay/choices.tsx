import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { fold } from '@/helpers/fold';
import { useWords } from '@/hooks/useWords';
import { Icon } from '../Icon';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { showSheet } from './overlays';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  hint?: string;
}

interface ChoiceRequest<Value extends string> {
  title: string;
  choices: readonly Choice<Value>[];
  selected?: string;
  onChoose(value: Value): unknown;
}

const SEARCH_ABOVE = 20;
/** As many rows as a small phone shows. In a longer list the chosen one comes first, to be in view. */
const ROWS_IN_VIEW = 6;

function ChoiceRow({ choice, selected, onPress }: { choice: Choice; selected: boolean; onPress(): void }): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={`mx-2 min-h-14 flex-row items-center gap-3 rounded-2xl px-3 py-2 ${selected ? 'bg-accent-tint' : ''}`}>
      <View className="flex-1">
        <Text variant={selected ? 'strong' : 'body'}>{choice.label}</Text>
        {!!choice.hint && (
          <Text variant="small" tone="muted">
            {choice.hint}
          </Text>
        )}
      </View>
      {selected && <Icon name="checkmark" tone="accent" size={22} />}
    </Touchable>
  );
}

function SearchableList<Item extends Choice>(props: {
  items: readonly Item[];
  row(item: Item): ReactElement;
}): ReactNode {
  const t = useWords();
  const [search, setSearch] = useState('');
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField onChange={(text) => setSearch(fold(text).trim())} />
      </View>
      <BottomSheetFlatList
        data={props.items.filter(({ label, hint = '' }) => fold(`${label} ${hint}`).includes(search))}
        keyExtractor={(item: Item) => item.value}
        renderItem={({ item }: { item: Item }) => props.row(item)}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text tone="muted" className="p-6 text-center">
            {t('common.nothingFound')}
          </Text>
        }
        // The last rows can be scrolled up from behind the keyboard.
        ListFooterComponent={<View className="h-80" />}
      />
    </>
  );
}

/** Offers one of several values in a bottom sheet. A long list gets a search field. */
export function offerChoices<Value extends string>({ title, choices, selected, onChoose }: ChoiceRequest<Value>): void {
  const tall = choices.length > SEARCH_ABOVE;
  showSheet({
    title,
    tall,
    render(close) {
      const row = (choice: Choice<Value>): ReactElement => (
        <ChoiceRow
          key={choice.value}
          choice={choice}
          selected={choice.value === selected}
          onPress={() => {
            close();
            onChoose(choice.value);
          }}
        />
      );
      if (choices.length <= ROWS_IN_VIEW) return choices.map(row);
      const chosenFirst = [...choices].sort((a, b) => Number(b.value === selected) - Number(a.value === selected));
      return tall ? <SearchableList items={chosenFirst} row={row} /> : chosenFirst.map(row);
    },
  });
}
