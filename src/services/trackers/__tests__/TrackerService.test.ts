import { seedAlert, seedArea } from '../../../../test/support/seedData';
import {
  advanceUntilSettled,
  getStatus,
  startWithTracker,
} from '../../../../test/support/testServices';
import { getProfile, type TrackerProfile } from '../trackerProfile';

function buildProfile(uri: string): TrackerProfile {
  return { name: ' Backpack ', avatarPreset: 'keys', photo: { kind: 'picked', uri } };
}

async function startWithPhoto() {
  const setup = await startWithTracker();
  await setup.services.trackers.updateProfile(setup.tracker.id, buildProfile('first.jpg'));
  return { ...setup, listPhotos: () => Object.values(setup.phone.avatarStorage.urisByFileName) };
}

describe('updateProfile', () => {
  it("stores the trimmed name and the photo's file name", async () => {
    const { phone, services, tracker } = await startWithPhoto();

    const [avatarFileName] = Object.keys(phone.avatarStorage.urisByFileName);
    expect(services.trackerCache.findById(tracker.id)).toMatchObject({
      name: 'Backpack',
      avatarFileName,
    });
  });

  it('deletes a replaced photo', async () => {
    const { services, tracker, listPhotos } = await startWithPhoto();

    await services.trackers.updateProfile(tracker.id, buildProfile('second.jpg'));

    expect(listPhotos()).toEqual(['second.jpg']);
  });

  it('keeps the photo when only the name changes', async () => {
    const { services, tracker, listPhotos } = await startWithPhoto();
    const profile = getProfile(services.trackerCache.listTrackers()[0]);

    await services.trackers.updateProfile(tracker.id, { ...profile, name: 'Bag' });

    expect(listPhotos()).toEqual(['first.jpg']);
  });

  it('keeps only the previous photo when the write fails', async () => {
    const { phone, services, tracker, listPhotos } = await startWithPhoto();
    phone.sqlite.failingPattern = /update "trackers"/;

    const update = services.trackers.updateProfile(tracker.id, buildProfile('second.jpg'));

    await expect(update).rejects.toThrow('database or disk is full');
    expect(listPhotos()).toEqual(['first.jpg']);
  });

  it('leaves no photo when the tracker has been removed', async () => {
    const { services, tracker, listPhotos } = await startWithPhoto();
    await services.trackers.removeTracker(tracker.id);

    const result = await services.trackers.updateProfile(tracker.id, buildProfile('second.jpg'));

    expect(result).toEqual({ ok: false, code: 'tracker_removed' });
    expect(listPhotos()).toEqual([]);
  });
});

describe('removeTracker', () => {
  it('deletes the tracker with its records, areas, alerts and photo', async () => {
    const { phone, services, tracker, listPhotos } = await startWithPhoto();
    await seedArea(phone, tracker.id);
    await seedAlert(phone, tracker.id);

    await advanceUntilSettled(phone, services.trackers.removeTracker(tracker.id));

    const tables = ['trackers', 'location_records', 'areas', 'alerts'];
    expect(tables.flatMap((table) => phone.sqlite.queryRows(`SELECT id FROM ${table}`))).toEqual(
      [],
    );
    expect(listPhotos()).toEqual([]);
  });

  it('silences and disconnects a ringing tag', async () => {
    const { phone, services, tag, tracker } = await startWithTracker();
    await services.sound.playSound(tracker.id);

    await advanceUntilSettled(phone, services.trackers.removeTracker(tracker.id));

    expect(tag.alertLevel).toBe(0);
    expect(phone.ble.listOccupiedIds()).toEqual([]);
  });

  it('removes a ringing tracker whose write never settles', async () => {
    const { phone, services, tag, tracker } = await startWithTracker();
    await services.sound.playSound(tracker.id);
    tag.neverSettlesOn = 'writeAlertLevel';

    await advanceUntilSettled(phone, services.trackers.removeTracker(tracker.id));

    expect(services.trackerCache.listTrackers()).toEqual([]);
  });

  it('keeps the link and the photo when the deletion fails', async () => {
    const { phone, services, tracker, listPhotos } = await startWithPhoto();
    phone.sqlite.failingPattern = /delete from "trackers"/;

    await expect(services.trackers.removeTracker(tracker.id)).rejects.toThrow(
      'database or disk is full',
    );
    expect(getStatus(services, tracker.id)).toBe('connected');
    expect(listPhotos()).toEqual(['first.jpg']);
  });
});
