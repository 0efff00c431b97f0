import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { convertToFix } from './convertToFix';
import { FixThrottle } from './FixThrottle';
import { LOCATION_TASK_NAMES } from './locationTasks';
import { i18n } from '../../../i18n/i18n';
import { brandColors } from '../../../theme/palette';
import type { Unsubscribe } from '../../../utils/subscription';
import type { AppLifecycle } from '../../AppLifecycle';
import {
  UPDATE_INTERVALS_MS,
  type Fix,
  type LocationProvider,
  type UpdateProfile,
  type UpdateScope,
} from '../../LocationProvider';
import type { Logger } from '../../Logger';

function buildOptions(profile: UpdateProfile): Location.LocationOptions {
  return {
    accuracy: profile === 'burst' ? Location.Accuracy.High : Location.Accuracy.Balanced,
    timeInterval: UPDATE_INTERVALS_MS[profile],
    // Android's default distance filter would silence a stationary phone.
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  };
}

function buildServiceOptions(): Location.LocationTaskServiceOptions {
  return {
    notificationTitle: i18n.t('system.locationService.title'),
    notificationBody: i18n.t('system.locationService.body'),
    notificationColor: brandColors.navy,
  };
}

function isTaskRegistered(profile: UpdateProfile): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAMES[profile]);
}

export class NativeLocationProvider implements LocationProvider {
  private readonly watchers = new Map<UpdateProfile, Location.LocationSubscription>();

  constructor(
    private readonly lifecycle: AppLifecycle,
    private readonly logger: Logger,
  ) {}

  async startUpdates(
    profile: UpdateProfile,
    scope: UpdateScope,
    onFix: (fix: Fix) => void,
  ): Promise<void> {
    this.stopWatcher(profile);
    // Registering a task again replaces its options and keeps its foreground service running.
    if (scope === 'background') return this.startTask(profile);
    await this.stopTask(profile);
    await this.startWatcher(profile, onFix);
  }

  async stopUpdates(profile: UpdateProfile): Promise<void> {
    this.stopWatcher(profile);
    await this.stopTask(profile);
  }

  async getCurrentFix(): Promise<Fix | null> {
    try {
      return convertToFix(await Location.getCurrentPositionAsync(buildOptions('balanced')));
    } catch (error) {
      this.logger.logInfo('Single fix request failed', error);
      return null;
    }
  }

  subscribeToHeading(listener: (headingDegrees: number) => void): Unsubscribe {
    // `trueHeading` needs a fix. iOS marks an invalid `magHeading` with a negative value.
    const subscriptionPromise = Location.watchHeadingAsync(({ magHeading }) => {
      if (magHeading >= 0) listener(magHeading % 360);
    }).catch((error: unknown) => this.logger.logInfo('Heading subscription failed', error));
    return () => void subscriptionPromise.then((subscription) => subscription?.remove());
  }

  private async startWatcher(profile: UpdateProfile, onFix: (fix: Fix) => void): Promise<void> {
    const throttle = new FixThrottle(profile);
    const watcher = await Location.watchPositionAsync(buildOptions(profile), (location) => {
      const fix = convertToFix(location);
      if (throttle.acceptFix(fix)) onFix(fix);
    });
    this.watchers.set(profile, watcher);
  }

  private stopWatcher(profile: UpdateProfile): void {
    this.watchers.get(profile)?.remove();
    this.watchers.delete(profile);
  }

  private startTask(profile: UpdateProfile): Promise<void> {
    // In the background, Android accepts a task only without `foregroundService`.
    const hasService = profile === 'balanced' && this.lifecycle.getAppState() === 'foreground';
    return Location.startLocationUpdatesAsync(LOCATION_TASK_NAMES[profile], {
      ...buildOptions(profile),
      // The native default is true, although the library documents false.
      pausesUpdatesAutomatically: false,
      ...(hasService && { foregroundService: buildServiceOptions() }),
    });
  }

  private async stopTask(profile: UpdateProfile): Promise<void> {
    if (!(await isTaskRegistered(profile))) return;
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAMES[profile]);
    // Stopping an iOS task also stops significant-change monitoring, which relaunches the app.
    if (Platform.OS === 'ios' && profile === 'burst' && (await isTaskRegistered('balanced'))) {
      await this.startTask('balanced');
    }
  }
}
