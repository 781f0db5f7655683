import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { daysAfter } from '@/helpers/calendarDay';
import type { StandInPurchase } from './backend/standInStore';

const DEFAULTS = {
  denyContacts: false,
  denyCamera: false,
  failWrites: false,
  failNextStart: false,
  newerBook: false,
  crashDateFields: false,
  offline: false,
  daysAhead: 0,
  /** Points an exported preview at a dev server. */
  serverUrl: '',
  /** What the stand-in store has sold. */
  purchase: null as StandInPurchase | null,
  /** The notifications that a phone would have waiting. */
  scheduled: [] as string[],
};

export type Switches = typeof DEFAULTS;

/** What the dev panel has set. It outlives a reload. */
export const useSwitches = create<Switches>()(
  persist(() => DEFAULTS, { name: 'dev.switches', storage: createJSONStorage(() => AsyncStorage), skipHydration: true })
);

export const now = (): Date => daysAfter(new Date(), useSwitches.getState().daysAhead);
