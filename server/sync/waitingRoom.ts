export interface Watch {
  /** Waits for a reason to look again: a wake-up since the last call, or the end of the wait. After that, false. */
  next(): Promise<boolean>;
  end(): void;
}

/** The long polls of one instance. */
export interface WaitingRoom {
  watch(accountId: string, seconds: number, signal?: AbortSignal): Watch;
  /** Without an account, wakes everyone. */
  wake(accountId?: string): void;
  /** Ends the waits, and allows no more. */
  close(): void;
  isClosed(): boolean;
}

interface Waiter {
  wake(): void;
  end(): void;
}

export function createWaitingRoom(): WaitingRoom {
  const waiters = new Map<string, Set<Waiter>>();
  const everyone = (): Waiter[] => [...waiters.values()].flatMap((ofAccount) => [...ofAccount]);
  let closed = false;

  function watch(accountId: string, seconds: number, signal?: AbortSignal): Watch {
    if (closed || seconds === 0) return { next: async () => false, end() {} };
    let woken = false;
    let resume: (() => void) | undefined;

    function wake(): void {
      woken = true;
      resume?.();
    }

    function end(): void {
      if (!ofAccount.delete(waiter)) return;
      if (ofAccount.size === 0) waiters.delete(accountId);
      clearTimeout(timer);
      signal?.removeEventListener('abort', end);
      wake();
    }

    async function next(): Promise<boolean> {
      if (!woken && !ofAccount.has(waiter)) return false;
      if (!woken) await new Promise<void>((resolve) => (resume = resolve));
      woken = false;
      return true;
    }

    const waiter = { wake, end };
    const ofAccount = (waiters.get(accountId) ?? new Set<Waiter>()).add(waiter);
    waiters.set(accountId, ofAccount);
    const timer = setTimeout(end, seconds * 1000);
    signal?.addEventListener('abort', end);
    return { next, end };
  }

  return {
    watch,
    wake(accountId) {
      for (const waiter of accountId ? (waiters.get(accountId) ?? []) : everyone()) waiter.wake();
    },
    close() {
      closed = true;
      for (const waiter of everyone()) waiter.end();
    },
    isClosed: () => closed,
  };
}
