import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

function TabScene({ children }: PropsWithChildren): ReactNode {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

/**
 * A layout for tabs. In a browser they stay behind each other, where they would show through and take the focus.
 * They keep their size, so that a list keeps its place.
 */
export function onlyWhenFocused({ children }: PropsWithChildren): ReactElement {
  return <TabScene>{children}</TabScene>;
}
