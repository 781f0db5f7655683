import { eq } from 'drizzle-orm';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { PHOTO_BACKUP_LIMITS } from '@/constants/photos';
import type { Db } from '@/db/connection';
import { liveIn } from '@/db/rows';
import { photoFiles, records } from '@/db/tables';

export const BACKUP_ENTRIES = {
  records: 'tintkeep.json',
  profile: 'profile.jpg',
  photo: (id: string): string => `photos/${id}.jpg`,
};

export class BackupTooLargeError extends Error {}

export function fitsInBackup(photos: { bytes: number }[]): boolean {
  const total = photos.reduce((sum, { bytes }) => sum + bytes, 0);
  return total <= PHOTO_BACKUP_LIMITS.photoBytes && photos.length <= PHOTO_BACKUP_LIMITS.photos;
}

/** The live photos whose pictures are on this device. */
export function photosToBackUp(db: Db): Promise<{ id: string; bytes: number }[]> {
  return db
    .select({ id: photoFiles.id, bytes: photoFiles.bytes })
    .from(records)
    .innerJoin(photoFiles, eq(photoFiles.id, records.id))
    .where(liveIn('photos'));
}

interface BackupZip {
  writeRecords(bytes: Uint8Array): void;
  /** Ends the records, and adds each picture, which is read only when the last one has been written. */
  finish(pictures: { name: string; read(): Promise<Uint8Array> }[], onProgress: (share: number) => void): Promise<void>;
}

export function openBackupZip(write: (bytes: Uint8Array) => void): BackupZip {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });
  const json = new ZipDeflate(BACKUP_ENTRIES.records, { level: 1 });
  zip.add(json);
  return {
    writeRecords: (bytes) => json.push(bytes),
    async finish(pictures, onProgress) {
      json.push(new Uint8Array(), true);
      for (const [index, { name, read }] of pictures.entries()) {
        const entry = new ZipPassThrough(name);
        zip.add(entry);
        entry.push(await read(), true);
        onProgress((index + 1) / pictures.length);
      }
      zip.end();
    },
  };
}
