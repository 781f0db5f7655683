import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Outbox } from '@/services/ports/device';

export const outbox: Outbox = {
  create(name, mimeType) {
    // The receiving app may read a file after the share sheet has closed, so each is cleared only by the next.
    const folder = new Directory(Paths.cache, 'outbox');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.create();
    return {
      write: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },
};
