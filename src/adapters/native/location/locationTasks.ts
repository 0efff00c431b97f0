import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { convertToFix } from './convertToFix';
import { FixThrottle } from './FixThrottle';
import type { Fix, UpdateProfile } from '../../LocationProvider';
import type { Logger } from '../../Logger';

/** The system stores these names, and unregisters a task whose name is no longer defined. */
export const LOCATION_TASK_NAMES: Record<UpdateProfile, string> = {
  balanced: 'location-balanced',
  burst: 'location-burst',
};

/** Call at the entry module's scope: a background launch mounts no component. */
export function defineLocationTasks(
  logger: Logger,
  processFixes: (fixes: Fix[]) => Promise<void>,
): void {
  for (const profile of ['balanced', 'burst'] as const) {
    const throttle = new FixThrottle(profile);
    const taskName = LOCATION_TASK_NAMES[profile];
    defineTask<{ locations: LocationObject[] }>(taskName, async ({ data, error }) => {
      if (error) return logger.logInfo(`Task ${taskName} received no fix`, error.message);
      const fixes = data.locations.map(convertToFix).filter((fix) => throttle.acceptFix(fix));
      if (fixes.length > 0) await processFixes(fixes);
    });
  }
}
