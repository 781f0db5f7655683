import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';

/** State that takes a new value only once typing has paused. */
export function useDebounced<Value>(initial: Value, ms = SEARCH_DEBOUNCE_MS): [Value, (value: Value) => void] {
  const [value, setValue] = useState(initial);
  const setLater = useMemo(() => debounce(setValue, ms), [ms]);
  useEffect(() => setLater.cancel, [setLater]);
  return [value, setLater];
}
