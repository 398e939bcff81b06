import type { Shortcut } from '../model/shortcut';
import { normalizeText } from '../search';
import type { SearchProvider } from './provider';

/** Typed text that starts with a provider's keyword and a space. */
export interface QueryScope {
  provider: SearchProvider;
  /** The text after the keyword, trimmed. It is empty until the user types it. */
  query: string;
}

/** A keyword that every provider has, so that one without keywords can be scoped. */
function getNameKeyword({ name }: SearchProvider): string {
  return `@${name.replace(/\s/g, '').toLowerCase()}`;
}

export function findProviderByKeyword(
  providers: readonly SearchProvider[],
  keyword: string,
): SearchProvider | undefined {
  const lowerCaseKeyword = keyword.toLowerCase();
  return providers.find(provider =>
    [...provider.keywords, getNameKeyword(provider)].some(
      candidate => candidate.toLowerCase() === lowerCaseKeyword,
    ),
  );
}

export function parseScope(
  text: string,
  providers: readonly SearchProvider[],
): QueryScope | undefined {
  const match = /^\s*(\S+)\s/.exec(text);
  const provider = match && findProviderByKeyword(providers, match[1]);
  return provider
    ? { provider, query: text.slice(match[0].length).trim() }
    : undefined;
}

/** The text that `parseScope` reads as this scope. */
export function formatScope({ provider, query }: QueryScope): string {
  return `${provider.keywords[0] ?? getNameKeyword(provider)} ${query}`;
}

/**
 * Whether a search result keeps Enter although `text` reads as `scope`. It does
 * when the user is typing its title, as with "yt music" for YT Music.
 */
export function outranksScope(
  shortcut: Shortcut,
  text: string,
  scope: QueryScope,
): boolean {
  const title = normalizeText(shortcut.title);
  const typedText = normalizeText(text.trim());
  return scope.query === '' ? title === typedText : title.startsWith(typedText);
}
