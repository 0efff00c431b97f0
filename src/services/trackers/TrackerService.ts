import { discardPhoto, saveProfile, type TrackerProfile } from './trackerProfile';
import type { Tracker } from '../../db/schema';
import { parseName, type NameErrorCode } from '../../utils/name';
import type { Result } from '../../utils/result';
import type { SoundController } from '../bluetooth/SoundController';
import type { ServiceContext } from '../runtime/ServiceContext';

type ProfileUpdateResult = Result<null, NameErrorCode | 'tracker_removed'>;
export type TrackerAlertChoices = Pick<
  Tracker,
  'separationMode' | 'isBackInRangeAlertOn' | 'isRingPhoneOn'
>;

/** Edits and removes paired trackers. */
export class TrackerService {
  constructor(
    private readonly context: ServiceContext,
    private readonly sound: SoundController,
  ) {}

  async updateProfile(trackerId: string, profile: TrackerProfile): Promise<ProfileUpdateResult> {
    const { events, repositories } = this.context;
    const name = parseName(profile.name);
    if (!name.ok) return name;

    return saveProfile(
      this.context,
      { ...profile, name: name.value },
      (columns): ProfileUpdateResult => {
        const previous = repositories.trackers.findTracker(trackerId);
        if (!previous) return { ok: false, code: 'tracker_removed' };
        repositories.trackers.updateTracker(trackerId, columns);
        events.emitEvent('dataChanged', ['trackers', 'alerts']);
        if (previous.avatarFileName && previous.avatarFileName !== columns.avatarFileName) {
          void discardPhoto(this.context, previous.avatarFileName);
        }
        return { ok: true, value: null };
      },
    );
  }

  updateAlertChoices(trackerId: string, choices: Partial<TrackerAlertChoices>): void {
    const { events, repositories } = this.context;
    repositories.trackers.updateTracker(trackerId, choices);
    events.emitEvent('dataChanged', ['trackers']);
    events.emitEvent('trackerAlertsChanged', trackerId);
  }

  /** Stops the sound, deletes the tracker with all its data, and disconnects the tag. */
  async removeTracker(trackerId: string): Promise<void> {
    const { events, repositories } = this.context;
    await this.sound.stopSound(trackerId);
    const tracker = repositories.trackers.findTracker(trackerId);
    if (!tracker) return;
    repositories.trackers.deleteTracker(trackerId);
    events.emitEvent('dataChanged', ['trackers', 'records', 'areas', 'alerts']);
    events.emitEvent('trackerRemoved', tracker);
    if (tracker.avatarFileName) await discardPhoto(this.context, tracker.avatarFileName);
  }
}
