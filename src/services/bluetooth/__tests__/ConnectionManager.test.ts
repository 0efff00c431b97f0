import type { FakeTag, TagOperation } from '../../../../test/fakes/FakeTag';
import { seedTracker, seedTrackers } from '../../../../test/support/seedData';
import { createTestPhone, enterBackground } from '../../../../test/support/testPhone';
import {
  getStatus,
  restartServices,
  startServices,
  startWithTracker,
  summarizeRecords,
} from '../../../../test/support/testServices';
import { MINUTE_MS } from '../../../constants/time';

function countOperations(tag: FakeTag, operation: TagOperation) {
  return tag.operations.filter((name) => name === operation).length;
}

describe('reconnection', () => {
  it('connects within 30 s when a tag is switched on after 10 minutes', async () => {
    const { phone, services, tag, tracker } = await startWithTracker();
    phone.ble.updateTag(tag.hardwareId, { isPoweredOn: false });
    await phone.clock.advanceTime(10 * MINUTE_MS);

    phone.ble.updateTag(tag.hardwareId, { isPoweredOn: true });
    await phone.clock.advanceTime(30_000);

    expect(getStatus(services, tracker.id)).toBe('connected');
  });

  it('reconnects in the background with timers frozen', async () => {
    const { phone, services, tag, tracker } = await startWithTracker({
      tag: { dropsLinkOn: 'connect' },
    });
    enterBackground(phone);

    phone.ble.updateTag(tag.hardwareId, { dropsLinkOn: null });
    await phone.clock.advanceTime(30_000);

    expect(getStatus(services, tracker.id)).toBe('connected');
  });

  it.each([
    { condition: 'in one run', isRestarted: false },
    { condition: 'across an app restart', isRestarted: true },
  ])(
    'reconnects three tags after Bluetooth was off for 2 minutes, $condition',
    async ({ isRestarted }) => {
      const phone = await createTestPhone();
      const seeds = await seedTrackers(phone, 3);
      let services = await startServices(phone);
      const listStatuses = () => seeds.map(({ tracker }) => getStatus(services, tracker.id));
      phone.ble.setState('off');
      await phone.clock.advanceTime(2 * MINUTE_MS);
      if (isRestarted) services = await restartServices(phone);
      expect(listStatuses()).toEqual(['out_of_range', 'out_of_range', 'out_of_range']);

      phone.ble.setState('on');
      await phone.clock.advanceTime(1000);

      expect(listStatuses()).toEqual(['connected', 'connected', 'connected']);
    },
  );

  it('adopts a link that the system kept, without connecting again', async () => {
    const { phone, tag, tracker } = await startWithTracker();

    const services = await restartServices(phone, { keepsLinks: true });

    expect(getStatus(services, tracker.id)).toBe('connected');
    expect(countOperations(tag, 'connect')).toBe(1);
  });

  it('connects the other trackers when an adoption never settles', async () => {
    const { phone } = await startWithTracker({ tag: { neverSettlesOn: 'adopt' } });
    const other = await seedTracker(phone);

    const services = await restartServices(phone, { keepsLinks: true });
    await phone.clock.advanceTime(15_000);

    expect(getStatus(services, other.tracker.id)).toBe('connected');
  });
});

describe('the link-loss beep', () => {
  it('is turned off on every connect', async () => {
    const { phone, tag } = await startWithTracker();

    phone.ble.dropLink(tag.hardwareId);
    await phone.clock.advanceTime(1000);

    expect(countOperations(tag, 'disableLinkLossAlert')).toBe(2);
  });

  it.each(['rejectsOn', 'neverSettlesOn'])(
    'does not prevent the connect when %s is set to its write',
    async (fault) => {
      const { phone, services, tracker } = await startWithTracker({
        tag: { [fault]: 'disableLinkLossAlert' },
      });

      await phone.clock.advanceTime(5000);

      expect(getStatus(services, tracker.id)).toBe('connected');
    },
  );
});

describe.each(['connect', 'disableLinkLossAlert'] as const)(
  'a tag that advertises and always drops the link on %s',
  (dropsLinkOn) => {
    it('stays Nearby and gets no disconnect record', async () => {
      const { phone, services, tracker } = await startWithTracker({ tag: { dropsLinkOn } });

      await phone.clock.advanceTime(3 * MINUTE_MS);

      expect(getStatus(services, tracker.id)).toBe('nearby');
      expect(summarizeRecords(services, tracker.id)).toEqual(['connect 0 m']);
    });
  },
);

describe('backoff', () => {
  it.each([
    { fault: 'every connect fails', dropsLinkOn: 'connect' },
    { fault: 'the link drops right after every connect', dropsLinkOn: 'readBatteryPct' },
  ] as const)('slows to one attempt in 2 minutes when $fault', async ({ dropsLinkOn }) => {
    const { phone, tag } = await startWithTracker({ tag: { dropsLinkOn } });
    await phone.clock.advanceTime(3 * MINUTE_MS);
    tag.operations = [];

    await phone.clock.advanceTime(4 * MINUTE_MS);

    expect(countOperations(tag, 'connect')).toBe(2);
  });

  it('ends after a stable link', async () => {
    const { phone, services, tag, tracker } = await startWithTracker({
      tag: { dropsLinkOn: 'connect' },
    });
    await phone.clock.advanceTime(MINUTE_MS);
    phone.ble.updateTag(tag.hardwareId, { dropsLinkOn: null });
    await phone.clock.advanceTime(MINUTE_MS);

    phone.ble.dropLink(tag.hardwareId);
    await phone.clock.advanceTime(500);

    expect(getStatus(services, tracker.id)).toBe('connected');
  });

  it('ends when an absent tag is heard again', async () => {
    const { phone, services, tag, tracker } = await startWithTracker();
    phone.ble.linkLimit = 0;
    phone.ble.updateTag(tag.hardwareId, { isInRange: false });
    await phone.clock.advanceTime(5 * MINUTE_MS);

    phone.ble.linkLimit = 5;
    phone.ble.updateTag(tag.hardwareId, { isInRange: true });
    await phone.clock.advanceTime(10_000);

    expect(getStatus(services, tracker.id)).toBe('connected');
  });
});

it('replaces a slow pending connect with a direct one when the user asks to connect', async () => {
  const { phone, tag, tracker, services } = await startWithTracker({ tag: { isInRange: false } });
  // Changing the tag directly makes it advertise without completing the pending connect.
  tag.isInRange = true;
  await phone.clock.advanceTime(5000);

  await services.connections.requestLink(tracker.id);
  await phone.clock.advanceTime(1000);

  expect(getStatus(services, tracker.id)).toBe('connected');
});
