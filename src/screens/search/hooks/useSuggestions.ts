import { startTransition, useEffect, useState } from 'react';
import type { SuggestionRequest } from '../../../services/backend';
import { useServices } from '../../../store/hooks';

const DEBOUNCE_MS = 150;
const MAX_SUGGESTION_COUNT = 6;

type SuggestionKind = SuggestionRequest['kind'];

interface SuggestionResponse {
  query: string;
  kind: SuggestionKind;
  suggestions: string[];
}

/** While a request is under way, the previous suggestions that still fit stay. */
function listCurrentSuggestions(
  response: SuggestionResponse,
  query: string,
): string[] {
  const prefix = query.toLowerCase();
  return [...new Set(response.suggestions)]
    .filter(
      suggestion =>
        suggestion.toLowerCase() !== prefix &&
        (response.query === query ||
          suggestion.toLowerCase().startsWith(prefix)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Requests suggestions for `query` once it rests. A failure gives none, and no retry. */
export function useSuggestions(
  query: string,
  kind: SuggestionKind,
): SuggestionResponse | undefined {
  const { backend, deviceInfo } = useServices();
  const [response, setResponse] = useState<SuggestionResponse>();

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const request = { query, kind, language: deviceInfo.languageTag };
      const suggestions = await backend
        .getSuggestions(request, controller.signal)
        .catch(() => []);
      if (!controller.signal.aborted) {
        // A keystroke interrupts the rendering of the chips.
        startTransition(() => setResponse({ query, kind, suggestions }));
      }
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [backend, deviceInfo, query, kind]);

  return response?.kind === kind
    ? { ...response, suggestions: listCurrentSuggestions(response, query) }
    : undefined;
}
