import type { FakeTag } from '../../../../test/fakes/FakeTag';
import { enterBackground } from '../../../../test/support/testPhone';
import { startWithTracker } from '../../../../test/support/testServices';
import { MINUTE_MS } from '../../../constants/time';

async function startMeasuring(tag: Partial<FakeTag> = {}) {
  const setup = await startWithTracker({ tag: { rssiDbm: -69, ...tag } });
  const session = setup.services.createProximitySession(setup.tracker.id, 'm');
  const stopMeasuring = session.startMeasuring();
  await setup.phone.clock.advanceTime(6000);
  return { ...setup, store: session.store, stopMeasuring };
}

describe.each([
  { status: 'Connected', dropsLinkOn: null },
  { status: 'Nearby', dropsLinkOn: 'connect' },
] as const)('a $status tracker', ({ dropsLinkOn }) => {
  it('has a distance', async () => {
    const { store } = await startMeasuring({ dropsLinkOn });

    expect(store.getState()).toMatchObject({ distance: 3, trend: 'steady' });
  });

  it.each([
    [-66, 'warmer'],
    [-72, 'colder'],
  ])('3 s after a change from -69 to %i dBm is %s', async (rssiDbm, expectedTrend) => {
    const { phone, store, tag } = await startMeasuring({ dropsLinkOn });

    tag.rssiDbm = rssiDbm;
    await phone.clock.advanceTime(3000);

    expect(store.getState().trend).toBe(expectedTrend);
  });

  it.each([
    [5999, 3],
    [6000, null],
  ])('after %i ms of RSSI 127 has the distance %s', async (elapsedMs, expectedDistance) => {
    const { phone, store, tag } = await startMeasuring({ dropsLinkOn });

    tag.rssiDbm = 127;
    await phone.clock.advanceTime(elapsedMs);

    expect(store.getState().distance).toBe(expectedDistance);
  });
});

it('clears the distance as soon as the link is lost', async () => {
  const { phone, store, tag } = await startMeasuring();

  phone.ble.updateTag(tag.hardwareId, { isInRange: false });

  expect(store.getState().distance).toBeNull();
});

it('continues after a failed RSSI read', async () => {
  const { phone, store, tag } = await startMeasuring({ rejectsOn: 'readRssiDbm' });

  tag.rejectsOn = null;
  await phone.clock.advanceTime(500);

  expect(store.getState().distance).toBe(3);
});

it('continues after an RSSI read that never settles', async () => {
  const { phone, store, tag } = await startMeasuring({ neverSettlesOn: 'readRssiDbm' });

  tag.neverSettlesOn = null;
  await phone.clock.advanceTime(6000);

  expect(store.getState().distance).toBe(3);
});

it('adds one chart value a second', async () => {
  const { store } = await startMeasuring({ rssiDbm: -55 });

  expect(store.getState().strengthHistory).toEqual([...Array(24).fill(null), ...Array(6).fill(1)]);
});

it('polls no RSSI in the background', async () => {
  const { phone, tag } = await startMeasuring();

  enterBackground(phone);
  tag.operations = [];
  await phone.clock.advanceTime(MINUTE_MS);

  expect(tag.operations).toEqual([]);
});

it('polls no RSSI after it is stopped', async () => {
  const { phone, tag, stopMeasuring } = await startMeasuring();

  stopMeasuring();
  tag.operations = [];
  await phone.clock.advanceTime(5000);

  expect(tag.operations).toEqual([]);
});

it('releases its low-latency scan when it is stopped', async () => {
  const { phone, stopMeasuring } = await startMeasuring({ isInRange: false });

  stopMeasuring();
  await phone.clock.advanceTime(0);

  expect(phone.ble.activeScans).toMatchObject([{ mode: 'low_power' }]);
});
