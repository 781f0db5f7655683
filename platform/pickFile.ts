import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { IncomingFile } from '@/services/ports/device';
import { append, remove, withHandle } from './files';

export const INBOX = 'inbox';

async function copyOf(original: File): Promise<File> {
  const copy = new File(Paths.cache, INBOX, randomUUID());
  try {
    copy.create({ intermediates: true });
    await original.copy(copy, { overwrite: true });
    // Some apps hand a file over through a pipe, which has no length and so is copied as empty.
    if (copy.size === 0) append(copy, await original.bytes());
    return copy;
  } catch (error) {
    remove(copy);
    throw error;
  }
}

/** Any file can be picked: mail and chat apps label the same CSV in many ways, and a filter would gray it out. */
export async function pickFile(): Promise<IncomingFile | undefined> {
  // Android's picker copies on the main thread, which a backup with photos would block until the system steps in.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ copyToCacheDirectory });
  if (!assets?.[0]) return undefined;
  const picked = new File(assets[0].uri);
  const copy = copyToCacheDirectory ? picked : await copyOf(picked);
  return {
    name: assets[0].name,
    size: copy.size,
    bytes: () => copy.bytes(),
    slice: async (offset, length) =>
      withHandle(copy, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    discard: () => remove(copy),
  };
}
