import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Lock } from '@/services/ports/device';

export const lock: Lock = {
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  ask: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
