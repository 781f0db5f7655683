import { API_LIMITS } from '@/constants/api';
import type { Book } from '@/db/book';
import type { Db } from '@/db/connection';
import { readDeviceValue, type Binding } from '@/db/deviceValues';
import { among } from '@/db/sqlLists';
import { duePhotos, type DuePhoto } from '@/db/sync/backlog';
import { photoFiles } from '@/db/tables';
import { inTurns } from '@/helpers/inTurns';
import { pause } from '@/helpers/pause';
import type { Membership } from '../membership';
import { BackendError } from '../ports/backendApi';
import { backoffMs } from '../sync/loop';
import { holdOf } from '../sync/status';
import type { Courier } from './courier';
import { photoPath, type PhotoStore } from './photoStore';

/** Moves pictures after their records and apart from them, so that no record waits for one. */
export interface PhotoSync {
  /** Sends and fetches what is due, and says whether that was all. What fails stays due. */
  catchUp(): Promise<boolean>;
  /** Catches up and, for a photo that is new, tries a few more times soon: its record travels ahead of its picture. */
  persist(until: AbortSignal): Promise<void>;
  /** Hears after each pass whether anything in it failed. */
  onPass(listener: (hasFailed: boolean) => void): void;
}

const QUICK_TRIES = 4;
/** After so many the fault is hardly that of a photo, and the rest wait for the next pass. */
const FAILURES_IN_A_PASS = 3;

export function createPhotoSync(book: Book, membership: Membership, store: PhotoStore, courier: Courier): PhotoSync {
  const inTurn = inTurns();
  const listeners = new Set<(hasFailed: boolean) => void>();
  const failuresOf = new Map<string, number>();
  let next: Promise<boolean> | undefined;
  let failures = 0;
  let tries = 0;

  book.onCommit((topics) => topics.has('photos') && (tries = 0));

  async function isCurrent(db: Db, { id, userId }: Binding): Promise<boolean> {
    const state = membership.state();
    return !holdOf(state) && state.account?.userId === userId && (await readDeviceValue(db, 'binding'))?.id === id;
  }

  async function mark(
    binding: Binding,
    photos: DuePhoto[],
    upload: NonNullable<DuePhoto['file']>['upload']
  ): Promise<void> {
    const ids = photos.filter(({ file }) => file?.upload !== upload).map(({ id }) => id);
    if (ids.length === 0) return;
    await book.write(async ({ db, topics }) => {
      if (await isCurrent(db, binding)) await db.update(photoFiles).set({ upload }).where(among(photoFiles.id, ids));
      topics.add('sync');
    });
  }

  /** Asking first spares sending what the server has or has no room for, and fetching what it lacks. */
  async function move(binding: Binding, due: DuePhoto[]): Promise<boolean> {
    const standing = await membership.call((api) => api.getPhotoStanding(due.map(({ id }) => id)));
    const held = new Set(standing.held);
    const movable: DuePhoto[] = [];
    const overQuota: DuePhoto[] = [];
    let { freeBytes } = standing;
    for (const photo of due.filter(({ id, file }) => held.has(id) === !file)) {
      const bytes = photo.file?.bytes ?? 0;
      if (bytes > freeBytes) {
        overQuota.push(photo);
      } else {
        movable.push(photo);
        freeBytes -= bytes;
      }
    }
    await mark(
      binding,
      due.filter(({ id, file }) => file && held.has(id)),
      'sent'
    );
    await mark(
      binding,
      movable.filter(({ file }) => file),
      'waiting'
    );

    for (const photo of movable) {
      const { id, file } = photo;
      if (failures >= FAILURES_IN_A_PASS || !(await book.read((db) => isCurrent(db, binding)))) break;
      try {
        if (file) {
          await courier.send(photoPath(id), id);
        } else {
          const remote = await courier.fetch(id);
          if (remote) await store.keep(id, remote.bytes);
        }
        await mark(binding, [photo], 'sent');
      } catch (error) {
        if (error instanceof BackendError && error.code === 'over_quota') overQuota.push(photo);
        else failures += 1;
        failuresOf.set(id, (failuresOf.get(id) ?? 0) + 1);
      }
    }
    await mark(binding, overQuota, 'overQuota');
    // A photo can be erased while its picture is on the way.
    if (due.some(({ id, file }) => !file && held.has(id))) await store.sweep();
    return due.every(({ id, file }) => file || held.has(id));
  }

  async function pass(): Promise<boolean> {
    let isDone = true;
    next = undefined;
    failures = 0;
    try {
      const due = await book.read(duePhotos);
      due.sort((a, b) => (failuresOf.get(a.id) ?? 0) - (failuresOf.get(b.id) ?? 0));
      const binding = due.length > 0 && (await book.read((db) => readDeviceValue(db, 'binding')));
      while (binding && due.length > 0 && (await book.read((db) => isCurrent(db, binding)))) {
        isDone = (await move(binding, due.splice(0, API_LIMITS.photoIds))) && isDone;
      }
    } catch {
      failures += 1;
    }
    listeners.forEach((listener) => listener(failures > 0));
    return isDone && failures === 0;
  }

  const catchUp = (): Promise<boolean> => (next ??= inTurn(pass));

  return {
    catchUp,
    async persist(until) {
      while (!until.aborted && !(await catchUp()) && tries < QUICK_TRIES) await pause(backoffMs(++tries), until);
    },
    onPass: (listener) => void listeners.add(listener),
  };
}
