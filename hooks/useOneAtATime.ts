import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

interface OneAtATime<Input> {
  /** Does nothing while the work is running, however quickly a second press follows the first. */
  start(input: Input): void;
  isRunning: boolean;
  /** What the work was last started with. */
  input?: Input;
  error: Error | null;
}

export function useOneAtATime<Input>(work: (input: Input) => Promise<unknown>): OneAtATime<Input> {
  const isBusy = useRef(false);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: work,
    onSettled: () => void (isBusy.current = false),
    // The work may hold a password or a whole file.
    gcTime: 0,
  });
  return {
    start(input) {
      if (isBusy.current) return;
      isBusy.current = true;
      mutate(input);
    },
    isRunning: isPending,
    input: variables,
    error,
  };
}
