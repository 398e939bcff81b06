import dayjs from 'dayjs';
import { t } from '../i18n';
import type { Icon } from '../model/icon';
import type { IntegrationItem } from '../model/integration';
import { createShortcutId, type Shortcut } from '../model/shortcut';
import type { Target } from '../model/target';
import type { Provider } from './catalog';
import { describeEventTime, type TimeContext } from './event-time';

interface ShortcutContext extends TimeContext {
  icon: Icon;
  isStale: boolean;
}

export function createItemShortcutId(
  providerId: string,
  itemId: string,
): string {
  return createShortcutId('integration', `${providerId}:${itemId}`);
}

function createTarget(item: IntegrationItem, packageName: string): Target {
  const { title, webUrl, appUrl } = item;
  if (webUrl === undefined) {
    return { type: 'task', taskName: title };
  }
  const webTarget: Target = { type: 'url', url: webUrl, packageName };
  return appUrl === undefined
    ? webTarget
    : {
        type: 'fallback',
        targets: [{ type: 'deeplink', url: appUrl, packageName }, webTarget],
      };
}

export function createItemShortcuts(
  provider: Provider,
  items: readonly IntegrationItem[],
  { icon, isStale, ...timeContext }: ShortcutContext,
): Shortcut[] {
  // Translated once, since a call of `t` costs more than the rest of an item.
  const kindLabels = t('integrations.kinds', { returnObjects: true });
  const staleLabel = isStale && t('integrations.stale');

  return items.map(item => {
    const { start, end, detail } = item;
    const label =
      start === undefined || end === undefined
        ? kindLabels[item.kind]
        : describeEventTime(start, end, timeContext);
    return {
      id: createItemShortcutId(provider.id, item.id),
      source: 'integration',
      providerId: provider.id,
      title: item.title,
      subtitle: [staleLabel, label, detail].filter(Boolean).join(' · '),
      tag: provider.shortName ?? provider.name,
      keywords: detail ? [detail] : [],
      icon,
      target: createTarget(item, provider.packageNames[0]),
      expiresAt: end === undefined ? undefined : dayjs(end).valueOf(),
    };
  });
}
