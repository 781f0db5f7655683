import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../layout/Column';

/** Enough for the rest of the field and two lines of its error. */
const ROOM_ABOVE_KEYBOARD = 88;

/** A column of cards that keeps the field being typed in above the keyboard. */
export function FormBody({
  children,
  ref,
  hasPreview,
}: PropsWithChildren<{ ref?: Ref<KeyboardAwareScrollViewRef>; hasPreview?: boolean }>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={hasPreview ? height / 4 : ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled">
      <Column className="gap-3 px-4 pt-3" style={{ paddingBottom: bottom + 24 }}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}
