import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { IncomingFile } from '@/services/ports/device';

/** Any file can be picked: mail and chat apps label the same CSV in many ways, and a filter would gray it out. */
export async function pickFile(): Promise<IncomingFile | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets?.[0]) return undefined;
  const copy = new File(assets[0].uri);
  return {
    name: assets[0].name,
    size: copy.size,
    bytes: () => copy.bytes(),
    async slice(offset, length) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    discard() {
      if (copy.exists) copy.delete();
    },
  };
}
