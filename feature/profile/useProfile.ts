import type { UseQueryResult } from '@tanstack/react-query';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import type { Profile } from '@/services/profile.service';

export function useProfile(): UseQueryResult<Profile | null> {
  return useBookQuery([['profile']], useServices().profile.get);
}
