import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULTS = {
  denyContacts: false,
  failWrites: false,
  failNextStart: false,
  crashDateFields: false,
  daysAhead: 0,
};

export type Switches = typeof DEFAULTS;

/** What the dev panel has set. It outlives a reload. */
export const useSwitches = create<Switches>()(
  persist(() => DEFAULTS, { name: 'dev.switches', storage: createJSONStorage(() => AsyncStorage), skipHydration: true })
);
