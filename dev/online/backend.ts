import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'axios';
import { httpBackend } from '@/platform/httpBackend';
import { BackendError, type ConnectBackend } from '@/services/ports/backendApi';
import { DEV_ROUTES, type DevMail } from '../backend/devRoutes';
import { memoryBackend } from '../backend/memoryBackend';
import { now, useSwitches } from '../switches';

/** A backend, with the levers that the dev panel pulls. */
export interface DevBackend {
  connect: ConnectBackend;
  mailbox(): DevMail[] | Promise<DevMail[]>;
  createPromoCode(days: number): Promise<string>;
  followClock?(): Promise<unknown>;
}

const STATE_KEY = 'dev.backend';
const isOnline = (): boolean => !useSwitches.getState().offline;

function devServer(baseURL: string): DevBackend {
  const http = create({ baseURL });
  return {
    connect: (credentials) =>
      httpBackend(baseURL)(() => {
        if (!isOnline()) throw new BackendError('unreachable');
        return credentials();
      }),
    mailbox: async () => (await http.get<DevMail[]>(DEV_ROUTES.mail)).data,
    createPromoCode: async (days) => (await http.post<{ code: string }>(DEV_ROUTES.promo, { days })).data.code,
    followClock: () => http.put(DEV_ROUTES.clock, { offsetMs: now().getTime() - Date.now() }),
  };
}

/** A few would fill the browser's storage, so the in-memory backend has them only until a reload. */
const withoutClientPhotos = (key: string, value: unknown): unknown => (key === 'photos' ? undefined : value);

let open: () => DevBackend;
let chosen: DevBackend | undefined;

export const devBackend = (): DevBackend => (chosen ??= open());

/** The dev server if one was started or a test names one, and otherwise the in-memory backend. */
export async function chooseBackend(): Promise<void> {
  const url = useSwitches.getState().serverUrl || process.env.EXPO_PUBLIC_DEV_SERVER_URL;
  const kept = await AsyncStorage.getItem(STATE_KEY);
  const onChange = (state: unknown): Promise<void> =>
    AsyncStorage.setItem(STATE_KEY, JSON.stringify(state, withoutClientPhotos));
  open = () =>
    url ? devServer(url) : memoryBackend({ now, isOnline, onChange, state: kept ? JSON.parse(kept) : undefined });
}
