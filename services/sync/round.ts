import { SYNC_LIMITS } from '@/constants/sync';
import type { Book } from '@/db/book';
import { readDeviceValue, writeDeviceValue, type Binding } from '@/db/deviceValues';
import { followMerges } from '@/db/mergedCards';
import { startOver } from '@/db/sync/binding';
import { batchAfter, countQueued, reject, setPending, stillAsSent, type Queued } from '@/db/sync/queue';
import { receive, setAsideWhole } from '@/db/sync/receive';
import type { Writer } from '@/db/writer';
import { pause } from '@/helpers/pause';
import type { PullReply, PushReply } from '@/schemas/api/sync';
import type { Membership } from '../membership';
import { BackendError, type BackendApi } from '../ports/backendApi';

export interface Progress {
  direction: 'down' | 'up';
  done: number;
  total: number;
}

interface RoundOptions {
  book: Book;
  membership: Membership;
  binding: Binding;
  signal: AbortSignal;
  /** Asked before each request, so that a long transfer stops when sync is turned off. */
  mayGoOn(): boolean;
  onProgress(progress: Progress): void;
}

/** How far a pull has got: the page that is on its way, and how many records are written. */
interface Download {
  next?: Promise<PullReply>;
  done: number;
}

const MOST_IN_A_COMMIT = 10_000;
const NEXT_PAGE_MS = 100;
/** Lets a batch leave before the thread is busy packing the next. */
const SEND_OFF_MS = 4;

/** The account or the book has changed under the round, or sync was turned off. Nothing is wrong. */
export class RoundOutdated extends Error {}

/** For a request that is made ahead of its turn. If the round fails first, nobody will be there to hear of this one. */
function early<Reply>(request: Promise<Reply>): Promise<Reply> {
  request.catch(() => undefined);
  return request;
}

/**
 * One exchange with the server. It fetches, then sends, and goes round again if the server had news in between.
 * While one page is being written, the next is already on the network.
 */
export class Round {
  private binding: Binding;
  private wasDeferred = false;

  constructor(private readonly options: RoundOptions) {
    this.binding = options.binding;
  }

  /** With a signal, it first waits for a change on the server, until the signal is aborted. */
  async run(waitUntil?: AbortSignal): Promise<void> {
    try {
      await this.exchange(waitUntil);
    } catch (error) {
      if (!(error instanceof BackendError && error.code === 'stale_cursor')) throw error;
      this.binding = await this.write((writer) => startOver(writer, this.binding.userId));
      await this.exchange();
    }
    await this.write((writer) => this.note(writer, { syncedAt: writer.now.toISOString() }));
  }

  private async exchange(waitUntil?: AbortSignal): Promise<void> {
    this.wasDeferred = false;
    await this.pull(waitUntil);
    await this.push();
    if (this.wasDeferred) await this.exchange();
  }

  private async pull(waitUntil?: AbortSignal): Promise<void> {
    const request = { since: this.binding.cursor, wait: waitUntil && SYNC_LIMITS.waitSeconds };
    const first = this.call((api) => api.pull(request, waitUntil ?? this.options.signal));
    if ((await first).cursor === this.binding.cursor) return;
    const download: Download = { next: first, done: 0 };
    while (download.next) {
      const page = await download.next;
      await this.write((writer) => writer.inBulk(() => this.fillCommit(writer, page, download)));
    }
  }

  /** A commit costs more as the book grows. So later pages share one, while they keep coming and no screen is waiting. */
  private async fillCommit(writer: Writer, first: PullReply, download: Download): Promise<void> {
    const commitAt = download.done + Math.min(download.done * 2, MOST_IN_A_COMMIT);
    for (let page: PullReply | void = first; page;) {
      await this.takePage(writer, page, download);
      if (download.done >= commitAt || this.options.book.isWaitedFor()) return;
      page = await Promise.race([download.next?.catch(() => undefined), pause(NEXT_PAGE_MS)]);
    }
  }

  private async takePage(writer: Writer, page: PullReply, download: Download): Promise<void> {
    const { signal, onProgress } = this.options;
    const { records, unreadable, cursor, more, remaining } = page;
    download.next = more ? early(this.call((api) => api.pull({ since: cursor }, signal))) : undefined;
    const total = download.done + records.length + remaining;
    onProgress({ direction: 'down', done: download.done, total });
    // The request leaves, and the screen gets a turn, before the page is written.
    if (more) await pause(0);
    await receive(writer, records);
    await setAsideWhole(writer, unreadable);
    if (!more) await followMerges(writer);
    await this.note(writer, { cursor });
    download.done += records.length;
    onProgress({ direction: 'down', done: download.done, total });
  }

  private async push(): Promise<void> {
    const { book, signal, onProgress } = this.options;
    const total = await book.read(countQueued);
    let inFlight: { sent: Queued[]; reply: Promise<PushReply> } | undefined;
    let done = 0;
    let batch = total > 0 ? await book.read((db) => batchAfter(db, 0)) : [];

    while (batch.length > 0 || inFlight) {
      onProgress({ direction: 'up', done, total: Math.max(done, total) });
      const previous = inFlight;
      const sent = await this.withoutOversized(batch);
      inFlight =
        sent.length > 0
          ? { sent, reply: early(this.call((api) => api.push(sent, this.binding.cursor, signal))) }
          : undefined;
      if (total > batch.length) await pause(SEND_OFF_MS);
      if (previous) {
        await this.settle(previous.sent, await previous.reply);
        done += previous.sent.length;
      }
      const last = batch.at(-1);
      batch = last ? await book.read((db) => batchAfter(db, last.place)) : [];
    }
  }

  /** A record far past the limit would have the whole request refused, so it is not sent. */
  private async withoutOversized(batch: Queued[]): Promise<Queued[]> {
    const fits = ({ bytes }: Queued): boolean => bytes <= SYNC_LIMITS.dataBytes;
    for (const record of batch) if (!fits(record)) await this.write((writer) => reject(writer, record, 'too_large'));
    return batch.filter(fits);
  }

  private settle(sent: Queued[], { results, span }: PushReply): Promise<void> {
    return this.write(async (writer) => {
      await setPending(writer, false, stillAsSent(sent.filter((_, index) => results[index]?.status === 'applied')));
      for (const [index, record] of sent.entries()) {
        const result = results[index];
        if (result?.status === 'deferred') this.wasDeferred = true;
        if (result?.status === 'rejected') await reject(writer, record, result.reason);
      }
      await receive(
        writer,
        results.flatMap((result) => (result.status === 'superseded' && result.winner) || [])
      );
      if (span.from === this.binding.cursor) await this.note(writer, { cursor: span.to });
    });
  }

  private async call<Reply>(request: (api: BackendApi) => Promise<Reply>): Promise<Reply> {
    const { membership, mayGoOn } = this.options;
    if (!mayGoOn() || membership.state().account?.userId !== this.binding.userId) throw new RoundOutdated();
    return membership.call(request);
  }

  private write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result> {
    return this.options.book.write(async (writer) => {
      const binding = await readDeviceValue(writer.db, 'binding');
      if (binding?.id !== this.binding.id) throw new RoundOutdated();
      this.binding = binding;
      return work(writer);
    });
  }

  private async note(writer: Writer, change: Partial<Binding>): Promise<void> {
    this.binding = { ...this.binding, ...change };
    await writeDeviceValue(writer.db, 'binding', this.binding);
    writer.topics.add('sync');
  }
}
