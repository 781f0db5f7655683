import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** For what starts out of sight: it is drawn just after the top of its screen, and does not hold that up. */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
