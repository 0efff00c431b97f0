import type { Position } from '../utils/geo';
import type { Unsubscribe } from '../utils/subscription';

export interface Fix extends Position {
  /** 0 or negative when the platform has no valid accuracy. */
  accuracyM: number;
  timestampMs: number;
}

/** `balanced` is the shared subscription. `burst` adds high accuracy beside it. */
export type UpdateProfile = 'balanced' | 'burst';

/** `background` updates need the "always" permission and continue with the screen off. */
export type UpdateScope = 'foreground' | 'background';

export const UPDATE_INTERVALS_MS: Record<UpdateProfile, number> = { balanced: 15_000, burst: 5000 };

export interface LocationProvider {
  /**
   * Starts the subscription of `profile`, replacing an earlier one. Fixes reach `onFix`, or the
   * entry point's location task when `scope` is `background`.
   */
  startUpdates(
    profile: UpdateProfile,
    scope: UpdateScope,
    onFix: (fix: Fix) => void,
  ): Promise<void>;
  /** Also stops a subscription that the system restored from an earlier run. */
  stopUpdates(profile: UpdateProfile): Promise<void>;
  /** Requests one fix. Works in the foreground only, and may never settle. */
  getCurrentFix(): Promise<Fix | null>;
  /** Reports the magnetic heading, 0 ≤ `headingDegrees` < 360. Silent without a compass. */
  subscribeToHeading(listener: (headingDegrees: number) => void): Unsubscribe;
}
