import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/**
 * Returns `text` once it has rested, or at once when it is empty. Filtering renders
 * a screenful of rows, which must not be deferred (see `useValueAfterPaint`).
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
