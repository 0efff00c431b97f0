import { createTestPhone, START_TIME_MS, type TestPhone } from '../../../../test/support/testPhone';
import {
  advanceUntilSettled,
  startServices,
  startWithTracker,
} from '../../../../test/support/testServices';
import { MINUTE_MS } from '../../../constants/time';

const ABSENT_TAG = { tag: { isInRange: false } };

function listScanModes(phone: TestPhone) {
  return phone.ble.activeScans.map(({ mode }) => mode);
}

it('never scans while no tracker is paired', async () => {
  const phone = await createTestPhone();

  await startServices(phone);

  expect(phone.ble.scanStartTimesMs).toEqual([]);
});

it('stops scanning when every tracker is connected', async () => {
  const { phone } = await startWithTracker();

  expect(listScanModes(phone)).toEqual([]);
});

it('stops scanning when the last tracker is removed', async () => {
  const { phone, services, tracker } = await startWithTracker(ABSENT_TAG);

  await advanceUntilSettled(phone, services.trackers.removeTracker(tracker.id));

  expect(listScanModes(phone)).toEqual([]);
});

it('never scans without the Bluetooth permission', async () => {
  const phone = await createTestPhone();
  phone.permissions.current.bluetooth = 'blocked';
  const services = await startServices(phone);

  services.createDiscoverySession().startScan();
  await phone.clock.advanceTime(1000);

  expect(phone.ble.scanStartTimesMs).toEqual([]);
});

it('runs the one scan at low latency only while a screen needs it', async () => {
  const { phone, services } = await startWithTracker(ABSENT_TAG);
  const stopScan = services.createDiscoverySession().startScan();
  await phone.clock.advanceTime(1000);
  expect(listScanModes(phone)).toEqual(['low_latency']);

  stopScan();
  await phone.clock.advanceTime(0);

  expect(listScanModes(phone)).toEqual(['low_power']);
});

it('delays a fifth start until 30 s after the first', async () => {
  const { phone, services } = await startWithTracker(ABSENT_TAG);

  for (let attempt = 0; attempt < 5; attempt += 1) {
    const stopScan = services.createDiscoverySession().startScan();
    await phone.clock.advanceTime(1000);
    stopScan();
    await phone.clock.advanceTime(1000);
  }
  await phone.clock.advanceTime(30_000);

  expect(phone.ble.scanStartTimesMs.slice(4)).toEqual([START_TIME_MS + 30_000]);
});

it('restarts a scan before Android downgrades it at 10 minutes', async () => {
  const { phone } = await startWithTracker(ABSENT_TAG);

  await phone.clock.advanceTime(10 * MINUTE_MS);

  expect(phone.ble.scanStartTimesMs).toEqual([START_TIME_MS, START_TIME_MS + 9 * MINUTE_MS]);
  expect(listScanModes(phone)).toEqual(['low_power']);
});

it('starts again 10 s after a scan error', async () => {
  const { phone } = await startWithTracker(ABSENT_TAG);

  phone.ble.failScan();
  await phone.clock.advanceTime(10_000);

  expect(listScanModes(phone)).toEqual(['low_power']);
});

it('starts no second scan after a late error of a stopped one', async () => {
  const { phone, services } = await startWithTracker(ABSENT_TAG);
  const [stoppedScan] = phone.ble.activeScans;
  services.createDiscoverySession().startScan();
  await phone.clock.advanceTime(0);

  stoppedScan.listener.onError(new Error('Scan cancelled'));
  await phone.clock.advanceTime(15_000);

  expect(listScanModes(phone)).toEqual(['low_latency']);
});
