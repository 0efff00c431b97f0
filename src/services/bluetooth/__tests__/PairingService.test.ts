import type { FakeTag } from '../../../../test/fakes/FakeTag';
import { seedTrackers } from '../../../../test/support/seedData';
import { createTestPhone } from '../../../../test/support/testPhone';
import {
  advanceUntilSettled,
  getStatus,
  startServices,
  summarizeRecords,
} from '../../../../test/support/testServices';
import type { TrackerProfile } from '../../trackers/trackerProfile';

const HARDWARE_ID = 'FF:FF:10:42:7F:2A';
const PROFILE: TrackerProfile = {
  name: ' Keys ',
  avatarPreset: 'keys',
  photo: { kind: 'picked', uri: 'file:///cache/keys.jpg' },
};
const PAIRING_FAILED = { ok: false, code: 'pairing_failed' };
const NO_RESOURCES = { rowCount: 0, fileCount: 0, linkCount: 0 };

async function startWithUnpairedTag(tagOverrides: Partial<FakeTag> = {}, pairedCount = 0) {
  const phone = await createTestPhone();
  await seedTrackers(phone, pairedCount);
  const tag = phone.ble.addTag({ hardwareId: HARDWARE_ID, ...tagOverrides });
  const services = await startServices(phone);
  const pairTag = (profile = PROFILE) =>
    advanceUntilSettled(phone, services.pairing.pairTracker(HARDWARE_ID, profile));
  const countResources = () => ({
    rowCount: services.repositories.trackers.listTrackers().length,
    fileCount: Object.keys(phone.avatarStorage.urisByFileName).length,
    linkCount: phone.ble.listOccupiedIds().length,
  });
  return { phone, services, tag, pairTag, countResources };
}

describe('a successful pairing', () => {
  it('stores the trimmed name, battery, serial and firmware', async () => {
    const { services, pairTag } = await startWithUnpairedTag();

    await pairTag();

    expect(services.repositories.trackers.listTrackers()).toMatchObject([
      {
        hardwareId: HARDWARE_ID,
        name: 'Keys',
        batteryPct: 82,
        serial: 'TF-20417',
        firmware: '2.4.1',
      },
    ]);
  });

  it('leaves the tracker connected, with a connect record', async () => {
    const { services, pairTag } = await startWithUnpairedTag();

    await pairTag();

    const [tracker] = services.trackerCache.listTrackers();
    expect(getStatus(services, tracker.id)).toBe('connected');
    expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
  });

  it('pairs and rings a tag that has only Immediate Alert', async () => {
    const absentValues = { batteryPct: null, serial: null, firmware: null, hasButton: false };
    const { services, tag, pairTag } = await startWithUnpairedTag(absentValues);

    await pairTag();
    const [tracker] = services.trackerCache.listTrackers();
    await services.sound.playSound(tracker.id);

    expect(tracker).toMatchObject(absentValues);
    expect(tag.alertLevel).toBe(2);
  });

  it('stores null for a characteristic that cannot be read', async () => {
    const { pairTag } = await startWithUnpairedTag({ rejectsOn: 'readSerial' });

    expect(await pairTag()).toMatchObject({ ok: true, value: { serial: null, firmware: '2.4.1' } });
  });

  it('makes one tracker from a double save', async () => {
    const { services, pairTag, countResources } = await startWithUnpairedTag();

    const results = await Promise.all([
      pairTag(),
      services.pairing.pairTracker(HARDWARE_ID, PROFILE),
    ]);

    expect(results).toMatchObject([{ ok: true }, { code: 'pairing_in_progress' }]);
    expect(countResources()).toEqual({ rowCount: 1, fileCount: 1, linkCount: 1 });
  });

  it('adds a 20th tracker within the link limit', async () => {
    const { phone, pairTag } = await startWithUnpairedTag({}, 19);

    expect(await pairTag()).toMatchObject({ ok: true });
    expect(phone.ble.peakLinkCount).toBe(5);
  });
});

