import { APPLICATION_ID, type Intent } from '../model/intent';
import type { Target } from '../model/target';

/** `intent:` and `android-app:` URIs embed intents that no rule here has seen. */
const REFUSED_SCHEMES = [
  'javascript',
  'file',
  'data',
  'intent',
  'android-app',
  APPLICATION_ID,
];

/** These would place a call with Keyhop's permission. */
const REFUSED_ACTION_PREFIX = 'android.intent.action.CALL';

function isUriSafe(uri: string): boolean {
  // Browsers ignore whitespace and control characters in a scheme.
  const visibleUri = uri.replace(/[^!-\uffff]/g, '').toLowerCase();
  const isOwnProvider = /^content:\/\/([^/]*@)?app\.keyhop\b/.test(visibleUri);
  return (
    !isOwnProvider &&
    !REFUSED_SCHEMES.some(scheme => visibleUri.startsWith(`${scheme}:`))
  );
}

function isIntentSafe(intent: Intent): boolean {
  return (
    intent.packageName !== APPLICATION_ID &&
    !intent.action?.startsWith(REFUSED_ACTION_PREFIX) &&
    isUriSafe(intent.data ?? '')
  );
}

/** Whether Keyhop may save, restore and launch `target`. */
export function isTargetSafe(target: Target): boolean {
  switch (target.type) {
    case 'app':
      return isIntentSafe({ packageName: target.packageName });
    case 'deeplink':
    case 'url':
      return isIntentSafe({
        data: target.url,
        packageName: target.packageName,
      });
    case 'intent':
      return isIntentSafe(target.intent);
    default:
      return true;
  }
}
