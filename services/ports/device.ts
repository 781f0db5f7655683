import type { SqlDriver } from '@/db/driver';
import type { Online } from './online';

export interface PickedContact {
  id: string;
  name: string;
  phones: { number: string; label?: string }[];
  email?: string;
}

export interface AddressBook {
  /** Asks the user if the system still may, and says whether contacts can be used. */
  requestAccess(): Promise<boolean>;
  /** Shows the system's picker, and gives nothing when it is cancelled. */
  pick(): Promise<PickedContact | undefined>;
  /** Gives the id of the new contact. */
  add(contact: { name: string; phone?: string; email?: string }): Promise<string>;
}

export type PhotoSource = 'camera' | 'library';

/** Photos in the app's own storage. Paths are relative, since iOS moves the app's folder on each update. */
export interface Photos {
  /** Lets the user choose a picture, and gives a square JPEG of it, or nothing when cancelled. */
  pickSquare(size: number): Promise<Uint8Array | undefined>;
  /** Gives an upright JPEG without metadata of each picture, at most `size` long, or nothing for one that is unreadable. */
  pick(source: PhotoSource, size: number, most: number): Promise<(Uint8Array | undefined)[] | 'denied'>;
  /** Android can end the app while its camera is open. This gives what was taken then. */
  takeInterrupted(size: number): Promise<Uint8Array | undefined>;
  /** Gives a JPEG of a kept picture, at most `size` long. */
  shrink(path: string, size: number): Promise<Uint8Array>;
  /** Gives the path of the file, which is a new one unless it is named. */
  keep(bytes: Uint8Array, path?: string): Promise<string>;
  /** The paths of the files in a folder. */
  list(folder: string): Promise<string[]>;
  read(path: string): Promise<Uint8Array>;
  uriOf(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}

/** A file that is written in parts and then handed to the user. */
export interface OutgoingFile {
  write(bytes: Uint8Array): void;
  share(): Promise<void>;
}

export interface Outbox {
  create(name: string, mimeType: string): OutgoingFile;
  shareText(text: string): Promise<unknown>;
  /** Removes the copies that shares and picks left behind. */
  clear(): void;
}

export interface IncomingFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Reads a part, which is shorter where the file ends. */
  slice(offset: number, length: number): Promise<Uint8Array>;
  /** Removes the copy that the picker made. */
  discard(): void;
}

/** The phone's own biometrics or passcode. */
export interface Lock {
  isSetUp(): Promise<boolean>;
  /** Says whether the owner proved to be there. */
  ask(prompt: string, cancelLabel: string): Promise<boolean>;
  /** Keeps the screen out of the picture that the system shows among recent apps. */
  hidePreview(): Promise<void>;
  showPreview(): Promise<void>;
}

export interface Links {
  open(url: string): Promise<unknown>;
  openAppSettings(): Promise<void>;
}

/** All that the services need of the device that they run on. */
export interface Device extends Online {
  openDatabase(): Promise<SqlDriver>;
  now(): Date;
  newId(): string;
  /** The user's language tags in order of preference, and the region that the device is set to. */
  locale(): { languageTags: string[]; region?: string };
  addressBook: AddressBook;
  photos: Photos;
  outbox: Outbox;
  /** Gives nothing when the picker is cancelled. */
  pickFile(): Promise<IncomingFile | undefined>;
  lock: Lock;
  links: Links;
}
