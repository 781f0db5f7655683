import { API_LIMITS } from '@/constants/api';
import { BACKUP_RECORD_BYTES } from '@/constants/import';
import { pause } from '@/helpers/pause';
import { photoTypeOf } from '@/schemas/api/media';
import { BACKUP_ENTRIES, fitsInBackup } from '../export/photoBackup';
import type { IncomingFile } from '../ports/device';
import { RestoreError } from './restoreError';
import { isZip, zipEntries, type ZipEntry } from './zipEntries';

/** A picture that is still in its zip. Without an id it is the profile's. */
export interface PackedPicture {
  id?: string;
  read(): Promise<Uint8Array>;
}

type Entries = ReadonlyMap<string, ZipEntry>;

async function whole(entry: ZipEntry): Promise<Uint8Array> {
  const bytes = await entry.read();
  if (!bytes) throw new RestoreError('cutOff');
  return bytes;
}

/** Takes a JSON export, or the zip of one with its pictures. Rejects with a `RestoreError`. */
export async function unpackBackup(file: IncomingFile): Promise<{ json: Uint8Array; entries: Entries }> {
  if (!(await isZip(file))) {
    if (file.size > BACKUP_RECORD_BYTES) throw new RestoreError('tooLarge');
    return { json: await file.bytes(), entries: new Map() };
  }
  const entries = await zipEntries(file);
  const records = entries.get(BACKUP_ENTRIES.records);
  if (!records) throw new RestoreError(entries.has('formulaLines.csv') ? 'spreadsheets' : 'foreign');
  if (records.bytes > BACKUP_RECORD_BYTES) throw new RestoreError('tooLarge');
  const others = [records, entries.get(BACKUP_ENTRIES.profile)];
  if (!fitsInBackup([...entries.values()].filter((entry) => !others.includes(entry))))
    throw new RestoreError('tooManyPhotos');
  return { json: await whole(records), entries };
}

/** Checks the pictures of some photos, one at a time. An entry is looked up by its record, and any other is ignored. */
export async function findPictures(
  entries: Entries,
  ids: (string | undefined)[],
  onProgress: (share: number) => void
): Promise<{ pictures: PackedPicture[]; damagedPictures: number }> {
  const pictures: PackedPicture[] = [];
  let damagedPictures = 0;
  for (const [index, id] of ids.entries()) {
    const entry = entries.get(id ? BACKUP_ENTRIES.photo(id) : BACKUP_ENTRIES.profile);
    if (!entry) continue;
    const bytes = entry.bytes <= API_LIMITS.photoBytes && (await entry.read());
    if (bytes && photoTypeOf(bytes)) pictures.push({ id, read: () => whole(entry) });
    else damagedPictures += 1;
    onProgress((index + 1) / ids.length);
    // A phone reads a slice without giving the screen a turn.
    await pause(0);
  }
  return { pictures, damagedPictures };
}
