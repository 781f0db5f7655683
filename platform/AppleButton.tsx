import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { useScheme } from '@/hooks/usePalette';

/** App Review asks for Apple's own button. */
export function AppleButton({ onPress }: { onPress(): void }): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[useScheme() === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={24}
      style={{ height: 48 }}
      onPress={onPress}
    />
  );
}
