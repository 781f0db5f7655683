import { PROFILE_ID, PROFILE_PHOTO_SIZE } from '@/constants/book';
import { ALLERGY_TEST, type OxidantScale, type Unit } from '@/constants/trade';
import type { Book } from '@/db/book';
import { readDeviceValue, writeDeviceValue } from '@/db/deviceValues';
import { findLive } from '@/db/rows';
import { currencyOfRegion } from '@/helpers/regions';
import { closestLocale, type LocaleTag } from '@/locales';
import type { Fields, Stamps } from '@/schemas/records';
import type { Device } from './ports/device';

export interface Preferences {
  locale: LocaleTag;
  defaultUnit: Unit;
  oxidantScale: OxidantScale;
  currency: string;
  allergyTestMonths: number;
}

/** A profile that was never saved has no stamps. */
export type Profile = Fields<'profile'> & Preferences & Partial<Stamps> & { photoPath?: string };

export interface ProfileService {
  get(): Promise<Profile>;
  save(fields: Fields<'profile'>, baseRev?: string): Promise<void>;
  /** It is remembered, so that a request to the server need not wait its turn at the book. */
  language(): Promise<LocaleTag>;
  pickPhoto(): Promise<void>;
  /** Without a path, removes the photo. */
  setPhoto(path: string | undefined): Promise<void>;
}

/** What holds until the colorist chooses otherwise. */
export function devicePreferences(device: Pick<Device, 'locale'>): Preferences {
  const { languageTags, region } = device.locale();
  return {
    locale: closestLocale(languageTags),
    defaultUnit: 'g',
    oxidantScale: 'pct',
    currency: currencyOfRegion(region),
    allergyTestMonths: ALLERGY_TEST.usualMonths,
  };
}

export function createProfileService(book: Book, device: Pick<Device, 'locale' | 'photos'>): ProfileService {
  /** The old file goes only once the book no longer points at it. */
  async function setPhoto(path: string | undefined): Promise<void> {
    const oldPath = await book.write(async (writer) => {
      const current = await readDeviceValue(writer.db, 'photoPath');
      await writeDeviceValue(writer.db, 'photoPath', path);
      writer.topics.add('profile');
      return current;
    });
    if (oldPath) await device.photos.remove(oldPath);
  }

  let locale: LocaleTag | undefined;
  const get: ProfileService['get'] = () =>
    book.read(async (db) => {
      const saved = await findLive(db, 'profile', PROFILE_ID);
      const defaults = devicePreferences(device);
      locale = closestLocale([saved?.locale ?? '', defaults.locale]);
      return { id: PROFILE_ID, ...defaults, ...saved, locale, photoPath: await readDeviceValue(db, 'photoPath') };
    });
  book.onCommit((topics) => topics.has('profile') && (locale = undefined));

  return {
    get,
    language: async () => locale ?? (await get()).locale,

    async save(fields, baseRev) {
      await book.write((writer) => writer.save('profile', { id: PROFILE_ID, fields, baseRev }));
    },

    async pickPhoto() {
      const bytes = await device.photos.pickSquare(PROFILE_PHOTO_SIZE);
      if (bytes) await setPhoto(await device.photos.keep(bytes));
    },

    setPhoto,
  };
}
