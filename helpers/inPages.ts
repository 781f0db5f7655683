import { pause } from './pause';

const PAGE_SIZE = 4000;

/** Works through a long list a page at a time. After each it tells the share that is done, and lets the screen draw. */
export async function inPages<Item>(
  items: readonly Item[],
  work: (page: Item[]) => unknown,
  onProgress?: (share: number) => void
): Promise<void> {
  for (let from = 0; from < items.length; from += PAGE_SIZE) {
    await work(items.slice(from, from + PAGE_SIZE));
    onProgress?.(Math.min(1, (from + PAGE_SIZE) / items.length));
    if (from + PAGE_SIZE < items.length) await pause(0);
  }
}
