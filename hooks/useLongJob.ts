import { useState } from 'react';
import { useOneAtATime } from './useOneAtATime';

export type LongJob<Input = void> = ReturnType<typeof useOneAtATime<Input>> & {
  /** How much of it is done, from 0 to 1, while it runs. */
  share?: number;
};

export function useLongJob<Input = void>(
  work: (onProgress: (share: number) => void, input: Input) => Promise<unknown>
): LongJob<Input> {
  const [share, setShare] = useState(0);
  const job = useOneAtATime((input: Input) => {
    setShare(0);
    return work(setShare, input);
  });
  return { ...job, share: job.isRunning ? share : undefined };
}
