import type {
  PermissionKind,
  PermissionProvider,
  Permissions,
  PermissionStatus,
  SettingsPage,
} from '../../src/adapters/PermissionProvider';

export function buildPermissions(status: PermissionStatus): Permissions {
  return {
    bluetooth: status,
    location: status,
    backgroundLocation: status,
    notifications: status,
    isLocationPrecise: true,
    isLocationServiceOn: true,
    canScheduleExactAlarms: true,
  };
}

export class FakePermissionProvider implements PermissionProvider {
  current = buildPermissions('granted');
  /** How the user answers each system prompt. */
  promptResult: PermissionStatus = 'granted';
  readonly requestedKinds: PermissionKind[] = [];
  readonly openedPages: SettingsPage[] = [];

  async getPermissions(): Promise<Permissions> {
    return { ...this.current };
  }

  async requestPermission(kind: PermissionKind): Promise<void> {
    this.requestedKinds.push(kind);
    if (this.current[kind] === 'requestable') this.current[kind] = this.promptResult;
  }

  async openSettings(page: SettingsPage): Promise<void> {
    this.openedPages.push(page);
  }
}
