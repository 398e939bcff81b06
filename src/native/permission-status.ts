import type { PermissionStatus } from '../services/permissions';
import type { PermissionState } from './specs/NativePermissions';

/** Android stops showing a permission's dialog after two refusals. */
const REQUEST_COUNT_TO_BLOCK = 2;

/** Infers the status, because Android reports neither `blocked` nor `restricted`. */
export function getPermissionStatus(state: PermissionState): PermissionStatus {
  if (state.isGranted) {
    return 'granted';
  }
  if (state.isSpecialAccess) {
    // App info offers "Allow restricted settings" only after a first attempt.
    return state.isRestrictable && state.requestCount > 0
      ? 'restricted'
      : 'denied';
  }
  // The rationale flag is also false before the first refusal.
  const isBlocked =
    !state.shouldShowRationale && state.requestCount >= REQUEST_COUNT_TO_BLOCK;
  return isBlocked ? 'blocked' : 'denied';
}
