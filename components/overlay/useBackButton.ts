import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's back button closes the overlay, and leaves the screen under it alone. */
export function useBackButton(close: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [close]);
}
