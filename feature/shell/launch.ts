import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import { FONTS } from '@/constants/palette';
import type { Adapters } from '@/hooks/useAdapters';
import { openServices, type Services } from '@/services';
import { devicePreferences } from '@/services/profile.service';
import { mirrorMembership } from '@/store/membership';
import { loadPreferences, mirrorProfile, usePreferences } from '@/store/preferences';
import { useToday } from '@/store/today';

async function withProfile(opening: Promise<Services>, preferencesLoaded: Promise<void>): Promise<Services> {
  const services = await opening;
  const [profile] = await Promise.all([services.profile.get(), preferencesLoaded]);
  mirrorProfile(profile);
  mirrorMembership(services);
  useToday.setState(services.book.today(), true);
  return services;
}

/** All that must happen before the first screen. If the book fails, the fonts and language are still there to say so. */
async function launch(device: Adapters): Promise<Services> {
  const opening = openServices(device);
  const preferencesLoaded = loadPreferences(devicePreferences(device)).then(() => {
    // A phone takes a moment to switch, which should pass behind the splash screen.
    const { theme } = usePreferences.getState();
    if (theme !== 'system') device.applyTheme(theme, theme);
  });
  const services = withProfile(opening, preferencesLoaded);
  const fonts = {
    ...Ionicons.font,
    [FONTS.regular]: interRegular,
    [FONTS.semibold]: interSemiBold,
    [FONTS.bold]: interBold,
  };
  await Promise.allSettled([services, preferencesLoaded, loadAsync(fonts)]);
  return services;
}

/**
 * Launches at once, and again only after a failure. Android mounts the app anew when its font size changes, and a
 * second handle on the database would be closed along with the first.
 */
export function launcher(adapters: Adapters): () => Promise<Services> {
  let launched: Promise<Services> | undefined = launch(adapters);
  // A failure waits for the first caller.
  launched.catch(() => undefined);
  return () => {
    launched ??= launch(adapters);
    launched.catch(() => (launched = undefined));
    return launched;
  };
}
