import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { photos } from '@/platform/photos';
import { jpegOf } from '../support/photos';
import { launch, press, see, type } from './phone';

let temporary, unreleased, crop, resize, saveAsync;

const kept = (name) => new Directory(Paths.document, name);
const leftOver = () => [...temporary.filter((file) => file.exists), ...unreleased];

function inCache(bytes = Uint8Array.of(...jpegOf(), 0xff, 0xd9), folder = 'other') {
  const file = new File(Paths.cache, folder, `${temporary.length}.tmp`);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  temporary.push(file);
  return { uri: file.uri };
}

const byPicker = (bytes) => inCache(bytes, 'ImagePicker');

function native(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

beforeEach(async () => {
  [temporary, unreleased, crop, resize] = [[], new Set(), jest.fn().mockReturnThis(), jest.fn().mockReturnThis()];
  saveAsync = jest.fn(async () => inCache());
  const renderAsync = async () => native({ width: 4000, height: 3000, saveAsync });
  ImageManipulator.manipulate.mockReset().mockImplementation(() => native({ crop, resize, renderAsync }));
  for (const picker of [launchCameraAsync, launchImageLibraryAsync])
    picker.mockReset().mockImplementation(async () => ({ assets: [byPicker()] }));
  await launch();
});

async function startVisit() {
  await press('New');
  await type('Name', 'Mira Test');
  await press('Save');
  await press('Not now');
  await press('New visit');
}

test('the profile photo is cropped, kept in the app’s folder, and leaves no file behind', async () => {
  fireEvent.press(await see('More'));
  await press(/Profile/);
  await press('Choose photo');
  await see('Change photo');
  expect(crop).toHaveBeenCalledWith({ originX: 500, originY: 0, width: 3000, height: 3000 });
  expect(kept('photos').list()).toHaveLength(1);

  await press('Remove photo');
  await press('Delete');
  await see('Choose photo');
  expect([...kept('photos').list(), ...leftOver()]).toEqual([]);
});

test('a denied camera leads to the system settings', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await startVisit();
  await press('Take a before photo');
  await press('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a permission that the picker itself is refused counts as denied, and no other failure does', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await photos.pick('camera', 1600, 1)).toBe('denied');
  launchCameraAsync.mockRejectedValueOnce(new Error('No camera app'));
  await expect(photos.pick('camera', 1600, 1)).rejects.toThrow('No camera app');
});

test('a picture that a full disk cut off is told of and not kept', async () => {
  saveAsync.mockImplementation(async () => inCache(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16)));
  await startVisit();
  await press('Choose after photos');
  await see(/free up some space/);
  expect([kept('client-photos').exists, leftOver()]).toEqual([false, []]);
});

test('photos are taken, shrunk, compared, backed up and restored, and leave no copy or bitmap behind', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await startVisit();
  for (const [button, name] of [
    ['Take a before photo', /^Before, /],
    ['Choose after photos', /^After, /],
  ]) {
    await press(button);
    await screen.findByRole('button', { name });
    await screen.findByRole('button', { name: 'Save', disabled: false });
  }
  expect(resize.mock.calls.flat().map(({ width }) => width)).toEqual([1600, 320, 1600, 320]);
  await press('Save');
  await press('History', 'tab');
  await press(/^After, /);
  await press('Compare');
  await press('Zoom in');
  await see('Show one');
  await press('Back');
  await press('Back');
  fireEvent.press(await see('More'));
  await press('Export');
  await press('Export backup');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const zip = await new File(shareAsync.mock.lastCall[0]).bytes();
  const original = new File(Paths.document, 'backup.zip');
  original.write(zip);
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
    assets: [copyToCacheDirectory ? inCache(zip) : original],
  }));
  kept('client-photos').delete();
  screen.unmount();
  await launch();
  fireEvent.press(await see('More'));
  await press(/^Import/);
  await press('Choose a backup');
  await press('Restore');
  await see('The backup is restored');
  expect(kept('client-photos').list()).toHaveLength(4);
  await waitFor(() => expect(leftOver()).toEqual([]));
});

describe('when the app is ended behind the camera', () => {
  async function neverAnswer(open, writeShot) {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    let end;
    launchCameraAsync.mockImplementation(() => new Promise((resolve) => (end = () => resolve({ assets: null }))));
    const picking = open();
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
    return { shot: writeShot(), end: () => (end(), picking) };
  }

  test('the shot is put on the client’s card, and its original is removed', async () => {
    await startVisit();
    const { shot, end } = await neverAnswer(() => press('Take a before photo'), byPicker);
    byPicker(Uint8Array.of(0xff, 0xd8));
    screen.unmount();
    await launch({ again: true, until: 'Mira Test' });
    await waitFor(() => expect(saveAsync).toHaveBeenCalledTimes(2));
    expect(ImageManipulator.manipulate).toHaveBeenNthCalledWith(1, shot.uri);
    await press(/Mira Test/);
    await press(/^Photos/);
    await see('Client card');
    expect(leftOver()).toEqual([]);
    await end();
  });

  test('a picture that an earlier pick left is not taken for the shot', async () => {
    const stale = new File(byPicker().uri);
    const { end } = await neverAnswer(
      () => photos.pick('camera', 1600, 1),
      () => byPicker(new Uint8Array())
    );
    expect([await photos.takeInterrupted(1600), stale.exists]).toEqual([undefined, false]);
    await end();
  });
});

test('a pick leaves alone the pictures of one that is still running', async () => {
  let answer;
  launchImageLibraryAsync.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  const slow = photos.pick('library', 1600, 10);
  const copy = byPicker();
  await photos.pickSquare(512);
  expect(new File(copy.uri).exists).toBe(true);
  answer({ assets: [copy] });
  expect([await slow, leftOver()]).toEqual([[expect.any(Uint8Array)], []]);
});

test.each([
  [1170, 2532, { width: 739, height: 1600 }],
  [8000, 2, { width: 1600, height: 1 }],
])('a picture of %i by %i is shrunk to whole pixels', async (width, height, shrunk) => {
  const renderAsync = async () => native({ width, height, saveAsync });
  ImageManipulator.manipulate.mockImplementation(() => native({ resize, renderAsync }));
  await photos.pick('library', 1600, 1);
  expect(resize.mock.calls).toEqual([[shrunk]]);
});
