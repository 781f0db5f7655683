import { pictureTools } from '@/platform/pickPhoto';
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
          slice: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
          discard: () => undefined,
        }
      );
    };
    input.click();
  });
}

const bytesAt = async (uri: string): Promise<Uint8Array> => new Uint8Array(await (await fetch(uri)).arrayBuffer());
const folder = (): Promise<Cache> => caches.open('tintkeep-files');

async function blobAt(path: string): Promise<Blob> {
  const found = await (await folder()).match(`/${path}`);
  if (!found) throw new Error(`There is no file at ${path}.`);
  return found.blob();
}

const uriOf = async (path: string): Promise<string> => URL.createObjectURL(await blobAt(path));

/** The browser's cache storage stands in for the app's folder. */
export const photos: Photos = {
  ...pictureTools({ bytesAt, uriOf, discard: (uri) => URL.revokeObjectURL(uri) }),
  async keep(bytes, path = `photos/${crypto.randomUUID()}.jpg`) {
    await (await folder()).put(`/${path}`, new Response(new Blob([bytes as BlobPart], { type: 'image/jpeg' })));
    return path;
  },
  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
  uriOf,
  async list(name) {
    const paths = (await (await folder()).keys()).map(({ url }) => new URL(url).pathname.slice(1));
    return paths.filter((path) => path.startsWith(`${name}/`));
  },
  remove: async (path) => void (await (await folder()).delete(`/${path}`)),
};
