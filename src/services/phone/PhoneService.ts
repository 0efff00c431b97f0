import type { PhoneProblem } from './phoneProblems';
import type { AppState } from '../../adapters/AppLifecycle';
import type { PermissionKind } from '../../adapters/PermissionProvider';
import type { PhoneState } from '../../store/phoneStore';
import type { ServiceContext } from '../runtime/ServiceContext';

/** Keeps `phoneStore` current, and is the one place that requests permissions. */
export class PhoneService {
  private isSubscribedToBluetooth = false;

  constructor(private readonly context: ServiceContext) {}

  /** Publishes the initial state, which starts every service that depends on it. */
  startMonitoring(): void {
    const { lifecycle } = this.context.adapters;
    lifecycle.subscribeToAppState((appState) => this.handleAppState(appState));
    this.handleAppState(lifecycle.getAppState());
    this.subscribeToBluetooth();
  }

  async refreshPermissions(): Promise<void> {
    this.updateState({ permissions: await this.context.adapters.permissions.getPermissions() });
    this.subscribeToBluetooth();
  }

  async requestPermission(kind: PermissionKind): Promise<void> {
    await this.context.adapters.permissions.requestPermission(kind);
    await this.refreshPermissions();
  }

  /** Shows the prompt or opens the settings page that fixes `problem`. */
  async resolveProblem(problem: Exclude<PhoneProblem, 'bluetooth_unsupported'>): Promise<void> {
    const { permissions } = this.context.adapters;
    switch (problem) {
      case 'bluetooth_off':
        return permissions.openSettings('bluetooth');
      case 'location_off':
        return permissions.openSettings('location');
      case 'location_approximate':
        return permissions.openSettings('app');
      case 'bluetooth_refused':
        return this.obtainPermission('bluetooth');
      case 'location_refused':
        return this.obtainPermission('location');
      case 'background_location_refused':
        return this.obtainPermission('backgroundLocation');
      case 'notifications_refused':
        return this.obtainPermission('notifications');
    }
  }

  private obtainPermission(kind: PermissionKind): Promise<void> {
    const { adapters, phoneStore } = this.context;
    return phoneStore.getState().permissions[kind] === 'requestable'
      ? this.requestPermission(kind)
      : adapters.permissions.openSettings(kind === 'notifications' ? 'notifications' : 'app');
  }

  private handleAppState(appState: AppState): void {
    this.updateState({ appState });
    this.context.events.emitEvent('appStateChanged', appState);
    if (appState === 'foreground') {
      void this.context.tasks.runTask('Permission refresh', () => this.refreshPermissions());
    }
  }

  /** Waits for the permission, because the subscription itself would show the iOS prompt. */
  private subscribeToBluetooth(): void {
    const { adapters, phoneStore } = this.context;
    if (this.isSubscribedToBluetooth) return;
    if (phoneStore.getState().permissions.bluetooth !== 'granted') return;
    this.isSubscribedToBluetooth = true;
    adapters.ble.subscribeToState((bluetoothState) => this.updateState({ bluetoothState }));
  }

  private updateState(changes: Partial<PhoneState>): void {
    this.context.scheduler.runDueTasks();
    this.context.phoneStore.setState(changes);
    this.context.events.emitEvent('phoneStateChanged');
  }
}
