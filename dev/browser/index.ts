import { colorScheme } from 'nativewind';
import { toast } from '@/components/overlay/overlays';
import { basics } from '@/platform/basics';
import { useSwitches } from '../switches';
import type { DeviceAdapters } from '../withSwitches';
import { addressBook } from './addressBook';
import { openInOneTab } from './database';
import { DayPicker } from './DayPicker';
import { outbox, photos, pickFile } from './files';
import { guardExits } from './guardExits';

// As on a phone, note fields grow with their text, and a screen under another keeps its size and so its scroll position.
const AS_ON_A_PHONE = `
  textarea { field-sizing: content }
  [aria-hidden][style*='display: none'] { display: flex !important; visibility: hidden }`;
document.head.append(Object.assign(document.createElement('style'), { textContent: AS_ON_A_PHONE }));

export const browserAdapters: DeviceAdapters = {
  ...basics,
  openDatabase: openInOneTab,
  addressBook,
  photos,
  outbox,
  pickFile,
  lock: {
    isSetUp: async () => true,
    ask: async (prompt) => window.confirm(`${prompt} (a stand-in for Face ID)`),
    hidePreview: async () => {},
    showPreview: async () => {},
  },
  DayPicker,
  guardExits,
  secrets: {
    get: async (name) => localStorage.getItem(`secret.${name}`),
    set: async (name, value) => localStorage.setItem(`secret.${name}`, value),
    remove: async (name) => localStorage.removeItem(`secret.${name}`),
  },
  reminders: {
    async replace(times, { title }) {
      useSwitches.setState({ scheduled: times.map((time) => `${time.toDateString()}: ${title}`) });
    },
    onTap: () => () => {},
  },
  links: {
    open: async (url) => void window.open(url, '_blank', 'noopener'),
    async openAppSettings() {
      useSwitches.setState({ denyContacts: false, denyCamera: false });
      toast('A phone would open Settings here. Contacts and the camera are now allowed.');
    },
  },
  // In a browser, NativeWind never sets its dark class for "system".
  applyTheme(_, resolved) {
    colorScheme.set(resolved);
    document.documentElement.style.colorScheme = resolved;
  },
};
