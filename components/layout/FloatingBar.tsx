import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './Column';

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

/** The room to leave under scrolling content, so that its end clears the floating buttons and the home bar. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + 80 * Math.max(1, useWindowDimensions().fontScale);
}

/** Holds the pill buttons that float over a list. Above the tab bar, that already keeps them off the home bar. */
export function FloatingBar({ aboveTabs, children }: PropsWithChildren<{ aboveTabs?: boolean }>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      className="absolute flex-row flex-wrap justify-end gap-2 p-4"
      style={[styles.passThrough, { bottom: aboveTabs ? 0 : bottom }]}>
      {children}
    </Column>
  );
}
