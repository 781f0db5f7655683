import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GOOGLE_SIGN_IN_BUTTON_WIDTH, GoogleSignInButton } from 'react-native-nitro-google-signin';
import { useScheme } from '@/hooks/usePalette';

/** Google's branding rules ask for its own button. Android draws it at a fixed width, whatever the room. */
export function GoogleButton({ onPress }: { onPress(): void }): ReactNode {
  const [room, setRoom] = useState(Infinity);
  return (
    <View style={{ alignItems: 'center' }} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <GoogleSignInButton
        signInBehavior="none"
        size={room < GOOGLE_SIGN_IN_BUTTON_WIDTH.wide ? 'standard' : 'wide'}
        colorScheme={useScheme()}
        disabled={false}
        onPress={onPress}
      />
    </View>
  );
}
