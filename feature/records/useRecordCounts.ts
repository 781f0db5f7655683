import { WORK_TABLES } from '@/constants/book';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';

/** Puts counts by table into words, such as "2 visits, 1 care note". */
export function useRecordCounts(): (counts: Record<string, number | undefined>) => string {
  const t = useWords();
  const format = useFormat();
  return (counts) =>
    format.list(
      WORK_TABLES.flatMap((table) => {
        const count = counts[table];
        return count === undefined ? [] : t(`records.${table}.count`, { count });
      })
    );
}
