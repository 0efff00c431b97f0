import { seedTracker, type TrackerOverrides } from './seedData';
import { createTestPhone, type TestPhone } from './testPhone';
import { createServices, type Services } from '../../src/services/createServices';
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
