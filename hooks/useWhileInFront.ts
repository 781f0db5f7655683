import { useNavigation } from 'expo-router';

/** Guards a move that follows a slow request: by then the user may have gone on to another screen. */
export function useWhileInFront(): (move: () => void) => void {
  const navigation = useNavigation();
  return (move) => {
    if (navigation.isFocused()) move();
  };
}
