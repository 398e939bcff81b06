import type { EntryRequest } from '../services/host';
import type { RootRoutes } from './routes';

export interface StackRoute {
  name: string;
  key?: string;
  params?: object;
}

/** Screens that stand over another app until the next entry request. */
export const TRANSIENT_ROUTE_NAMES: readonly string[] = [
  'Overlay',
  'LaunchShortcut',
  'PickShortcut',
] satisfies (keyof RootRoutes)[];

/**
 * The stack for an entry request. Screens that are already open stay beneath
 * the new one, so that opening search never discards a half-filled form.
 */
export function getEntryRoutes(
  request: EntryRequest,
  currentRoutes: readonly StackRoute[],
  isOnboarded: boolean,
): StackRoute[] {
  const keptRoutes = currentRoutes.filter(
    route => !TRANSIENT_ROUTE_NAMES.includes(route.name),
  );
  const rootName = isOnboarded ? 'Tabs' : 'Onboarding';
  const appRoutes = ['Tabs', 'Onboarding'].includes(keptRoutes[0]?.name)
    ? keptRoutes
    : [{ name: rootName }, ...keptRoutes];

  switch (request.type) {
    case 'tabs':
      return appRoutes;
    case 'share': {
      const shared = { text: request.text, subject: request.subject };
      return [...appRoutes, { name: 'ShortcutEditor', params: { shared } }];
    }
    case 'overlay':
      return [
        ...keptRoutes,
        { name: 'Overlay', params: { text: request.text } },
      ];
    case 'launch': {
      const params = { shortcutId: request.shortcutId };
      return [...keptRoutes, { name: 'LaunchShortcut', params }];
    }
    case 'pick':
      return [...keptRoutes, { name: 'PickShortcut' }];
  }
}
