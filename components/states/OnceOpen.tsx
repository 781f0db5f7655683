import { use, type PropsWithChildren, type ReactNode } from 'react';
import { ServicesContext } from '@/hooks/useServices';

/** Holds back what needs the book. The frame around it is drawn while the book opens, behind the splash screen. */
export function OnceOpen({ children }: PropsWithChildren): ReactNode {
  return use(ServicesContext) && children;
}
