import { t } from '../../i18n';
import type { HomeScreenShortcut } from '../../services/host';

/** The home-screen shortcut that opens the search overlay. */
export function createSearchShortcut(): HomeScreenShortcut {
  return { shortcutId: null, label: t('onboarding.launcher.searchShortcut') };
}
