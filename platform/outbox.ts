import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Outbox } from '@/services/ports/device';

const folder = (): Directory => new Directory(Paths.cache, 'outbox');

function clear(): void {
  if (folder().exists) folder().delete();
}

export const outbox: Outbox = {
  clear,
  shareText: (message) => Share.share({ message }),
  create(name, mimeType) {
    // The receiving app may read a file after the share sheet has closed, so each is cleared only by the next.
    clear();
    const file = new File(folder(), name);
    file.create({ intermediates: true });
    return {
      write: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },
};
