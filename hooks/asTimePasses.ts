import { AppState } from 'react-native';

export function onForeground(listener: () => unknown): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Calls back every so many minutes, and whenever the app comes back to the foreground. */
export function asTimePasses(check: () => unknown, minutes = 1): () => void {
  const timer = setInterval(check, minutes * 60_000);
  const stopListening = onForeground(check);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
