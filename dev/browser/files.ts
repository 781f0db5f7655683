import { pickSquareJpeg } from '@/platform/pickPhoto';
import type { Outbox, Photos } from '@/services/ports/device';

/** Sharing a file is a download here. */
export const outbox: Outbox = {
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

function dataUrlOf(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

/** The browser's own storage stands in for the app's folder. */
export const photos: Photos = {
  async pickSquare(size) {
    const uri = await pickSquareJpeg(size);
    if (!uri) return undefined;
    const path = `photos/${crypto.randomUUID()}.jpg`;
    localStorage.setItem(path, await dataUrlOf(await (await fetch(uri)).blob()));
    return path;
  },
  uriOf: (path) => localStorage.getItem(path) ?? '',
  remove: async (path) => localStorage.removeItem(path),
};
