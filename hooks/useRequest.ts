import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useWords } from '@/hooks/useWords';
import { BackendError } from '@/services/ports/backendApi';

export interface Request {
  /** Runs one action at a time. A press while one is under way does nothing. */
  run(action: () => Promise<unknown>, name?: string): void;
  isRunning(name?: string): boolean;
  /** Why the last action failed, in the user's language. */
  failure?: string;
}

export function useRequest(): Request {
  const t = useWords();
  const isBusy = useRef(false);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: ({ action }: { action(): Promise<unknown>; name?: string }) => action(),
    onSettled: () => void (isBusy.current = false),
    // An action may hold a password.
    gcTime: 0,
  });

  function describe(failure: Error): string {
    if (!(failure instanceof BackendError)) return t('errors.unknown');
    const { code, retryAfterSeconds } = failure;
    return retryAfterSeconds ? t('errors.retryIn', { count: Math.ceil(retryAfterSeconds / 60) }) : t(`errors.${code}`);
  }

  return {
    run(action, name) {
      if (isBusy.current) return;
      isBusy.current = true;
      mutate({ action, name });
    },
    isRunning: (name) => isPending && variables.name === name,
    failure: error ? describe(error) : undefined,
  };
}
