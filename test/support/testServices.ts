import { seedTracker, type TrackerOverrides } from './seedData';
import { createTestPhone, getNorthM, type TestPhone } from './testPhone';
import type { Fix } from '../../src/adapters/LocationProvider';
import { createServices, type Services } from '../../src/services/createServices';
import { selectStatus } from '../../src/store/trackerStore';
import { CONNECT_DURATION_MS } from '../fakes/FakeBleAdapter';

/** Starts the services with no UI, and waits until tags in range have connected. */
export async function startServices(phone: TestPhone) {
  const services = await createServices(phone);
  await phone.clock.advanceTime(CONNECT_DURATION_MS);
  return services;
}

export function restartServices(phone: TestPhone, options?: { keepsLinks: boolean }) {
  phone.terminateApp(options);
  return startServices(phone);
}

/** Starts the services on a new phone that has one paired tracker, "Keys". */
export async function startWithTracker(overrides?: TrackerOverrides) {
  const phone = await createTestPhone();
  const { tag, tracker } = await seedTracker(phone, overrides);
  return { phone, tag, tracker, services: await startServices(phone) };
}

export function listAlerts(services: Services) {
  return services.repositories.alerts.listAlerts(null, 1000);
}

export function getStatus(services: Services, trackerId: string) {
  return selectStatus(services.trackerStore.getState(), trackerId);
}

/** Returns all records of `trackerId`, oldest first. */
export function listRecords({ repositories: { records } }: Services, trackerId: string) {
  return records
    .listDatesWithRecords(trackerId, '0000-01-01', '9999-12-31')
    .flatMap((localDate) => records.listRecordsOnDate(trackerId, localDate))
    .sort((first, second) => first.sequence - second.sequence);
}

/** Returns each record's source and distance north of `HOME`, such as "connect 0 m". */
export function summarizeRecords(services: Services, trackerId: string) {
  return listRecords(services, trackerId).map(
    (record) => `${record.source} ${getNorthM(record)} m`,
  );
}

/** Advances the clock until `promise` settles, and throws if that takes more than 2 minutes. */
export async function advanceUntilSettled<Value>(phone: TestPhone, promise: Promise<Value>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await phone.clock.advanceTime(0);
  for (let elapsedMs = 0; !isSettled; elapsedMs += CONNECT_DURATION_MS) {
    if (elapsedMs >= 120_000) throw new Error(`promise is still pending after ${elapsedMs} ms`);
    await phone.clock.advanceTime(CONNECT_DURATION_MS);
  }
  return promise;
}

/** Runs the location task in a runtime of its own, which ends 2 s after the task. */
export async function runHeadlessTask(phone: TestPhone, ...fixOverrides: Partial<Fix>[]) {
  phone.lifecycle.setAppState('headless');
  const services = await createServices(phone);
  const fixes = (fixOverrides.length > 0 ? fixOverrides : [{}]).map((overrides) =>
    phone.location.buildFix(overrides),
  );
  await advanceUntilSettled(phone, services.backgroundTask.processFixes(fixes));
  await phone.clock.advanceTime(2000);
  phone.terminateApp({ keepsLinks: true });
  return services;
}
