import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable } from 'react-native';

interface Props extends Omit<ComponentProps<typeof Pressable>, 'onPress'> {
  onPress(): unknown;
}

/** Whatever can be pressed: it dims under the finger and answers with a light tap. */
export function Touchable({ onPress, className = '', role = 'button', ...props }: Props): ReactNode {
  function press(): void {
    // A device without a haptic engine rejects, and the press works all the same.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    onPress();
  }
  return <Pressable role={role} onPress={press} className={`active:opacity-60 ${className}`} {...props} />;
}
