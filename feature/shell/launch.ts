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

export interface Launch {
  /** Settles once the fonts, the theme and the language are there, even if only to say that the book failed. */
  look: Promise<unknown>;
  services(): Promise<Services>;
}

const FONT_FILES = { [FONTS.regular]: interRegular, [FONTS.semibold]: interSemiBold, [FONTS.bold]: interBold };

async function applyPreferences(device: Adapters): Promise<void> {
  await loadPreferences(devicePreferences(device));
  // A phone takes a moment to switch, which should pass behind the splash screen.
  const { theme } = usePreferences.getState();
  if (theme !== 'system') device.applyTheme(theme, theme);
}

async function withProfile(opening: Promise<Services>, preferences: Promise<void>): Promise<Services> {
  const [services] = await Promise.all([opening, preferences]);
  mirrorProfile(await services.profile.get());
  mirrorMembership(services);
  useToday.setState(services.book.today(), true);
  return services;
}

/**
 * Opens the book at once, and again only after a failure. Android mounts the app anew when its font size changes, and a
 * second handle on the database would be closed along with the first.
 */
export function launchOn(device: Adapters): Launch {
  const opening = openServices(device);
  const preferences = applyPreferences(device);
  let opened: Promise<Services> | undefined = withProfile(opening, preferences);
  // A failure waits for the first caller.
  opened.catch(() => undefined);
  return {
    look: Promise.allSettled([preferences, loadAsync({ ...Ionicons.font, ...FONT_FILES })]),
    services() {
      opened ??= withProfile(openServices(device), applyPreferences(device));
      opened.catch(() => (opened = undefined));
      return opened;
    },
  };
}
