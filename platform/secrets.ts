import {
  AFTER_FIRST_UNLOCK,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { Secrets } from '@/services/ports/online';

/** The token stays on this device. The install secret may move to a new iPhone, and take its Pro along. */
const REACH = { token: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, installSecret: AFTER_FIRST_UNLOCK };

export const secrets: Secrets = {
  get: (name) => getItemAsync(name),
  set: (name, value) => setItemAsync(name, value, { keychainAccessible: REACH[name] }),
  remove: (name) => deleteItemAsync(name),
};
