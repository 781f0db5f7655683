import { goBack } from '@/hooks/goBack';

let guards = 0;
let isReturning = false;

// Added before the router's own listener, which would drop the form without asking it.
window.addEventListener('popstate', (event) => {
  if (guards === 0) return;
  event.stopImmediatePropagation();
  isReturning = !isReturning;
  if (isReturning) history.forward();
  else goBack();
});

window.addEventListener('beforeunload', (event) => {
  if (guards > 0) event.preventDefault();
});

/** Turns the browser's Back into the app's own, and makes a reload ask. */
export function guardExits(): () => void {
  guards += 1;
  isReturning = false;
  return () => {
    guards -= 1;
  };
}
