import type { FakeTag } from '../../../../test/fakes/FakeTag';
import { movePhone, type TestPhone } from '../../../../test/support/testPhone';
import { listAlerts } from '../../../../test/support/testServices';
import type { Services } from '../../createServices';

const MAX_WALK_DURATION_S = 180;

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

/** Walks at 1.4 m/s and returns the seconds until the first notification, or Infinity. */
export async function walkUntilNotified(phone: TestPhone) {
  for (let elapsedS = 1; elapsedS <= MAX_WALK_DURATION_S; elapsedS += 1) {
    await movePhone(phone, { northM: 1.4 });
    if (phone.notifier.shownNotifications.length > 0) return elapsedS;
  }
  return Infinity;
}
