import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { addToVisit, backUp, jpegOf, picturesOf } from '@/test/support/photos';
import { fileOf, openSalon } from '@/test/support/salon';
import { BackupTooLargeError } from './export/photoBackup';

let salon, fresh, mira, visit, ids, zip;
const face = jpegOf();
/** The second holds the bytes that end an entry of a streamed zip. */
const pictures = [jpegOf(), Uint8Array.of(...jpegOf(), 0x50, 0x4b, 7, 8, ...jpegOf())];

beforeEach(async () => {
  [salon, fresh] = [await openSalon(), await openSalon()];
  mira = await salon.addClient('Mira');
  visit = await salon.addVisit(mira, '2027-01-05');
  ids = await addToVisit(salon, visit, ...pictures);
  await salon.profile.setPhoto(await salon.photos.keep(face));
  zip = await backUp(salon);
});

test('the zip is the JSON export with the photos, and restores all of it, once', async () => {
  const entries = unzipSync(zip);
  expect(Object.keys(entries).sort()).toEqual([
    ...ids.map((id) => `photos/${id}.jpg`).sort(),
    'profile.jpg',
    'tintkeep.json',
  ]);
  const { photos, ...rest } = JSON.parse(strFromU8(entries['tintkeep.json']));
  expect(photos).toHaveLength(2);
  expect(rest).toEqual(JSON.parse(await salon.exportJson()));

  await salon.wipe();
  await salon.restoreFrom(zip);
  expect(await picturesOf(salon, mira)).toEqual(pictures);
  expect(salon.photos.files.get((await salon.profile.get()).photoPath)).toEqual(face);
  expect(await salon.restoreFrom(zip)).toMatchObject({ pictures: [], outcomes: { added: 0, differing: 0 } });
  expect(salon.photos.files.size).toBe(5);
});

test('erased photos come back only when asked for', async () => {
  await salon.card.remove('visits', visit.id);
  await salon.deleted.erase({ table: 'visits', id: visit.id });
  await salon.restoreFrom(zip);
  expect(salon.photos.files.size).toBe(1);
  await salon.restoreFrom(zip, { bringsBack: true });
  expect(await picturesOf(salon, mira)).toEqual(pictures);
});

test('a restore that fails leaves no record and no file', async () => {
  fresh.driver.database.exec(`create trigger full before insert on records begin select raise(fail, 'full'); end`);
  await expect(fresh.restoreFrom(zip)).rejects.toThrow();
  expect([await fresh.names(), fresh.photos.files.size]).toEqual([[], 0]);
});

test('neither a sweep nor leaving the screen disturbs a restore', async () => {
  const file = { ...fileOf(zip), discard: jest.fn(() => delete file.slice) };
  const backup = await fresh.restore.open(file);
  const restoring = fresh.restore.restore(backup, { onProgress: () => void fresh.clientPhotos.tidy() });
  fresh.restore.close();
  await Promise.all([restoring, fresh.restore.close()]);
  expect(await picturesOf(fresh, mira)).toEqual(pictures);
  expect(file.discard).toHaveBeenCalled();
});

test('a damaged picture is told of and left out', async () => {
  zip[zip.indexOf(pictures[0]) + 50] ^= 1;
  expect(await fresh.restoreFrom(zip)).toMatchObject({ damagedPictures: 1 });
  expect(await picturesOf(fresh, mira)).toEqual([undefined, pictures[1]]);
});

test('no name or id in a zip chooses where a file lands', async () => {
  const { 'tintkeep.json': json, [`photos/${ids[1]}.jpg`]: kept } = unzipSync(zip);
  const backup = await fresh.restoreFrom(
    zipSync({
      'tintkeep.json': strToU8(strFromU8(json).replace(ids[0], '../book')),
      'photos/../book.jpg': face,
      '../other.jpg': face,
      [`photos/${ids[1]}.jpg`]: kept,
    })
  );
  expect(backup.unreadable).toBe(1);
  expect([...fresh.photos.files.keys()]).toEqual(
    ['full', 'thumbnail'].map((size) => `client-photos/${ids[1]}.${size}.jpg`)
  );
});

test('a zip that cannot be restored says why', async () => {
  await salon.exports.share('csv');
  const claiming = (name, size) => {
    const copy = Buffer.from(zip);
    copy.writeUInt32LE(size, copy.lastIndexOf(name) - 22);
    return copy;
  };
  for (const [bytes, code] of [
    [zip.subarray(0, 10), 'cutOff'],
    [zip.subarray(0, zip.length >> 1), 'cutOff'],
    [zip.subarray(0, -1), 'cutOff'],
    [salon.shared['tintkeep-2027-01-07.zip'], 'spreadsheets'],
    [zipSync({ 'holiday.jpg': face }), 'foreign'],
    [claiming('tintkeep.json', 2 ** 30), 'tooLarge'],
    [claiming(`photos/${ids[0]}`, 2 ** 32 - 2), 'tooManyPhotos'],
  ]) {
    await expect(fresh.restore.open(fileOf(bytes))).rejects.toMatchObject({ code });
  }
});

test('a backup past the limit is refused, and one that cannot be written is not shared', async () => {
  const share = jest.fn();
  let room = zip.length - 10;
  function write(bytes) {
    if ((room -= bytes.length) < 0) throw new Error('ENOSPC');
  }
  const { driver, photos } = salon;
  const full = await openSalon({ driver, photos, outbox: { create: () => ({ write, share }) } });
  await expect(full.exports.share('backup')).rejects.toThrow('ENOSPC');
  driver.database.exec('update photo_files set bytes = 2e9');
  await expect(backUp(salon)).rejects.toThrow(BackupTooLargeError);
  expect(share).not.toHaveBeenCalled();
});

test('with photos, only the zip counts as a backup', async () => {
  await addToVisit(salon, visit, jpegOf());
  await salon.book.idle();
  salon.setClock('2027-03-01T12:00');
  await salon.exportJson();
  expect(await salon.backupReminder.isDue()).toBe(true);
  await salon.exports.shareEverything();
  expect(salon.shared['tintkeep-backup-2027-03-01.zip']).toBeDefined();
  expect(await salon.backupReminder.isDue()).toBe(false);
});
