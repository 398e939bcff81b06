import type { Target } from '../model/target';
import type { ProviderEndpoint } from './provider';
import { fillTemplate, isWebTemplate } from './url-template';

const ACTION_SEARCH = 'android.intent.action.SEARCH';
const ACTION_SEND = 'android.intent.action.SEND';
const EXTRA_QUERY = 'query';
const EXTRA_TEXT = 'android.intent.extra.TEXT';

/** The ways to hand `query` to the app itself, its preferred way first. */
function listAppTargets(endpoint: ProviderEndpoint, query: string): Target[] {
  const { packageName, className, launchMode = 'link' } = endpoint;
  const template = endpoint.appUrlTemplate ?? endpoint.urlTemplate;
  const links: Target[] = template
    ? [{ type: 'deeplink', url: fillTemplate(template, query), packageName }]
    : [];
  const searchIntent: Target = {
    type: 'intent',
    intent: {
      action: ACTION_SEARCH,
      packageName,
      className,
      extras: [{ key: EXTRA_QUERY, type: 'string', value: query }],
    },
  };
  const sharedText: Target = {
    type: 'intent',
    intent: {
      action: ACTION_SEND,
      mimeType: 'text/plain',
      packageName,
      extras: [{ key: EXTRA_TEXT, type: 'string', value: query }],
    },
  };

  switch (launchMode) {
    case 'link':
      return [...links, searchIntent];
    case 'search_intent':
      return [searchIntent, ...links];
    case 'shared_text':
      return [sharedText, ...links];
  }
}

/** Runs `query` in the provider's app, and else in whichever app opens its link. */
export function createSearchTarget(
  endpoint: ProviderEndpoint,
  query: string,
): Target {
  const { packageName, urlTemplate } = endpoint;
  const targets = packageName ? listAppTargets(endpoint, query) : [];
  if (urlTemplate) {
    targets.push({
      type: isWebTemplate(urlTemplate) ? 'url' : 'deeplink',
      url: fillTemplate(urlTemplate, query),
    });
  }
  return { type: 'fallback', targets };
}
