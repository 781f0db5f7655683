import { and, eq, isNotNull, notExists, sql } from 'drizzle-orm';
import { PHOTO_SIZES, type PhotoSize } from '@/constants/photos';
import type { Book } from '@/db/book';
import type { Db } from '@/db/connection';
import { among } from '@/db/sqlLists';
import { drafts, photoFiles, records, unreadable } from '@/db/tables';
import { inTurns } from '@/helpers/inTurns';
import { recordId } from '@/schemas/api/sync';
import type { Photos } from '../ports/device';

/** The pictures of the book's photos. A row of `photoFiles` says that both files of one are whole. */
export interface PhotoStore {
  /** Keeps a picture and a thumbnail of it, or neither. */
  keep(id: string, bytes: Uint8Array): Promise<void>;
  idsHere(): Promise<Set<string>>;
  /** Puts off every sweep, for pictures that nothing in the book names yet. Gives the function that ends the hold. */
  hold(): () => Promise<void>;
  /** Removes the pictures that no record or draft needs. What fails is made up by `tidy`. */
  sweep(): Promise<void>;
  /** Also squares the folder with the book, after a crash or a phone's backup that held the one and not the other. */
  tidy(): Promise<void>;
}

const FOLDER = 'client-photos';

/** An id has no dot or slash, so nothing that arrives can name a place outside the folder. */
export const photoPath = (id: string, size: PhotoSize = 'full'): string =>
  `${FOLDER}/${recordId.parse(id)}.${size}.jpg`;

const pathsOf = (id: string): string[] => [photoPath(id), photoPath(id, 'thumbnail')];

function forgetUnneeded(db: Db): Promise<{ id: string }[]> {
  const { id } = photoFiles;
  const one = { one: sql`1` };
  const needs = [
    db
      .select(one)
      .from(records)
      .where(and(eq(records.table, 'photos'), eq(records.id, id), isNotNull(records.data))),
    db.select(one).from(unreadable).where(eq(unreadable.id, id)),
    db
      .select(one)
      .from(drafts)
      .where(sql`instr(${drafts.values} -> '$.photos.added', ${id})`),
  ];
  return db
    .delete(photoFiles)
    .where(and(...needs.map(notExists)))
    .returning({ id });
}

export function createPhotoStore(book: Book, photos: Photos): PhotoStore {
  const inTurn = inTurns();
  let holds = 0;
  let owesSweep = false;

  async function removeAll(paths: string[]): Promise<void> {
    for (const path of paths) await photos.remove(path);
  }

  async function readIds(): Promise<string[]> {
    return (await book.read((db) => db.select({ id: photoFiles.id }).from(photoFiles))).map(({ id }) => id);
  }

  async function makeThumbnail(id: string): Promise<void> {
    const path = photoPath(id);
    // A picture from elsewhere that this phone cannot draw is still kept, for backups and other devices.
    const thumbnail = await photos.shrink(path, PHOTO_SIZES.thumbnail).catch(() => photos.read(path));
    await photos.keep(thumbnail, photoPath(id, 'thumbnail'));
  }

  async function keep(id: string, bytes: Uint8Array): Promise<void> {
    owesSweep = true;
    if (await book.read((db) => db.select().from(photoFiles).where(eq(photoFiles.id, id)).get())) return;
    try {
      await photos.keep(bytes, photoPath(id));
      await makeThumbnail(id);
      await book.write(async ({ db, topics }) => {
        await db.insert(photoFiles).values({ id, bytes: bytes.length });
        topics.add('photoFiles');
      });
    } catch (error) {
      await removeAll(pathsOf(id));
      throw error;
    }
  }

  const sweep: PhotoStore['sweep'] = () =>
    inTurn(async () => {
      owesSweep = holds > 0;
      if (owesSweep) return;
      const unneeded = await book.write(({ db }) => forgetUnneeded(db));
      await removeAll(unneeded.flatMap(({ id }) => pathsOf(id)));
    }).catch(() => undefined);

  async function square(): Promise<void> {
    const paths = new Set(await photos.list(FOLDER));
    const lost: string[] = [];
    for (const id of await readIds()) {
      if (!paths.delete(photoPath(id))) lost.push(id);
      else if (!paths.delete(photoPath(id, 'thumbnail'))) await makeThumbnail(id).catch(() => undefined);
    }
    await removeAll([...paths]);
    if (lost.length === 0) return;
    await book.write(async ({ db, topics }) => {
      await db.delete(photoFiles).where(among(photoFiles.id, lost));
      topics.add('photoFiles');
    });
  }

  book.onCommit((topics) => topics.has('erased') && sweep());

  return {
    keep: (id, bytes) => inTurn(() => keep(id, bytes)),
    idsHere: async () => new Set(await inTurn(readIds)),
    hold() {
      holds += 1;
      return async () => {
        holds -= 1;
        if (owesSweep) await sweep();
      };
    },
    sweep,
    tidy: () => sweep().then(() => inTurn(square)),
  };
}
