import { colorScheme } from 'nativewind';
import type { Adapters } from '@/hooks/useAdapters';
import { addressBook } from './addressBook';
import { AppleButton } from './AppleButton';
import { basics } from './basics';
import { DayPicker } from './DayPicker';
import { GoogleButton } from './GoogleButton';
import { lock } from './lock';
import { online } from './online';
import { outbox } from './outbox';
import { photos } from './photos';
import { pickFile } from './pickFile';

export const phoneAdapters: Adapters = {
  ...basics,
  ...online,
  addressBook,
  photos,
  outbox,
  pickFile,
  lock,
  DayPicker,
  providerButtons: { apple: AppleButton, google: GoogleButton },
  // Given the preference, the system also themes its own dialogs and keyboard, and reports each change of its mode.
  applyTheme: (preference) => colorScheme.set(preference),
};
