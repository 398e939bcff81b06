import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/**
 * Returns `text` once it has rested, or at once when it is empty. `useDeferredValue` does not
 * fit: FlashList resizes its layouts while it renders, and throws "index out of bounds" later
 * if React discards that render.
 */
export function useFilterQuery(text: string): string {
  const [query, setQuery] = useState(text);
  if (text === '' && query !== '') {
    setQuery('');
  }
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return query;
}
