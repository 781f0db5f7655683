import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Photos } from '@/services/ports/device';
import { pickSquareJpeg } from './pickPhoto';

const FOLDER = 'photos';
const fileAt = (path: string): File => new File(Paths.document, path);

export const photos: Photos = {
  async pickSquare(size) {
    const uri = await pickSquareJpeg(size);
    if (!uri) return undefined;
    const path = `${FOLDER}/${randomUUID()}.jpg`;
    new Directory(Paths.document, FOLDER).create({ idempotent: true });
    await new File(uri).move(fileAt(path));
    return path;
  },
  uriOf: (path) => fileAt(path).uri,
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
};
