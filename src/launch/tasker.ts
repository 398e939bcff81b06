import type { Target } from '../model/target';

/** The Play build first, then the build that Tasker sells directly. */
export const TASKER_PACKAGE_NAMES: readonly string[] = [
  'net.dinglisch.android.taskerm',
  'net.dinglisch.android.tasker',
];

export const TASKER_APP: Target = {
  type: 'fallback',
  targets: TASKER_PACKAGE_NAMES.map(packageName => ({
    type: 'app',
    packageName,
  })),
};

export const TASKER_LISTING: Target = {
  type: 'url',
  url: `https://play.google.com/store/apps/details?id=${TASKER_PACKAGE_NAMES[0]}`,
};
