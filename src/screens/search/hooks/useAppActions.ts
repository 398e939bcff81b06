import Info from 'lucide-react-native/icons/info';
import PackageX from 'lucide-react-native/icons/package-x';
import Zap from 'lucide-react-native/icons/zap';
import { t } from '../../../i18n';
import type { Shortcut } from '../../../model/shortcut';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { useAppSelector, useServices } from '../../../store/hooks';
import { launch } from '../../../store/search/launch';
import { selectHiddenIds } from '../../../store/search/ranking-selectors';
import { selectSourceShortcuts } from '../../../store/search/source-selectors';
import type { RunLaunch } from './useLaunch';
import type { SheetEntry } from './useSheetActions';

interface AppActions {
  appShortcuts: SheetEntry[];
  systemActions: SheetEntry[];
}

/** The sheet entries that only an installed app has. */
export function useAppActions(
  { source, target }: Shortcut,
  runLaunch: RunLaunch,
): AppActions {
  const { apps } = useServices();
  const installedApps = useAppSelector(selectInstalledApps);
  const hiddenIds = useAppSelector(selectHiddenIds);
  const allAppShortcuts = useAppSelector(state =>
    selectSourceShortcuts(state, 'app_shortcut'),
  );
  if (source !== 'app' || target.type !== 'app') {
    return { appShortcuts: [], systemActions: [] };
  }

  const { packageName, userSerial } = target;
  // App shortcuts open in the user's own profile, so a work app has none.
  const appShortcuts = allAppShortcuts
    .filter(
      shortcut =>
        userSerial === undefined &&
        shortcut.packageName === packageName &&
        !hiddenIds.has(shortcut.id),
    )
    .map(shortcut => ({
      icon: Zap,
      label: shortcut.title,
      onPress: () =>
        runLaunch(
          launch({
            target: shortcut.target,
            choice: { id: shortcut.id, query: '' },
          }),
        ),
    }));

  const systemActions: SheetEntry[] = [
    {
      icon: Info,
      label: t('search.sheet.appInfo'),
      onPress: () => runLaunch(() => apps.openAppInfo(packageName, userSerial)),
    },
  ];
  if (
    installedApps.some(app => app.packageName === packageName && !app.isSystem)
  ) {
    systemActions.push({
      icon: PackageX,
      label: t('search.sheet.uninstall'),
      isDestructive: true,
      onPress: () =>
        runLaunch(() => apps.requestUninstall(packageName, userSerial)),
    });
  }
  return { appShortcuts, systemActions };
}
