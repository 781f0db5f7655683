import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { outbox } from '@/platform/outbox';
import { photos } from '@/platform/photos';
import { pickFile } from '@/platform/pickFile';

const bytes = Uint8Array.of(1, 2, 3, 4);

function fileAt(...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

afterEach(() => jest.restoreAllMocks());

test('a full disk is an error, and leaves no open file and no part of a photo', async () => {
  const close = jest.fn();
  function writeBytes() {
    throw new Error('ENOSPC');
  }
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close });
  expect(() => outbox.create('book.zip', 'application/zip').write(bytes)).toThrow('ENOSPC');
  await expect(photos.keep(bytes)).rejects.toThrow('ENOSPC');
  expect(close).toHaveBeenCalledTimes(2);
  expect(await photos.list('photos')).toEqual([]);
});

test('a wipe takes the copies that the pickers left', () => {
  const copies = ['Contacts', 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'inbox', 'outbox'].map((folder) =>
    fileAt(Paths.cache, folder, 'copy')
  );
  outbox.clear();
  expect(copies.filter((copy) => copy.exists)).toEqual([]);
});

if (Platform.OS === 'android') {
  describe('a picked file', () => {
    const inbox = () => new Directory(Paths.cache, 'inbox').list();
    let original;

    beforeEach(() => {
      original = fileAt(Paths.document, 'backup.zip');
      getDocumentAsync.mockResolvedValue({ assets: [original] });
    });

    test('is not copied by the picker, and only its copy is discarded', async () => {
      const file = await pickFile();
      expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
      expect([file.size, ...(await file.slice(1, 2))]).toEqual([4, 2, 3]);
      file.discard();
      expect([original.exists, inbox()]).toEqual([true, []]);
    });

    test('leaves nothing if it does not fit', async () => {
      jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('ENOSPC'));
      await expect(pickFile()).rejects.toThrow('ENOSPC');
      expect([original.exists, inbox()]).toEqual([true, []]);
    });

    test('is read whole if it comes through a pipe', async () => {
      jest.spyOn(File.prototype, 'copy').mockResolvedValue();
      expect(await (await pickFile()).bytes()).toEqual(bytes);
    });
  });
}
