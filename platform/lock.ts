import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Lock } from '@/services/ports/device';

const FULL_BLUR = 1;
const isIos = Platform.OS === 'ios';

export const lock: Lock = {
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  // Left to itself, the library labels the button in English.
  ask: async (promptMessage, cancelLabel) => (await authenticateAsync({ promptMessage, cancelLabel })).success,
  // On Android the library has one switch for the recent apps and for screenshots.
  hidePreview: () => (isIos ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync()),
  showPreview: () => (isIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync()),
};
