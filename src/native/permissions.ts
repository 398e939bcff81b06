import type { Permissions } from '../services/permissions';
import { getPermissionStatus } from './permission-status';
import NativePermissions from './specs/NativePermissions';

export const permissions: Permissions = {
  getStatus: async id =>
    getPermissionStatus(await NativePermissions.getState(id)),
  request: id => NativePermissions.request(id),
  openAppSettings: () => NativePermissions.openAppSettings(),
};
