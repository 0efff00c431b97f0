import { UPDATE_INTERVALS_MS, type Fix, type UpdateProfile } from '../../LocationProvider';

/** Lets a fix through that arrives slightly ahead of its interval. */
const MIN_INTERVAL_FRACTION = 0.8;

function getUncertaintyM({ accuracyM }: Fix): number {
  return accuracyM > 0 ? accuracyM : Infinity;
}

/** Enforces the interval of a profile, which iOS ignores and a restored Android task loses. */
export class FixThrottle {
  private lastFix: Fix | null = null;

  constructor(private readonly profile: UpdateProfile) {}

  /** A more accurate fix always passes, because a stationary phone may deliver no further one. */
  acceptFix(fix: Fix): boolean {
    if (this.lastFix) {
      const elapsedMs = Math.abs(fix.timestampMs - this.lastFix.timestampMs);
      const isEarly = elapsedMs < UPDATE_INTERVALS_MS[this.profile] * MIN_INTERVAL_FRACTION;
      if (isEarly && getUncertaintyM(fix) >= getUncertaintyM(this.lastFix)) return false;
    }
    this.lastFix = fix;
    return true;
  }
}
