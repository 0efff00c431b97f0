import type { FakeTag } from '../../../../test/fakes/FakeTag';
import { movePhone, type TestPhone } from '../../../../test/support/testPhone';
import { listAlerts } from '../../../../test/support/testServices';
import type { Fix } from '../../../adapters/LocationProvider';
import { SECOND_MS } from '../../../constants/time';
import { offsetPosition } from '../../../utils/geo';
import { createServices, type Services } from '../../createServices';

const MAX_WALK_DURATION_S = 180;
/** A reported accuracy is the radius that holds 68% of fixes: 1.51 standard deviations per axis. */
const DEVIATIONS_PER_ACCURACY = 1.51;

export function listAlertKinds(services: Services) {
  return listAlerts(services).map(({ kind }) => kind);
}

export function moveTagOutOfRange(phone: TestPhone, tag: FakeTag) {
  phone.ble.updateTag(tag.hardwareId, { isInRange: false });
}

export function moveTagIntoRange(phone: TestPhone, tag: FakeTag) {
  phone.ble.updateTag(tag.hardwareId, { isInRange: true, dropsLinkOn: null });
}

/** At the edge of range the tag is heard, but it holds no link. */
export function moveTagToEdgeOfRange(phone: TestPhone, tag: FakeTag) {
  moveTagOutOfRange(phone, tag);
  phone.ble.updateTag(tag.hardwareId, { isInRange: true, dropsLinkOn: 'connect' });
}

/** Leaves only the balanced subscription, as when the hourly burst limit is reached. */
export function disableBursts({ location }: TestPhone) {
  const startUpdates = location.startUpdates.bind(location);
  location.startUpdates = async (profile, scope, onFix) => {
    if (profile !== 'burst') await startUpdates(profile, scope, onFix);
  };
}

/** Adds an independent normal error to each fix. The same `seed` gives the same errors. */
export function addFixJitter({ location }: TestPhone, seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (seed + 1) * 7919;
  const getUniformValue = () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  const buildExactFix = location.buildFix.bind(location);
  location.buildFix = (overrides) => {
    const fix = buildExactFix(overrides);
    const errorM =
      (fix.accuracyM / DEVIATIONS_PER_ACCURACY) * Math.sqrt(-2 * Math.log(getUniformValue()));
    const angle = 2 * Math.PI * getUniformValue();
    return {
      ...fix,
      ...offsetPosition(fix, { northM: errorM * Math.cos(angle), eastM: errorM * Math.sin(angle) }),
    };
  };
}

/** Walks at 1.4 m/s and returns the seconds until the first notification, or Infinity. */
export async function walkUntilNotified(phone: TestPhone) {
  for (let elapsedS = 1; elapsedS <= MAX_WALK_DURATION_S; elapsedS += 1) {
    await movePhone(phone, { northM: 1.4 });
    if (phone.notifier.shownNotifications.length > 0) return elapsedS;
  }
  return Infinity;
}

/** Runs the location task in a new Android runtime, which ends afterwards. */
export async function runHeadlessTask(
  phone: TestPhone,
  fixes: Fix[] = [phone.location.buildFix()],
) {
  phone.lifecycle.setAppState('headless');
  const services = await createServices(phone);
  const task = services.backgroundTask.processFixes(fixes).then(() => phone.terminateApp());
  await phone.clock.advanceTime(15 * SECOND_MS);
  await task;
  return services;
}
