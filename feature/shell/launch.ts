import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import { FONTS } from '@/constants/palette';
import { openServices, type Services } from '@/services';
import type { Device } from '@/services/ports/device';
import { devicePreferences } from '@/services/profile.service';
import { mirrorMembership } from '@/store/membership';
import { loadPreferences, mirrorProfile } from '@/store/preferences';
import { useToday } from '@/store/today';

async function openWithProfile(device: Device, preferencesLoaded: Promise<void>): Promise<Services> {
  const services = await openServices(device);
  const [profile] = await Promise.all([services.profile.get(), preferencesLoaded]);
  mirrorProfile(profile);
  mirrorMembership(services);
  useToday.setState(services.book.today(), true);
  return services;
}

/** All that must happen before the first screen. If the book fails, the fonts and language are still there to say so. */
export async function launch(device: Device): Promise<Services> {
  const preferencesLoaded = loadPreferences(devicePreferences(device));
  const services = openWithProfile(device, preferencesLoaded);
  const fonts = {
    ...Ionicons.font,
    [FONTS.regular]: interRegular,
    [FONTS.semibold]: interSemiBold,
    [FONTS.bold]: interBold,
  };
  await Promise.allSettled([services, preferencesLoaded, loadAsync(fonts)]);
  return services;
}
