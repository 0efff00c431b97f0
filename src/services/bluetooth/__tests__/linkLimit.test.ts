import { seedTracker, seedTrackers } from '../../../../test/support/seedData';
import { createTestPhone, getPositionNorth } from '../../../../test/support/testPhone';
import { getStatus, startServices, summarizeRecords } from '../../../../test/support/testServices';
import { MINUTE_MS } from '../../../constants/time';
import { createServices } from '../../createServices';

async function startWithTrackers(count: number) {
  const phone = await createTestPhone();
  const seeds = await seedTrackers(phone, count);
  const services = await startServices(phone);
  await phone.clock.advanceTime(30_000);
  const listStatuses = () => seeds.map(({ tracker }) => getStatus(services, tracker.id));
  return { phone, seeds, services, listStatuses };
}

describe('twenty trackers on a phone that allows five links', () => {
  it('connects five and keeps the others Nearby', async () => {
    const { phone, listStatuses } = await startWithTrackers(20);

    expect(listStatuses()).toEqual([...Array(5).fill('connected'), ...Array(15).fill('nearby')]);
    expect(phone.ble.peakLinkCount).toBe(5);
  });

  it('never rotates the links', async () => {
    const { phone, seeds } = await startWithTrackers(20);

    await phone.clock.advanceTime(10 * MINUTE_MS);

    const operations = seeds.flatMap(({ tag }) => tag.operations);
    expect(operations.filter((operation) => operation === 'connect')).toHaveLength(5);
  });

  it('records all twenty when the phone moves', async () => {
    const { phone, seeds, services } = await startWithTrackers(20);

    phone.location.position = getPositionNorth(80);
    await phone.clock.advanceTime(5 * MINUTE_MS);

    expect(seeds.map(({ tracker }) => summarizeRecords(services, tracker.id))).toEqual(
      Array(20).fill(['connect 0 m', 'periodic 80 m']),
    );
  });
});

describe('slot assignment', () => {
  it('connects a sixth tag that advertises while five are absent', async () => {
    const phone = await createTestPhone();
    await seedTrackers(phone, 5, { tag: { isInRange: false } });
    const { tracker } = await seedTracker(phone);

    const services = await startServices(phone);
    await phone.clock.advanceTime(10_000);

    expect(getStatus(services, tracker.id)).toBe('connected');
    expect(phone.ble.peakLinkCount).toBe(5);
  });

  it('frees the slot of a disconnect that never settles', async () => {
    const phone = await createTestPhone();
    await seedTrackers(phone, 4);
    await seedTracker(phone, { tag: { isInRange: false, neverSettlesOn: 'disconnect' } });
    const { tracker } = await seedTracker(phone);

    const services = await startServices(phone);
    await phone.clock.advanceTime(15_000);

    expect(getStatus(services, tracker.id)).toBe('connected');
  });

  it('connects a tracker with a separation alert first', async () => {
    const phone = await createTestPhone();
    await seedTrackers(phone, 5);
    const { tracker } = await seedTracker(phone, { tracker: { separationMode: 'left_behind' } });

    const services = await startServices(phone);

    expect(getStatus(services, tracker.id)).toBe('connected');
  });

  it('gives the slot of a lost link to a Nearby tracker', async () => {
    const { phone, seeds, listStatuses } = await startWithTrackers(6);

    phone.ble.updateTag(seeds[0].tag.hardwareId, { isInRange: false });
    await phone.clock.advanceTime(1000);

    expect(listStatuses()[5]).toBe('connected');
  });

  it('keeps the slot of a tag that lost its link while ringing, and silences it', async () => {
    const { phone, seeds, services } = await startWithTrackers(6);
    await services.sound.playSound(seeds[0].tracker.id);

    phone.ble.dropLink(seeds[0].tag.hardwareId);
    await phone.clock.advanceTime(10_000);

    expect(seeds[0].tag.alertLevel).toBe(0);
  });
});

describe('before the links that the system kept are adopted', () => {
  async function restartWithFiveLinks() {
    const { phone, seeds } = await startWithTrackers(5);
    phone.terminateApp({ keepsLinks: true });
    return { phone, seeds, services: await createServices(phone) };
  }

  it('a removal still disconnects the tag', async () => {
    const { phone, seeds, services } = await restartWithFiveLinks();

    await services.trackers.removeTracker(seeds[4].tracker.id);
    await phone.clock.advanceTime(0);

    expect(phone.ble.isConnected(seeds[4].tag.hardwareId)).toBe(false);
  });

  it('a pairing still stays within the link limit', async () => {
    const { phone, services } = await restartWithFiveLinks();
    phone.ble.addTag({ hardwareId: 'unpaired' });

    const pairing = services.pairing.pairTracker('unpaired', {
      name: 'Bag',
      avatarPreset: 'keys',
      photo: null,
    });
    await phone.clock.advanceTime(1000);

    expect(await pairing).toMatchObject({ ok: true });
    expect(phone.ble.peakLinkCount).toBe(5);
  });
});

describe('requestLink', () => {
  it('releases exactly one link, even when called twice', async () => {
    const { phone, seeds, services, listStatuses } = await startWithTrackers(6);
    const onLinkClosed = jest.fn();
    services.events.addListener('linkClosed', onLinkClosed);

    await services.connections.requestLink(seeds[5].tracker.id);
    await services.connections.requestLink(seeds[5].tracker.id);
    await phone.clock.advanceTime(10_000);

    expect(listStatuses()).toEqual(['nearby', ...Array(5).fill('connected')]);
    expect(onLinkClosed.mock.calls).toEqual([[seeds[0].tracker.id, 'released']]);
  });

  it('succeeds when another connect takes the last slot meanwhile', async () => {
    const { phone, seeds, services, listStatuses } = await startWithTrackers(7);
    phone.ble.updateTag(seeds[0].tag.hardwareId, { isInRange: false });
    await phone.clock.advanceTime(100);

    await services.connections.requestLink(seeds[6].tracker.id);
    await phone.clock.advanceTime(2000);

    expect(listStatuses()[6]).toBe('connected');
  });

  it('releases no further link when the requested connect fails', async () => {
    const { phone, seeds, services } = await startWithTrackers(6);
    seeds[5].tag.dropsLinkOn = 'connect';
    const onLinkClosed = jest.fn();
    services.events.addListener('linkClosed', onLinkClosed);

    await services.connections.requestLink(seeds[5].tracker.id);
    await phone.clock.advanceTime(MINUTE_MS);

    expect(onLinkClosed).toHaveBeenCalledTimes(1);
  });

  it('keeps the link of a ringing tag while another can be released', async () => {
    const { phone, seeds, services } = await startWithTrackers(6);
    await services.sound.playSound(seeds[0].tracker.id);

    await services.connections.requestLink(seeds[5].tracker.id);
    await phone.clock.advanceTime(1000);

    expect(services.trackerStore.getState().ringingIds).toEqual([seeds[0].tracker.id]);
  });

  it('silences a ringing tag before it releases its link', async () => {
    const { phone, seeds, services } = await startWithTrackers(6);
    for (const { tracker } of seeds.slice(0, 5)) await services.sound.playSound(tracker.id);

    await services.connections.requestLink(seeds[5].tracker.id);
    await phone.clock.advanceTime(1000);

    expect(seeds.map(({ tag }) => tag.alertLevel)).toEqual([0, 2, 2, 2, 2, 0]);
  });
});
