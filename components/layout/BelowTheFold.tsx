import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** For the lower sections of a screen: they are drawn just after its top, and do not hold that up. */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
