import {
  listAlertKinds,
  moveTagIntoRange,
  moveTagOutOfRange,
  moveTagToEdgeOfRange,
} from './alertTestSupport';
import { seedArea } from '../../../../test/support/seedData';
import { enterBackground, enterForeground } from '../../../../test/support/testPhone';
import {
  runHeadlessTask,
  listAlerts,
  restartServices,
  startServices,
  startWithTracker,
} from '../../../../test/support/testServices';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../constants/time';

const OUT_OF_RANGE = { tracker: { separationMode: 'out_of_range' } } as const;

/** Returns 10 s after the link loss. */
async function startSeparation() {
  const app = await startWithTracker(OUT_OF_RANGE);
  const deadlineMs = app.phone.clock.getNowMs() + MINUTE_MS;
  moveTagOutOfRange(app.phone, app.tag);
  await app.phone.clock.advanceTime(10 * SECOND_MS);
  return { ...app, deadlineMs };
}

describe('the deadline', () => {
  it('raises no alert when the tag reconnects after 59 s', async () => {
    const { phone, services, tag } = await startSeparation();
    await phone.clock.advanceTime(49 * SECOND_MS);

    moveTagIntoRange(phone, tag);
    await phone.clock.advanceTime(2 * MINUTE_MS);

    expect(listAlertKinds(services)).toEqual([]);
    expect(phone.notifier.shownNotifications).toEqual([]);
  });

  it('notifies after 60 s, with the id of the Inbox row and the address', async () => {
    const { phone, services, tracker } = await startSeparation();

    await phone.clock.advanceTime(50 * SECOND_MS);

    expect(phone.notifier.shownNotifications).toEqual([
      {
        id: listAlerts(services)[0]?.id,
        channel: 'alerts',
        trackerId: tracker.id,
        title: 'Keys is out of range',
        body: '14 Market Street',
      },
    ]);
  });

  it('applies inside a safe area', async () => {
    const { phone, services, tag, tracker } = await startWithTracker(OUT_OF_RANGE);
    await seedArea(phone, tracker.id, { isSafe: true });

    moveTagOutOfRange(phone, tag);
    await phone.clock.advanceTime(MINUTE_MS);

    expect(listAlertKinds(services)).toEqual(['out_of_range']);
  });

  it.each([
    { silenceS: 59, expectedCount: 0 },
    { silenceS: 60, expectedCount: 1 },
  ])(
    'shows $expectedCount notifications $silenceS s after the last advertisement',
    async ({ silenceS, expectedCount }) => {
      const { phone, tag } = await startWithTracker(OUT_OF_RANGE);
      moveTagToEdgeOfRange(phone, tag);
      await phone.clock.advanceTime(20 * SECOND_MS);

      moveTagOutOfRange(phone, tag);
      await phone.clock.advanceTime(silenceS * SECOND_MS);

      expect(phone.notifier.shownNotifications).toHaveLength(expectedCount);
    },
  );

  it('stays the same across a restart', async () => {
    const { phone, deadlineMs } = await startSeparation();

    const services = await restartServices(phone);
    await phone.clock.advanceTime(deadlineMs - phone.clock.getNowMs());

    expect(listAlerts(services)).toMatchObject([{ kind: 'out_of_range', at: deadlineMs }]);
    expect(phone.notifier.shownNotifications).toHaveLength(1);
  });
});

