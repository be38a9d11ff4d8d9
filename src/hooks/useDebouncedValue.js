import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** Returns `value` once it has been unchanged for TYPING_PAUSE_MS. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