it('adds a second tracker that has the same serial', async () => {
  const { pairTag } = await startWithUnpairedTag({}, 1);

  expect(await pairTag()).toMatchObject({ ok: true });
});

describe('a refused pairing', () => {
  it('refuses a 21st tracker', async () => {
    const { pairTag } = await startWithUnpairedTag({}, 20);

    expect(await pairTag()).toEqual({ ok: false, code: 'limit_reached' });
  });

  it('refuses a hardwareId that is already paired', async () => {
    const { pairTag } = await startWithUnpairedTag();
    await pairTag();

    expect(await pairTag()).toEqual({ ok: false, code: 'already_added' });
  });

  it('refuses a blank name without connecting', async () => {
    const { tag, pairTag } = await startWithUnpairedTag();

    expect(await pairTag({ ...PROFILE, name: ' ' })).toEqual({ ok: false, code: 'name_empty' });
    expect(tag.operations).toEqual([]);
  });

  it('refuses a device without Immediate Alert', async () => {
    const { pairTag, countResources } = await startWithUnpairedTag({ hasImmediateAlert: false });

    expect(await pairTag()).toEqual({ ok: false, code: 'unsupported_device' });
    expect(countResources()).toEqual(NO_RESOURCES);
  });
});

describe('a failed pairing leaves no row, file or link', () => {
  it.each<Partial<FakeTag>>([
    { isInRange: false },
    { dropsLinkOn: 'connect' },
    { dropsLinkOn: 'disableLinkLossAlert' },
    { dropsLinkOn: 'readBatteryPct' },
    { dropsLinkOn: 'readSerial' },
    { dropsLinkOn: 'readFirmware' },
    { neverSettlesOn: 'readSerial' },
  ])('when the tag has %j', async (tagOverrides) => {
    const { pairTag, countResources } = await startWithUnpairedTag(tagOverrides);

    expect(await pairTag()).toEqual(PAIRING_FAILED);
    expect(countResources()).toEqual(NO_RESOURCES);
  });

  it('when the link drops while the photo is saved', async () => {
    const { phone, pairTag, countResources } = await startWithUnpairedTag();
    const savePhoto = phone.avatarStorage.savePhoto.bind(phone.avatarStorage);
    phone.avatarStorage.savePhoto = (sourceUri) => {
      phone.ble.dropLink(HARDWARE_ID);
      return savePhoto(sourceUri);
    };

    expect(await pairTag()).toEqual(PAIRING_FAILED);
    expect(countResources()).toEqual(NO_RESOURCES);
  });

  it('when Bluetooth is toggled during the connect', async () => {
    const { phone, pairTag, countResources } = await startWithUnpairedTag();
    phone.clock.startHardwareTimer(100, () => phone.ble.setState('off'));
    phone.clock.startHardwareTimer(200, () => phone.ble.setState('on'));

    expect(await pairTag()).toEqual(PAIRING_FAILED);
    expect(countResources()).toEqual(NO_RESOURCES);
  });

  it('when the photo cannot be saved', async () => {
    const { phone, pairTag, countResources } = await startWithUnpairedTag();
    jest.spyOn(phone.avatarStorage, 'savePhoto').mockRejectedValue(new Error('No space left'));

    await expect(pairTag()).rejects.toThrow('No space left');
    expect(countResources()).toEqual(NO_RESOURCES);
  });

  it('when the row cannot be written', async () => {
    const { phone, pairTag, countResources } = await startWithUnpairedTag();
    phone.sqlite.failingPattern = /insert into "trackers"/;

    await expect(pairTag()).rejects.toThrow('database or disk is full');
    expect(countResources()).toEqual(NO_RESOURCES);
  });
});

it('pairs again after a failure whose disconnect never settles', async () => {
  const { tag, pairTag } = await startWithUnpairedTag({
    hasImmediateAlert: false,
    neverSettlesOn: 'disconnect',
  });
  await pairTag();

  tag.hasImmediateAlert = true;

  expect(await pairTag()).toMatchObject({ ok: true });
});
