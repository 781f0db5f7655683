import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useRef, useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { COLUMN } from './layout/Column';
import { useBottomClearance } from './layout/FloatingBar';
import { Loaded, type Loadable } from './states/Loaded';

interface Props<Item> {
  query: Loadable<Item[]> & Partial<Pick<UseInfiniteQueryResult, 'hasNextPage' | 'fetchNextPage'>>;
  Row: ComponentType<{ item: Item }>;
  empty: ReactNode;
  header?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

const idOf = (item: { id: string }): string => item.id;

/** By default the list would hold the old first row in place, and a record added above it would be out of sight. */
const FOLLOW_THE_TOP = { disabled: true };

/** By default the first screenful is drawn and measured two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

const GAP = 8;

/** At the top it is just enough for a row to stick out, which a screen reader needs in order to scroll on. */
const DRAW_DISTANCE = { atTheTop: GAP, scrolled: 150 };

const Cell = ({ style, ...props }: ViewProps): ReactNode => <View {...props} style={[style, { paddingBottom: GAP }]} />;

/** A list of cards that reads more as it is scrolled, and ends clear of the floating buttons. */
export function PagedList<Item extends { id: string }>({ query, Row, empty, header, ref }: Props<Item>): ReactNode {
  const paddingBottom = useBottomClearance();
  // Behind the lock a list may have no height, and is then always at its end.
  const height = useRef(1);
  // Until it is scrolled, a list draws only the rows in sight, and a search or a save has only those to redraw.
  const [isScrolled, setIsScrolled] = useState(false);
  const renderItem = useCallback(({ item }: { item: Item }) => <Row item={item} />, [Row]);

  return (
    <Loaded query={query}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <FlashList
            ref={ref}
            data={items}
            ListHeaderComponent={header}
            CellRendererComponent={Cell}
            keyExtractor={idOf}
            renderItem={renderItem}
            onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
            onEndReached={() =>
              height.current > 0 && query.hasNextPage && query.fetchNextPage?.({ cancelRefetch: false })
            }
            overrideProps={FIRST_DRAW}
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
            drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTheTop}
            onEndReachedThreshold={0.5}
            maintainVisibleContentPosition={FOLLOW_THE_TOP}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ ...COLUMN, paddingHorizontal: 16, paddingTop: 12, paddingBottom }}
          />
        )
      }
    </Loaded>
  );
}
