import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import type { Device } from '@/services/ports/device';
import { openSqlite } from './sqlite';

/** The adapters whose libraries run wherever Expo does. */
export const basics = {
  openDatabase: openSqlite,
  now: () => new Date(),
  newId: () => randomUUID(),
  locale() {
    const locales = getLocales();
    return { languageTags: locales.map((locale) => locale.languageTag), region: locales[0].regionCode ?? undefined };
  },
  links: { open: openURL, openAppSettings: openSettings },
} satisfies Partial<Device>;
