import { createContext, use, type ComponentType, type ReactNode } from 'react';
import type { ThemePreference } from '@/constants/book';
import type { Scheme } from '@/constants/palette';
import type { Provider } from '@/schemas/api/accounts';
import type { Device } from '@/services/ports/device';

export interface DayPickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`. A date may be empty. */
  value: string;
  onChange(value: string): void;
  /** The field's face, which opens the picker when pressed. */
  children: ReactNode;
}

/** What an entry point hands to the app. Nothing else chooses an implementation. */
export interface Adapters extends Device {
  DayPicker: ComponentType<DayPickerProps>;
  /** A provider's own sign-in button, in place of the app's. */
  providerButtons?: Partial<Record<Provider, ComponentType<{ onPress(): void }>>>;
  applyTheme(preference: ThemePreference, resolved: Scheme): void;
  /** For a host with ways out of a screen that the router does not see. Gives the function that ends the guard. */
  guardExits?(): () => void;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('The app was not mounted by start().');
  return adapters;
}
