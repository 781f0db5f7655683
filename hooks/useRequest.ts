import { BackendError } from '@/services/ports/backendApi';
import { useOneAtATime } from './useOneAtATime';
import { useWords } from './useWords';

export interface Request {
  /** Runs one action at a time. A press while one is under way does nothing. */
  run(action: () => Promise<unknown>, name?: string): void;
  isRunning(name?: string): boolean;
  /** Why the last action failed, in the user's language. */
  failure?: string;
}

export function useRequest(): Request {
  const t = useWords();
  const { start, isRunning, input, error } = useOneAtATime(
    ({ action }: { action(): Promise<unknown>; name?: string }) => action()
  );

  function describe(failure: Error): string {
    if (!(failure instanceof BackendError)) return t('errors.unknown');
    const { code, retryAfterSeconds } = failure;
    return retryAfterSeconds ? t('errors.retryIn', { count: Math.ceil(retryAfterSeconds / 60) }) : t(`errors.${code}`);
  }

  return {
    run: (action, name) => start({ action, name }),
    isRunning: (name) => isRunning && input?.name === name,
    failure: error ? describe(error) : undefined,
  };
}
