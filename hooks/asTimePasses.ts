import { AppState } from 'react-native';

const CHECK_EVERY_MS = 60_000;

/** Calls back once a minute, and whenever the app comes back to the foreground. */
export function asTimePasses(check: () => unknown): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
