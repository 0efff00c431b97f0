import { listAlertKinds, moveTagIntoRange, moveTagOutOfRange } from './alertTestSupport';
import { seedAlert, seedTracker } from '../../../../test/support/seedData';
import {
  createTestPhone,
  enterBackground,
  movePhone,
  type TestPhone,
} from '../../../../test/support/testPhone';
import { listAlerts, startServices, startWithTracker } from '../../../../test/support/testServices';

const EXPECTED_KINDS = [
  'back_in_range',
  'left_behind',
  'low_battery',
  'out_of_range',
  'ring_phone',
];

/** Raises one alert of each of `EXPECTED_KINDS`, in the background with timers frozen. */
async function raiseEachKind(phone: TestPhone, { notificationsOn = true } = {}) {
  const bag = await seedTracker(phone, {
    tracker: { separationMode: 'left_behind', isRingPhoneOn: true },
  });
  const dog = await seedTracker(phone, { tracker: { separationMode: 'out_of_range' } });
  const suitcase = await seedTracker(phone, {
    tag: { isInRange: false, batteryPct: 12 },
    tracker: { isBackInRangeAlertOn: true },
  });
  const services = await startServices(phone);
  services.settings.updateStoredSettings({ notificationsOn });
  enterBackground(phone);

  phone.ble.pressButton(bag.tag.hardwareId);
  phone.ble.pressButton(bag.tag.hardwareId);
  moveTagOutOfRange(phone, bag.tag);
  moveTagOutOfRange(phone, dog.tag);
  moveTagIntoRange(phone, suitcase.tag);
  await movePhone(phone, { northM: 150 });
  return services;
}

describe('every kind of alert', () => {
  it('gets an Inbox row and a notification with the same id', async () => {
    const phone = await createTestPhone();

    const services = await raiseEachKind(phone);

    const notificationIds = phone.notifier.shownNotifications.map(({ id }) => id);
    const alertIds = listAlerts(services).map(({ id }) => id);
    expect(listAlertKinds(services).sort()).toEqual(EXPECTED_KINDS);
    expect(notificationIds.sort()).toEqual(alertIds.sort());
  });

  it('reaches only the Inbox while the notification switch is off', async () => {
    const phone = await createTestPhone();

    const services = await raiseEachKind(phone, { notificationsOn: false });

    expect(listAlertKinds(services).sort()).toEqual(EXPECTED_KINDS);
    expect(phone.notifier.shownNotifications).toEqual([]);
  });

  it('reaches only the Inbox without the notification permission', async () => {
    const phone = await createTestPhone();
    phone.permissions.current.notifications = 'blocked';

    const services = await raiseEachKind(phone);

    expect(listAlertKinds(services).sort()).toEqual(EXPECTED_KINDS);
    expect(phone.notifier.shownNotifications).toEqual([]);
  });

  it('reaches the Inbox when the system rejects its notification', async () => {
    const phone = await createTestPhone();
    phone.notifier.isFailing = true;

    const services = await raiseEachKind(phone);

    expect(listAlertKinds(services).sort()).toEqual(EXPECTED_KINDS);
  });
});

describe('the read state', () => {
  async function startWithTwoAlerts() {
    const { phone, services, tracker } = await startWithTracker();
    await seedAlert(phone, tracker.id, { id: 'older', at: 1 });
    await seedAlert(phone, tracker.id, { id: 'newer', at: 2 });
    return { services };
  }

  it('is set for one alert by markAlertRead', async () => {
    const { services } = await startWithTwoAlerts();

    services.alerts.markAlertRead('older');

    expect(listAlerts(services)).toMatchObject([
      { id: 'newer', read: false },
      { id: 'older', read: true },
    ]);
  });

  it('is unchanged by an unknown alertId', async () => {
    const { services } = await startWithTwoAlerts();

    services.alerts.markAlertRead('unknown');

    expect(services.repositories.alerts.countUnreadAlerts()).toBe(2);
  });

  it('is set for all alerts by markAllAlertsRead', async () => {
    const { services } = await startWithTwoAlerts();

    services.alerts.markAllAlertsRead();

    expect(services.repositories.alerts.countUnreadAlerts()).toBe(0);
  });
});
