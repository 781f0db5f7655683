import { pickSquareJpeg } from '@/platform/pickPhoto';
import type { IncomingFile, Outbox, Photos } from '@/services/ports/device';

/** Sharing a file is a download here, which leaves no copy behind. */
export const outbox: Outbox = {
  clear: () => undefined,
  shareText(text) {
    const file = outbox.create('shared.txt', 'text/plain');
    file.write(new TextEncoder().encode(text));
    return file.share();
  },
  create(name, type) {
    const parts: BlobPart[] = [];
    return {
      write: (bytes) => void parts.push(new Blob([bytes as BlobPart])),
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        URL.revokeObjectURL(href);
      },
    };
  },
};

export function pickFile(): Promise<IncomingFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file && {
          name: file.name,
          size: file.size,
          bytes: async () => new Uint8Array(await file.arrayBuffer()),
          discard: () => undefined,
        }
      );
    };
    input.click();
  });
}

const bytesAt = async (uri: string): Promise<Uint8Array> => new Uint8Array(await (await fetch(uri)).arrayBuffer());
const uriOf = (path: string): string => localStorage.getItem(path) ?? '';

/** The browser's own storage stands in for the app's folder. */
export const photos: Photos = {
  async pickSquare(size) {
    const uri = await pickSquareJpeg(size);
    return uri ? bytesAt(uri) : undefined;
  },
  async keep(bytes) {
    const path = `photos/${crypto.randomUUID()}.jpg`;
    localStorage.setItem(
      path,
      `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`
    );
    return path;
  },
  read: (path) => bytesAt(uriOf(path)),
  uriOf,
  remove: async (path) => localStorage.removeItem(path),
};