describe('without run time', () => {
  it('notifies although the app was terminated', async () => {
    const { phone } = await startSeparation();

    phone.terminateApp();
    await phone.clock.advanceTime(50 * SECOND_MS);

    expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Keys is out of range' }]);
  });

  it('adds the Inbox row at the next launch, even when the tag is back', async () => {
    const { phone, tag, deadlineMs } = await startSeparation();
    phone.terminateApp();
    await phone.clock.advanceTime(HOUR_MS);
    moveTagIntoRange(phone, tag);

    const services = await startServices(phone);

    expect(listAlerts(services)).toMatchObject([{ kind: 'out_of_range', at: deadlineMs }]);
    expect(phone.notifier.shownNotifications).toHaveLength(1);
  });

  it('adds the Inbox row at the next launch, even when Bluetooth is off', async () => {
    const { phone, deadlineMs } = await startSeparation();
    phone.terminateApp();
    await phone.clock.advanceTime(HOUR_MS);
    phone.ble.setState('off');

    const services = await startServices(phone);

    expect(listAlerts(services)).toMatchObject([{ kind: 'out_of_range', at: deadlineMs }]);
    expect(phone.notifier.shownNotifications).toHaveLength(1);
  });

  it('adds one Inbox row over several headless runs', async () => {
    const { phone, deadlineMs } = await startSeparation();
    phone.terminateApp();

    await runHeadlessTask(phone);
    await phone.clock.advanceTime(MINUTE_MS);
    await runHeadlessTask(phone);
    const services = await runHeadlessTask(phone);

    expect(listAlerts(services)).toMatchObject([{ kind: 'out_of_range', at: deadlineMs }]);
    expect(phone.notifier.shownNotifications).toHaveLength(1);
  });

  it('adds the Inbox row when a reconnect is the first event after frozen timers', async () => {
    const { phone, services, tag, deadlineMs } = await startSeparation();
    enterBackground(phone);
    phone.location.isDeliveringFixes = false;
    await phone.clock.advanceTime(5 * MINUTE_MS);

    moveTagIntoRange(phone, tag);
    await phone.clock.advanceTime(10 * SECOND_MS);

    expect(listAlerts(services)).toMatchObject([{ kind: 'out_of_range', at: deadlineMs }]);
    expect(phone.notifier.shownNotifications).toHaveLength(1);
  });
});

describe('the pending notification', () => {
  it('is cancelled when the notification switch is turned off', async () => {
    const { phone, services } = await startSeparation();

    services.settings.updateStoredSettings({ notificationsOn: false });
    await phone.clock.advanceTime(2 * MINUTE_MS);

    expect(listAlertKinds(services)).toEqual(['out_of_range']);
    expect(phone.notifier.shownNotifications).toEqual([]);
  });

  it('is scheduled for the same deadline when the switch is turned on', async () => {
    const { phone, services, tag } = await startWithTracker(OUT_OF_RANGE);
    services.settings.updateStoredSettings({ notificationsOn: false });
    moveTagOutOfRange(phone, tag);
    await phone.clock.advanceTime(30 * SECOND_MS);

    services.settings.updateStoredSettings({ notificationsOn: true });
    await phone.clock.advanceTime(SECOND_MS);
    phone.terminateApp();
    await phone.clock.advanceTime(29 * SECOND_MS);

    expect(phone.notifier.shownNotifications).toHaveLength(1);
  });

  it('is shown once when the switch is turned off and on at once', async () => {
    const { phone, services, deadlineMs } = await startSeparation();

    services.settings.updateStoredSettings({ notificationsOn: false });
    services.settings.updateStoredSettings({ notificationsOn: true });
    await phone.clock.advanceTime(2 * MINUTE_MS);

    expect(listAlerts(services)).toMatchObject([{ kind: 'out_of_range', at: deadlineMs }]);
    expect(phone.notifier.shownNotifications).toHaveLength(1);
  });

  it('is cancelled when the permission is withdrawn', async () => {
    const { phone, services } = await startSeparation();

    phone.permissions.current.notifications = 'blocked';
    enterForeground(phone);
    await phone.clock.advanceTime(2 * MINUTE_MS);

    expect(listAlertKinds(services)).toEqual(['out_of_range']);
    expect(phone.notifier.shownNotifications).toEqual([]);
  });

  it('takes the new name of a renamed tracker', async () => {
    const { phone, services, tracker } = await startSeparation();

    await services.trackers.updateProfile(tracker.id, {
      name: 'Biscuit',
      avatarPreset: 'keys',
      photo: null,
    });
    await phone.clock.advanceTime(50 * SECOND_MS);

    expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Biscuit is out of range' }]);
  });

  it('is not rescheduled for an unrelated change', async () => {
    const { phone, services } = await startSeparation();
    const scheduleSpy = jest.spyOn(phone.notifier, 'scheduleNotification');

    services.settings.updateStoredSettings({ appearance: 'light' });
    await phone.clock.advanceTime(SECOND_MS);

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('is shown by the app when the system refused to schedule it', async () => {
    const { phone, tag } = await startWithTracker(OUT_OF_RANGE);
    phone.notifier.isFailing = true;
    moveTagOutOfRange(phone, tag);
    await phone.clock.advanceTime(10 * SECOND_MS);

    phone.notifier.isFailing = false;
    await phone.clock.advanceTime(50 * SECOND_MS);

    expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Keys is out of range' }]);
  });
});
