import type { UseQueryResult } from '@tanstack/react-query';
import { WORK_TABLES } from '@/constants/book';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import type { RecoveredClient } from '@/services/recovered.service';

export function useRecovered(): UseQueryResult<RecoveredClient[] | null> {
  return useBookQuery([WORK_TABLES, 'recovered'], useServices().recovered.list);
}
