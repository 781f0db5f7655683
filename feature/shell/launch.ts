import Ionicons from '@expo/vector-icons/Ionicons';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { AppState } from 'react-native';
import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import { FONTS } from '@/constants/palette';
import { refreshBookQueries } from '@/hooks/useBookQuery';
import { openServices, type Services } from '@/services';
import type { Device } from '@/services/ports/device';
import { devicePreferences } from '@/services/profile.service';
import { loadPreferences, mirrorProfile } from '@/store/preferences';
import { useToday } from '@/store/today';

const DAY_CHECK_MS = 60_000;

const ignore = (): void => undefined;

/** Moves the screens on to each new day, and purges once a day. A purge that fails is made up by the next. */
function followTheDay({ book }: Services, queries: QueryClient): void {
  function check(): void {
    if (useToday.getState() === book.today()) return;
    useToday.setState(book.today(), true);
    refreshBookQueries(queries, new Set(['visits']));
    book.purge().catch(ignore);
  }
  check();
  setInterval(check, DAY_CHECK_MS);
  AppState.addEventListener('change', check);
}

async function openAndFollow(
  device: Device,
  queries: QueryClient,
  preferencesLoaded: Promise<void>
): Promise<Services> {
  const services = await openServices(device);
  const [profile] = await Promise.all([services.profile.get(), preferencesLoaded]);
  mirrorProfile(profile);
  services.book.onCommit((tables) => {
    refreshBookQueries(queries, tables);
    if (tables.has('profile')) services.profile.get().then(mirrorProfile, ignore);
  });
  followTheDay(services, queries);
  return services;
}

/** All that must happen before the first screen. If the book fails, the fonts and language are still there to say so. */
export async function launch(device: Device, queries: QueryClient): Promise<Services> {
  const preferencesLoaded = loadPreferences(devicePreferences(device));
  const services = openAndFollow(device, queries, preferencesLoaded);
  const fonts = {
    ...Ionicons.font,
    [FONTS.regular]: interRegular,
    [FONTS.semibold]: interSemiBold,
    [FONTS.bold]: interBold,
  };
  await Promise.allSettled([services, preferencesLoaded, loadAsync(fonts)]);
  return services;
}
