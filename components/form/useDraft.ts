import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Where a form keeps what is typed, so that it outlives the app. */
export interface DraftStore {
  /** What was typed when the form was last open. */
  values?: object;
  keep(values: object): Promise<void>;
  drop(): Promise<void>;
}

/** A full disk is told at Save, and the form holds the text until then. */
const ignore = (): void => undefined;

/** Fills a form from its draft, and keeps the draft in step with it until it is stopped or dropped. */
export function useDraft<Typed extends FieldValues, Read>(
  form: UseFormReturn<Typed, unknown, Read>,
  store?: DraftStore
): { stop(): void; drop(): Promise<void> } {
  const [draft] = useState(store);
  const [ended] = useState(() => new AbortController());
  const { reset, subscribe, getValues } = form;
  const [opened] = useState(() => structuredClone(getValues()));

  useEffect(() => {
    if (!draft) return undefined;
    if (draft.values) reset({ ...opened, ...draft.values }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (!ended.signal.aborted) (isEqual(values, opened) ? draft.drop() : draft.keep(values)).catch(ignore);
      },
    });
  }, [draft, ended, opened, reset, subscribe]);

  const stop = (): void => ended.abort();
  return {
    stop,
    async drop() {
      stop();
      await draft?.drop().catch(ignore);
    },
  };
}
