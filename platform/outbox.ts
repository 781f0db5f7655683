import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Outbox } from '@/services/ports/device';
import { append, remove } from './files';
import { PICKED_PICTURES } from './photos';
import { INBOX } from './pickFile';

const OUTBOX = 'outbox';
/** A pick that is cut short leaves its copy in one of these, and on iOS each picked contact leaves their picture. */
const PICKED = [INBOX, 'Contacts', 'DocumentPicker', PICKED_PICTURES, 'ImageManipulator'];

const empty = (folder: string): void => remove(new Directory(Paths.cache, folder));

export const outbox: Outbox = {
  clear: () => [OUTBOX, ...PICKED].forEach(empty),
  shareText: (message) => Share.share({ message }),
  create(name, mimeType) {
    // The receiving app may read a file after the share sheet has closed, so each is cleared only by the next.
    empty(OUTBOX);
    const file = new File(Paths.cache, OUTBOX, name);
    file.create({ intermediates: true });
    return {
      write: (bytes) => append(file, bytes),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },
};
