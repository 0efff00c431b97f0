import { randomUUID } from 'expo-crypto';

import { computeSignal, type SimulatedTag } from './simulatedTags';
import { saveState, type SimulatorState } from './simulatorState';
import type { Permissions } from '../../src/adapters/PermissionProvider';
import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { ServicesLoader } from '../../src/services/ServicesLoader';
import { clampNumber } from '../../src/utils/math';
import { FakePhone } from '../../test/fakes/FakePhone';
import type { FakeTag } from '../../test/fakes/FakeTag';
import { ListenerSet } from '../../test/fakes/ListenerSet';
import type { HostDatabase, SimulatorHost } from '../SimulatorHost';
import { townAddresses } from '../town/townAddresses';
import { BLOCK_SIZE_M, convertToPosition, HOME } from '../town/townLayout';

const TICK_INTERVAL_MS = 250;
const WALKING_SPEED_M_PER_S = 1.4;
/** Simulated time per tick while walking, so that a walk takes a few seconds. */
const WALK_STEP_MS = 30 * SECOND_MS;
const MAX_STEP_MS = 30 * MINUTE_MS;

/** Drives a `FakePhone` in real time, moves it through the town, and saves its state. */
export class Simulator {
  readonly phone: FakePhone;
  readonly loader: ServicesLoader;
  readonly changes = new ListenerSet();
  private readonly startedAtMs = Date.now();
  private destinationColumn: number;
  private isStopped = false;

  constructor(
    host: SimulatorHost,
    private readonly database: HostDatabase,
    readonly state: SimulatorState,
  ) {
    this.destinationColumn = state.phoneColumn;
    const phone = new FakePhone({
      addressIndex: townAddresses,
      position: convertToPosition(HOME),
      sqlite: database.connection,
      startTimeMs: Date.now() + state.clockOffsetMs,
      createUuid: randomUUID,
    });
    phone.clock.utcOffsetMinutes = -new Date().getTimezoneOffset();
    // The fakes change these objects in place, so saving `state` saves their contents.
    phone.keyValueStorage.values = state.keyValues;
    phone.permissions.current = state.permissions;
    phone.avatarStorage.urisByFileName = state.photoUris;
    for (const tag of state.tags) phone.ble.addTag(tag.hardware);
    phone.clock.startHardwareInterval(SECOND_MS, () => this.simulateSecond());

    this.phone = phone;
    this.loader = new ServicesLoader({
      ...phone,
      logger: { logError: console.error, logInfo: console.debug },
      mapRenderer: host.mapRenderer,
      photoPicker: host.photoPicker,
    });
    this.simulateSecond();
  }

  async runUntilStopped(): Promise<void> {
    while (!this.isStopped) {
      if (this.isWalking()) this.state.clockOffsetMs += WALK_STEP_MS;
      const lagMs = Date.now() + this.state.clockOffsetMs - this.phone.clock.getNowMs();
      await this.phone.clock.advanceTime(clampNumber(lagMs, 0, MAX_STEP_MS));
      this.changes.emitValue();
      await Promise.all([saveState(this.state), this.database.saveChanges?.()]);
      await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
    }
  }

  stopSimulation(): void {
    this.isStopped = true;
    this.phone.terminateApp();
  }

  isWalking(): boolean {
    return this.state.phoneColumn !== this.destinationColumn;
  }

  walkToColumn(column: number): void {
    this.destinationColumn = column;
  }

  skipTime(durationMs: number): void {
    this.state.clockOffsetMs += durationMs;
  }

  updateHardware(tag: SimulatedTag, changes: Partial<FakeTag>): void {
    Object.assign(tag.hardware, changes);
    this.phone.ble.updateTag(tag.hardware.hardwareId, changes);
  }

  moveTag(tag: SimulatedTag, changes: Partial<Omit<SimulatedTag, 'hardware'>>): void {
    Object.assign(tag, changes);
  }

  /** Reports a resume too, as after a visit to system settings. */
  updatePermissions(changes: Partial<Permissions>): void {
    Object.assign(this.state.permissions, changes);
    this.phone.lifecycle.setAppState('foreground');
  }

  private simulateSecond(): void {
    const { phone, state } = this;
    const stepSize = WALKING_SPEED_M_PER_S / BLOCK_SIZE_M;
    state.phoneColumn = clampNumber(
      this.destinationColumn,
      state.phoneColumn - stepSize,
      state.phoneColumn + stepSize,
    );
    phone.location.position = convertToPosition({ ...HOME, column: state.phoneColumn });
    for (const tag of state.tags) {
      phone.ble.updateTag(
        tag.hardware.hardwareId,
        computeSignal(tag, phone.location.position, Date.now() - this.startedAtMs),
      );
    }
  }
}
