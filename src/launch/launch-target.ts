import { t } from '../i18n';
import type { Target } from '../model/target';
import type { Services } from '../services';
import { getErrorCode, ServiceError } from '../services/service-error';
import {
  createEmailIntent,
  createSmsIntent,
  createViewIntent,
} from './intents';
import { isTargetSafe } from './target-safety';

/** Tries each target in order, and rejects with the last one's error. */
async function launchFirstAvailable(
  services: Services,
  targets: Target[],
): Promise<void> {
  let lastError: unknown = new ServiceError('no_handler', 'targets is empty');
  for (const target of targets) {
    try {
      return await launchTarget(services, target);
    } catch (error) {
      lastError = error;
    }
  }
  throw lastError;
}

/** Opens `target`, or rejects with a `ServiceErrorCode`. */
export async function launchTarget(
  services: Services,
  target: Target,
): Promise<void> {
  if (!isTargetSafe(target)) {
    throw new ServiceError('refused', `unsafe target of type ${target.type}`);
  }
  const { launcher } = services;
  switch (target.type) {
    case 'app':
      return launcher.startApp(target);
    case 'deeplink':
      return launcher.startIntent(
        createViewIntent(target.url, target.packageName),
      );
    case 'url':
      return target.packageName
        ? launchFirstAvailable(services, [
            { ...target, type: 'deeplink' },
            { type: 'url', url: target.url },
          ])
        : launcher.startIntent(createViewIntent(target.url));
    case 'intent':
      return launcher.startIntent(target.intent);
    case 'task':
      return services.tasker.runTask(target.taskName);
    case 'call':
      return launcher.placeCall(target.phoneNumber);
    case 'sms':
      return launcher.startIntent(createSmsIntent(target.phoneNumber));
    case 'email':
      return launcher.startIntent(createEmailIntent(target.address));
    case 'file':
      return launcher.openFile(target.uri, target.mimeType);
    case 'conversation':
      return services.chats.openConversation(target.conversationKey);
    case 'partner_shortcut':
      return services.appShortcuts.startPartnerShortcut(
        target.packageName,
        target.shortcutId,
      );
    case 'fallback':
      return launchFirstAvailable(services, target.targets);
  }
}

/** The message that tells the user why a launch failed. */
export function describeLaunchFailure(error: unknown): string {
  const code = getErrorCode(error);
  return code === 'unknown' || code === 'unavailable' || code === 'too_large'
    ? t('common.launchFailure.other')
    : t(`common.launchFailure.${code}`);
}
