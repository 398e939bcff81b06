import type { Shortcut } from '../../model/shortcut';
import type { SourceId } from '../../model/source';
import type { SystemUsage } from '../../search';
import type { InstalledApp } from '../../services/apps';
import type {
  PermissionId,
  PermissionStatus,
} from '../../services/permissions';
import type { RootState } from '../types';

const NO_SHORTCUTS: readonly Shortcut[] = [];
const NO_USAGE = new Map<string, SystemUsage>();

export function selectDeviceShortcuts(
  state: RootState,
  source: SourceId,
): readonly Shortcut[] {
  return state.catalog.sources[source]?.shortcuts ?? NO_SHORTCUTS;
}
export function selectInstalledApps(state: RootState): readonly InstalledApp[] {
  return state.catalog.apps;
}
export function selectSystemUsage(
  _state: RootState,
): ReadonlyMap<string, SystemUsage> {
  return NO_USAGE;
}
export function selectIsCatalogLoading(_state: RootState): boolean {
  return false;
}
export function selectPermissionStatus(
  state: RootState,
  id: PermissionId,
): PermissionStatus | undefined {
  return state.catalog.permissions[id];
}
