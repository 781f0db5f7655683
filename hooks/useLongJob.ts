import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

export interface LongJob {
  /** Does nothing while the job is running. */
  start(): void;
  /** How much of it is done, from 0 to 1, while it runs. */
  share?: number;
  error: Error | null;
}

export function useLongJob(work: (onProgress: (share: number) => void) => Promise<unknown>): LongJob {
  const [share, setShare] = useState(0);
  const isBusy = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => work(setShare),
    onSettled: () => void (isBusy.current = false),
    // The work may hold a whole file.
    gcTime: 0,
  });
  return {
    start() {
      if (isBusy.current) return;
      isBusy.current = true;
      setShare(0);
      mutate();
    },
    share: isPending ? share : undefined,
    error,
  };
}
