export type PermissionKind = 'bluetooth' | 'location' | 'backgroundLocation' | 'notifications';

/** A `blocked` permission can be granted only in system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions extends Record<PermissionKind, PermissionStatus> {
  isLocationPrecise: boolean;
  isLocationServiceOn: boolean;
  /** False where Android may deliver a scheduled notification late. */
  canScheduleExactAlarms: boolean;
}

export type SettingsPage = 'app' | 'alarms' | 'bluetooth' | 'location' | 'notifications';

export interface PermissionProvider {
  /** Never shows a prompt. */
  getPermissions(): Promise<Permissions>;
  /** Shows the system prompt and resolves when it has been answered. */
  requestPermission(kind: PermissionKind): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
}
