import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { asTimePasses } from '@/hooks/asTimePasses';
import { refreshBookQueries } from '@/hooks/useBookQuery';
import type { Services } from '@/services';
import { mirrorProfile } from '@/store/preferences';
import { useToday } from '@/store/today';

/** What fails here is made up by the next commit or the next day. */
const ignore = (): void => undefined;

/** Long enough for the first screen to be drawn and used. */
const TIDY_AFTER_MS = 5000;

/** Keeps the screens in step with the book's commits and with the calendar, and purges at start and each new day. */
export function useFollowBook({ book, profile, clientPhotos }: Services): void {
  const queries = useQueryClient();

  useEffect(
    () =>
      book.onCommit((tables) => {
        refreshBookQueries(queries, tables);
        if (tables.has('profile')) profile.get().then(mirrorProfile, ignore);
      }),
    [book, profile, queries]
  );

  useEffect(() => {
    function followDay(): void {
      if (useToday.getState() === book.today()) return;
      useToday.setState(book.today(), true);
      refreshBookQueries(queries, new Set(['visits']));
    }
    // A notification can launch the app long before it is shown.
    followDay();
    return asTimePasses(followDay);
  }, [book, queries]);

  useEffect(() => void clientPhotos.recoverShot().catch(ignore), [clientPhotos]);

  const today = useToday();
  useEffect(() => {
    const timer = setTimeout(() => book.purge().then(clientPhotos.tidy).catch(ignore), TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [book, clientPhotos, today]);
}
