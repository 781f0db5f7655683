import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { Column } from './Column';
import { useBottomClearance } from './FloatingBar';

/** A plain header over the backdrop, clear of the status bar and of a notch at the side. */
export function Screen({ header, children }: PropsWithChildren<{ header?: ReactNode }>): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View className="flex-1 bg-card">
      <Backdrop />
      <View className={header ? 'bg-card' : ''} style={{ paddingTop: top, ...sides }}>
        <Column>{header}</Column>
      </View>
      <View className="flex-1" style={sides}>
        {children}
      </View>
    </View>
  );
}

/** A column of cards that scrolls. */
export function CardColumn({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: useBottomClearance() }}>
      <Column className="gap-3 px-4 pt-3">{children}</Column>
    </ScrollView>
  );
}
