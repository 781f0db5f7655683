import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../layout/Column';

/** Enough for the rest of the field and two lines of its error. */
const ROOM_ABOVE_KEYBOARD = 88;

/** A column of cards that keeps the field being typed in above the keyboard. */
export function FormBody({ children, ref }: PropsWithChildren<{ ref?: Ref<KeyboardAwareScrollViewRef> }>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView ref={ref} bottomOffset={ROOM_ABOVE_KEYBOARD} keyboardShouldPersistTaps="handled">
      <Column className="gap-3 px-4 pt-3" style={{ paddingBottom: bottom + 24 }}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}
