export const PERMISSION_IDS = [
  'usage',
  'contacts',
  'files',
  'notifications',
  'phone',
  'tasker',
] as const;
export type PermissionId = (typeof PERMISSION_IDS)[number];

/**
 * `blocked`: Android no longer shows the dialog ("don't ask again").
 * `restricted`: a sideloaded install that was refused a special access, and
 * needs "Allow restricted settings" first. App info resolves both.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'restricted';

export interface Permissions {
  getStatus(id: PermissionId): Promise<PermissionStatus>;
  /**
   * Shows the dialog and resolves on its answer, or opens the settings screen
   * of a special access and resolves at once. Read the status afterwards.
   */
  request(id: PermissionId): Promise<void>;
  /** Opens Keyhop's own App info screen. */
  openAppSettings(): Promise<void>;
}
