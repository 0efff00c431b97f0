import { EventEmitter } from 'eventemitter3';

import type { TaskRunner } from './TaskRunner';
import type { AppState } from '../../adapters/AppLifecycle';
import type { Advertisement } from '../../adapters/BleAdapter';
import type { Fix } from '../../adapters/LocationProvider';
import type { LocationRecord, Tracker } from '../../db/schema';
import type { TrackerStatus } from '../../store/trackerStore';
import type { Unsubscribe } from '../../utils/subscription';

export type DataResource = 'trackers' | 'records' | 'areas' | 'alerts' | 'settings';

/**
 * When Bluetooth is turned off, the platform can report the disconnects before the new state,
 * so `lost` can be followed at once by `phoneStateChanged`.
 */
export type LinkCloseReason = 'lost' | 'released' | 'bluetooth_off';

export interface StatusChange {
  trackerId: string;
  status: TrackerStatus;
  previousStatus: TrackerStatus;
  /** True when the contact may have begun in an earlier run: an adopted link or a headless scan. */
  isResumed: boolean;
}

interface ServiceEvents {
  advertisementReceived: [advertisement: Advertisement];
  appStateChanged: [appState: AppState];
  batteryRead: [trackerId: string, batteryPct: number];
  buttonPressed: [trackerId: string];
  /** `record` is given when it is the only record that changed. */
  dataChanged: [resources: DataResource[], record?: LocationRecord];
  fixAccepted: [fix: Fix];
  linkClosed: [trackerId: string, reason: LinkCloseReason];
  linkOpened: [trackerId: string, isAdopted: boolean];
  /** Emitted once at start, then whenever `phoneStore` is updated. */
  phoneStateChanged: [];
  recordWritten: [record: LocationRecord];
  scanFailed: [];
  statusChanged: [change: StatusChange];
  trackerAdded: [tracker: Tracker];
  /** The tracker's `separationMode`, `isBackInRangeAlertOn` or `isRingPhoneOn` changed. */
  trackerAlertsChanged: [trackerId: string];
  trackerHeard: [trackerId: string, rssiDbm: number | null];
  trackerRemoved: [tracker: Tracker];
}

/** Synchronous events between services. A listener that throws does not affect the others. */
export class EventBus {
  private readonly emitter = new EventEmitter();

  constructor(private readonly tasks: TaskRunner) {}

  addListener<Name extends keyof ServiceEvents>(
    eventName: Name,
    listener: (...payload: ServiceEvents[Name]) => unknown,
  ): Unsubscribe {
    const runListener = (...payload: unknown[]): void => {
      void this.tasks.runTask(`${eventName} listener`, () =>
        listener(...(payload as ServiceEvents[Name])),
      );
    };
    this.emitter.on(eventName, runListener);
    return () => {
      this.emitter.off(eventName, runListener);
    };
  }

  emitEvent<Name extends keyof ServiceEvents>(
    eventName: Name,
    ...payload: ServiceEvents[Name]
  ): void {
    this.emitter.emit(eventName, ...payload);
  }
}
