import type { Icon } from '../model/icon';
import type { SuggestionRequest } from '../services/backend';

/** How an app prefers to receive a query: `ACTION_VIEW`, `ACTION_SEARCH` or `ACTION_SEND`. */
type LaunchMode = 'link' | 'search_intent' | 'shared_text';

/** The fields that decide which intents a query becomes. */
export interface ProviderEndpoint {
  packageName?: string;
  /** The search activity, for an app that is not in the catalog. */
  className?: string;
  /** `link` when absent. */
  launchMode?: LaunchMode;
  /** The link that any app may open, usually the browser. */
  urlTemplate?: string;
  /** Replaces `urlTemplate` for the app itself, such as a `geo:` link. */
  appUrlTemplate?: string;
}

export interface ProviderDefinition extends ProviderEndpoint {
  /** Stored data refers to it, so it never changes. */
  id: string;
  name: string;
  keywords: readonly string[];
  /** `web` marks a general search engine; `video` selects video suggestions. */
  category?: SuggestionRequest['kind'];
  /** Shown while the app is not installed. */
  icon?: Icon;
}

/** A definition combined with the installed apps and the user's choices. */
export interface SearchProvider extends ProviderDefinition {
  icon: Icon;
  isCustom: boolean;
  isInstalled: boolean;
  isEnabled: boolean;
  /** Enter uses it when nothing matches. Exactly one provider is the default. */
  isDefault: boolean;
}
