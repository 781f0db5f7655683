import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Photos } from '@/services/ports/device';
import { append, remove } from './files';
import { pictureTools } from './pickPhoto';

const fileAt = (path: string): File => new File(Paths.document, path);
const uriOf = async (path: string): Promise<string> => fileAt(path).uri;

/** Where in the cache Android's camera writes its shot, and the picker its copies. */
export const PICKED_PICTURES = 'ImagePicker';

/** A camera that was closed without a shot leaves an empty file. */
function leftovers(): string[] {
  const folder = new Directory(Paths.cache, PICKED_PICTURES);
  return (folder.exists ? folder.list() : [])
    .flatMap(({ uri, size }) => (size ? { uri, size } : []))
    .sort((one, other) => other.size - one.size)
    .map(({ uri }) => uri);
}

export const photos: Photos = {
  ...pictureTools({
    uriOf,
    leftovers,
    bytesAt: (uri) => new File(uri).bytes(),
    // A `content:` address would be the colorist's own original.
    discard: (uri) => uri.startsWith('file:') && remove(new File(uri)),
  }),
  async keep(bytes, path = `photos/${randomUUID()}.jpg`) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    try {
      append(file, bytes);
    } catch (error) {
      remove(file);
      throw error;
    }
    return path;
  },
  read: (path) => fileAt(path).bytes(),
  uriOf,
  async list(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map(({ name }) => `${path}/${name}`) : [];
  },
  remove: async (path) => remove(fileAt(path)),
};
