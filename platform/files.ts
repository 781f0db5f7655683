import { FileMode, type Directory, type File } from 'expo-file-system';

export function withHandle<Result>(
  file: File,
  mode: FileMode,
  work: (handle: ReturnType<File['open']>) => Result
): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** Throws on a full disk. There `File.write` ends the app when appending on iOS, and stops short unnoticed on Android. */
export function append(file: File, bytes: Uint8Array): void {
  withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
}

export function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
