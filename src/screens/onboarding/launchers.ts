/** The launchers that have their own set-up steps. */
const PACKAGE_NAMES = {
  pixel: ['com.google.android.apps.nexuslauncher'],
  oneUi: ['com.sec.android.app.launcher'],
  nova: ['com.teslacoilsw.launcher'],
  lawnchair: ['app.lawnchair', 'app.lawnchair.play'],
  niagara: ['bitpit.launcher'],
  other: [] as string[],
};

export type LauncherId = keyof typeof PACKAGE_NAMES;

export const LAUNCHER_IDS = Object.keys(PACKAGE_NAMES) as LauncherId[];

export function identifyLauncher(packageName: string | null): LauncherId {
  return (
    LAUNCHER_IDS.find(id => PACKAGE_NAMES[id].includes(packageName ?? '')) ??
    'other'
  );
}
