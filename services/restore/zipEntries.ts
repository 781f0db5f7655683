// fflate's streaming reader finds the end of an entry by looking for four bytes, which turn up by chance in gigabytes
// of photos, and its other reader needs the whole file in memory. So entries are found by the zip's own directory.
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';
import { MEGABYTE } from '@/constants/limits';
import type { IncomingFile } from '../ports/device';
import { RestoreError } from './restoreError';

export interface ZipEntry {
  /** Its size when unpacked. */
  bytes: number;
  /** Gives nothing if the entry is damaged. */
  read(): Promise<Uint8Array | undefined>;
}

const LOCAL = { signature: 0x04034b50, length: 30 };
const LISTED = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const LONGEST_COMMENT = 0xffff;
const LONGEST_DIRECTORY = 16 * MEGABYTE;

/** A little-endian number. Bytes past the end count as zero. */
const numberAt = (bytes: Uint8Array, at: number, length = 4): number =>
  bytes.subarray(at, at + length).reduceRight((sum, byte) => sum * 256 + byte, 0);

function checksumOf(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

function inflated(packed: Uint8Array, bytes: number): Uint8Array | undefined {
  try {
    return inflateSync(packed, { out: new Uint8Array(bytes) });
  } catch {
    return undefined;
  }
}

function entryOf(file: IncomingFile, listing: Uint8Array): ZipEntry {
  const isPacked = numberAt(listing, 10, 2) !== 0;
  const checksum = numberAt(listing, 16);
  const packedBytes = numberAt(listing, 20);
  const bytes = numberAt(listing, 24);
  const offset = numberAt(listing, 42);
  return {
    bytes: Math.max(bytes, packedBytes),
    async read() {
      const header = await file.slice(offset, LOCAL.length);
      const start = offset + LOCAL.length + numberAt(header, 26, 2) + numberAt(header, 28, 2);
      const stored = await file.slice(start, packedBytes);
      const content = isPacked ? inflated(stored, bytes) : stored;
      return content && checksumOf(content) === checksum ? content : undefined;
    },
  };
}

export async function isZip(file: IncomingFile): Promise<boolean> {
  return numberAt(await file.slice(0, 4), 0) === LOCAL.signature;
}

/** The entries of a zip by name, none of them read yet. Rejects with a `RestoreError`. */
export async function zipEntries(file: IncomingFile): Promise<Map<string, ZipEntry>> {
  const tailLength = Math.min(file.size, END.length + LONGEST_COMMENT);
  const tail = await file.slice(file.size - tailLength, tailLength);
  let end = tail.length - END.length;
  while (end >= 0 && numberAt(tail, end) !== END.signature) end -= 1;
  const [length, start] = [numberAt(tail, end + 12), numberAt(tail, end + 16)];
  if (end < 0 || start + length > file.size) throw new RestoreError('cutOff');
  if (length > LONGEST_DIRECTORY) throw new RestoreError('tooManyPhotos');

  const entries = new Map<string, ZipEntry>();
  for (let rest = await file.slice(start, length); rest.length > 0;) {
    if (numberAt(rest, 0) !== LISTED.signature) throw new RestoreError('cutOff');
    const nameEnd = LISTED.length + numberAt(rest, 28, 2);
    entries.set(strFromU8(rest.subarray(LISTED.length, nameEnd), true), entryOf(file, rest));
    rest = rest.subarray(nameEnd + numberAt(rest, 30, 2) + numberAt(rest, 32, 2));
  }
  return entries;
}
