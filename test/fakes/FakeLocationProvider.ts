import type { FakeClock } from './FakeClock';
import { ListenerSet } from './ListenerSet';
import {
  UPDATE_INTERVALS_MS,
  type Fix,
  type LocationProvider,
  type UpdateProfile,
  type UpdateScope,
} from '../../src/adapters/LocationProvider';
import type { Position } from '../../src/utils/geo';
import type { Unsubscribe } from '../../src/utils/subscription';

interface Subscription {
  scope: UpdateScope;
  onFix: (fix: Fix) => void;
  stopInterval: Unsubscribe;
}

/** Delivers the phone's `position` to each subscription at the interval that the app requests. */
export class FakeLocationProvider implements LocationProvider {
  accuracyM = 10;
  /** False simulates a phone that delivers no fix by itself. `emitFix` still works. */
  isDeliveringFixes = true;
  headingDegrees = 0;
  readonly subscriptions = new Map<UpdateProfile, Subscription>();
  /** The profile of every `startUpdates` call, oldest first. */
  readonly startedProfiles: UpdateProfile[] = [];
  private readonly headingListeners = new ListenerSet<number>();

  constructor(
    private readonly clock: FakeClock,
    public position: Position,
  ) {}

  async startUpdates(
    profile: UpdateProfile,
    scope: UpdateScope,
    onFix: (fix: Fix) => void,
  ): Promise<void> {
    this.subscriptions.get(profile)?.stopInterval();
    this.startedProfiles.push(profile);
    const stopInterval = this.clock.startHardwareInterval(UPDATE_INTERVALS_MS[profile], () => {
      if (this.isDeliveringFixes) onFix(this.buildFix());
    });
    this.subscriptions.set(profile, { scope, onFix, stopInterval });
  }

  async stopUpdates(profile: UpdateProfile): Promise<void> {
    this.subscriptions.get(profile)?.stopInterval();
    this.subscriptions.delete(profile);
  }

  async getCurrentFix(): Promise<Fix | null> {
    return this.isDeliveringFixes ? this.buildFix() : null;
  }

  subscribeToHeading(listener: (headingDegrees: number) => void): Unsubscribe {
    listener(this.headingDegrees);
    return this.headingListeners.addListener(listener);
  }

  setHeading(headingDegrees: number): void {
    this.headingDegrees = headingDegrees;
    this.headingListeners.emitValue(headingDegrees);
  }

  buildFix(overrides: Partial<Fix> = {}): Fix {
    return {
      ...this.position,
      accuracyM: this.accuracyM,
      timestampMs: this.clock.getNowMs(),
      ...overrides,
    };
  }

  /** Delivers one fix to the balanced subscription, without moving `position`. */
  emitFix(overrides: Partial<Fix> = {}): void {
    this.subscriptions.get('balanced')?.onFix(this.buildFix(overrides));
  }

  detachApp(): void {
    this.headingListeners.removeAllListeners();
    for (const profile of [...this.subscriptions.keys()]) void this.stopUpdates(profile);
  }
}
