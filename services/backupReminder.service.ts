import type { Book } from '@/db/book';
import { readDeviceValue, writeDeviceValue, type BackupMarks } from '@/db/deviceValues';
import { readBacklog } from '@/db/sync/backlog';
import { daysAfter } from '@/helpers/calendarDay';

const QUIET_DAYS = 30;

export interface BackupReminderService {
  /** Whether there are changes that exist only here, after 30 days with no export, sync or dismissal. */
  isDue(): Promise<boolean>;
  noteExport(): Promise<void>;
  dismiss(): Promise<void>;
}

export function createBackupReminderService(book: Book): BackupReminderService {
  let hasNotedChange = false;

  const mark = (change: (marks: BackupMarks, now: string) => BackupMarks): Promise<void> =>
    book.write(async ({ db, now, topics }) => {
      await writeDeviceValue(db, 'backup', change((await readDeviceValue(db, 'backup')) ?? {}, now.toISOString()));
      topics.add('backup');
    });

  book.onCommit((topics) => {
    if (hasNotedChange || !topics.has('queue')) return;
    hasNotedChange = true;
    mark((marks, now) => ({ changedAt: now, ...marks })).catch(() => (hasNotedChange = false));
  });

  return {
    isDue: () =>
      book.read(async (db) => {
        const { changedAt, exportedAt = changedAt, dismissedAt } = (await readDeviceValue(db, 'backup')) ?? {};
        const isRecent = (moment = ''): boolean => moment > daysAfter(book.now(), -QUIET_DAYS).toISOString();
        if (!changedAt || isRecent(exportedAt) || isRecent(dismissedAt)) return false;
        const { syncedAt, waiting, photos } = await readBacklog(db);
        return photos.overQuota > 0 || (!isRecent(syncedAt) && waiting + photos.toSend > 0);
      }),

    noteExport() {
      hasNotedChange = false;
      return mark((_, now) => ({ exportedAt: now }));
    },
    dismiss: () => mark((marks, now) => ({ ...marks, dismissedAt: now })),
  };
}
