import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ClientSort, ThemePreference } from '@/constants/book';
import { ALLERGY_TEST } from '@/constants/trade';
import type { Preferences } from '@/services/profile.service';
import { speak } from './i18n';

interface PreferencesState extends Preferences {
  theme: ThemePreference;
  clientSort: ClientSort;
  dismissedReminder?: string;
  usesLock?: boolean;
}

/**
 * The theme, the sort order and the lock belong to this device. The rest mirrors the profile in the book, and is changed there.
 * The language is also kept here, for the screen that says when the book will not open.
 */
export const usePreferences = create<PreferencesState>()(
  persist(
    (): PreferencesState => ({
      theme: 'system',
      clientSort: 'name',
      locale: 'en-US',
      defaultUnit: 'g',
      oxidantScale: 'pct',
      currency: 'USD',
      allergyTestMonths: ALLERGY_TEST.usualMonths,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ theme, clientSort, locale, dismissedReminder, usesLock }) => ({
        theme,
        clientSort,
        locale,
        dismissedReminder,
        usesLock,
      }),
      skipHydration: true,
    }
  )
);

export async function loadPreferences(deviceDefaults: Preferences): Promise<void> {
  usePreferences.persist.setOptions({ merge: (kept, state) => ({ ...state, ...deviceDefaults, ...(kept as object) }) });
  await usePreferences.persist.rehydrate();
  speak(usePreferences.getState().locale);
}

export function mirrorProfile({ locale, defaultUnit, oxidantScale, currency, allergyTestMonths }: Preferences): void {
  speak(locale);
  usePreferences.setState({ locale, defaultUnit, oxidantScale, currency, allergyTestMonths });
}
