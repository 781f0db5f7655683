import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { Photos } from '@/services/ports/device';
import { pickSquareJpeg } from './pickPhoto';

const fileAt = (path: string): File => new File(Paths.document, path);

export const photos: Photos = {
  async pickSquare(size) {
    const uri = await pickSquareJpeg(size);
    if (!uri) return undefined;
    const temporary = new File(uri);
    return temporary.bytes().finally(() => temporary.delete());
  },
  async keep(bytes) {
    const path = `photos/${randomUUID()}.jpg`;
    const file = fileAt(path);
    file.create({ intermediates: true });
    file.write(bytes);
    return path;
  },
  read: (path) => fileAt(path).bytes(),
  uriOf: (path) => fileAt(path).uri,
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
};
