import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useRef, type ComponentType, type ReactNode, type Ref } from 'react';
import { Column } from './layout/Column';
import { useBottomClearance } from './layout/FloatingBar';
import { Loaded, type Loadable } from './states/Loaded';

interface Props<Item> {
  query: Loadable<Item[]> & Partial<Pick<UseInfiniteQueryResult, 'hasNextPage' | 'fetchNextPage'>>;
  Row: ComponentType<{ item: Item }>;
  empty: ReactNode;
  header?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

const idOf = (item: { id: string }): string => item.id;

/** By default the list would hold the old first row in place, and a record added above it would be out of sight. */
const FOLLOW_THE_TOP = { disabled: true };

/** By default the first screenful is drawn and measured two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

/** A list of cards that reads more as it is scrolled, and ends clear of the floating buttons. */
export function PagedList<Item extends { id: string }>({ query, Row, empty, header, ref }: Props<Item>): ReactNode {
  const paddingBottom = useBottomClearance();
  // Behind the lock a list has no height, and so is always at its end.
  const height = useRef(1);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <Column className="px-4 pb-2">
        <Row item={item} />
      </Column>
    ),
    [Row]
  );

  return (
    <Loaded query={query}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <FlashList
            ref={ref}
            data={items}
            ListHeaderComponent={header ? <Column className="px-4">{header}</Column> : undefined}
            keyExtractor={idOf}
            renderItem={renderItem}
            onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
            onEndReached={() =>
              height.current > 0 && query.hasNextPage && query.fetchNextPage?.({ cancelRefetch: false })
            }
            overrideProps={FIRST_DRAW}
            drawDistance={150}
            onEndReachedThreshold={0.5}
            maintainVisibleContentPosition={FOLLOW_THE_TOP}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingTop: 12, paddingBottom }}
          />
        )
      }
    </Loaded>
  );
}
