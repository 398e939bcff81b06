import { ACTION_VIEW, type Intent } from '../model/intent';

const ACTION_SENDTO = 'android.intent.action.SENDTO';

export function createViewIntent(url: string, packageName?: string): Intent {
  return { action: ACTION_VIEW, data: url, packageName };
}

export function createSmsIntent(phoneNumber: string): Intent {
  return {
    action: ACTION_SENDTO,
    data: `smsto:${encodeURIComponent(phoneNumber)}`,
  };
}

export function createEmailIntent(address: string): Intent {
  // Mail apps expect a literal @, while ? and & would add headers.
  const encodedAddress = address.split('@').map(encodeURIComponent).join('@');
  return { action: ACTION_SENDTO, data: `mailto:${encodedAddress}` };
}
