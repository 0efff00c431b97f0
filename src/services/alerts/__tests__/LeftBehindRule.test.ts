import { listAlertKinds, moveTagIntoRange, moveTagOutOfRange } from './alertTestSupport';
import { seedArea, seedRecord, seedTracker } from '../../../../test/support/seedData';
import {
  createTestPhone,
  enterForeground,
  HOME,
  movePhone,
} from '../../../../test/support/testPhone';
import {
  runHeadlessTask,
  listAlerts,
  startServices,
  startWithTracker,
} from '../../../../test/support/testServices';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import type { NewArea } from '../../../db/schema';
import { offsetPosition } from '../../../utils/geo';

const LEFT_BEHIND = { tracker: { separationMode: 'left_behind' } } as const;

describe('the alert', () => {
  it('refers to the disconnect record', async () => {
    const { phone, services, tag, tracker } = await startWithTracker(LEFT_BEHIND);

    moveTagOutOfRange(phone, tag);
    await movePhone(phone, { northM: 100 });

    const record = services.repositories.records.findNewestRecord(tracker.id);
    expect(record).toMatchObject({ source: 'disconnect', ...HOME });
    expect(listAlerts(services)).toMatchObject([{ kind: 'left_behind', recordId: record?.id }]);
  });

  it('names the address where contact was lost', async () => {
    const { phone, tag } = await startWithTracker(LEFT_BEHIND);

    moveTagOutOfRange(phone, tag);
    await movePhone(phone, { northM: 100 });

    expect(phone.notifier.shownNotifications).toMatchObject([
      { channel: 'alerts', title: 'Keys was left behind', body: '14 Market Street' },
    ]);
  });

  it('does not wait for a missing address', async () => {
    const phone = await createTestPhone();
    const { tag } = await seedTracker(phone, LEFT_BEHIND);
    phone.network.setOnline(false);
    await startServices(phone);

    moveTagOutOfRange(phone, tag);
    await movePhone(phone, { northM: 84 });

    expect(phone.notifier.shownNotifications).toMatchObject([
      { body: 'Tap to see where you last had it' },
    ]);
  });

  it('is raised without a record when the loss had no fix', async () => {
    const phone = await createTestPhone();
    const { tag } = await seedTracker(phone, LEFT_BEHIND);
    phone.location.isDeliveringFixes = false;
    const services = await startServices(phone);
    moveTagOutOfRange(phone, tag);
    await phone.clock.advanceTime(5 * MINUTE_MS);

    phone.location.isDeliveringFixes = true;
    await movePhone(phone, { northM: 150 });

    expect(listAlerts(services)).toMatchObject([{ kind: 'left_behind', recordId: null }]);
  });
});

describe('a safe area', () => {
  /** The area belongs to another tracker, and is 100 m around `HOME`. */
  async function startWithSafeArea(overrides: Partial<NewArea> = {}) {
    const phone = await createTestPhone();
    const { tag } = await seedTracker(phone, LEFT_BEHIND);
    const other = await seedTracker(phone, { tracker: { name: 'Bag' } });
    await seedArea(phone, other.tracker.id, { isSafe: true, trigger: 'enter', ...overrides });
    return { phone, tag, services: await startServices(phone) };
  }

  it.each([
    { condition: 'it belongs to another tracker', area: {} },
    { condition: 'it is switched off', area: { enabled: false } },
    { condition: 'contact was lost 20 m outside it', area: offsetPosition(HOME, { northM: -120 }) },
  ])('silences the alert when $condition', async ({ area }) => {
    const { phone, services, tag } = await startWithSafeArea(area);

    moveTagOutOfRange(phone, tag);
    await movePhone(phone, { northM: 400 });

    expect(listAlertKinds(services)).toEqual([]);
  });

  it.each([
    { condition: 'it is no longer marked safe', area: { isSafe: false } },
    { condition: 'contact was lost 40 m outside it', area: offsetPosition(HOME, { northM: -140 }) },
  ])('allows the alert when $condition', async ({ area }) => {
    const { phone, services, tag } = await startWithSafeArea(area);

    moveTagOutOfRange(phone, tag);
    await movePhone(phone, { northM: 100 });

    expect(listAlertKinds(services)).toEqual(['left_behind']);
  });

  it('silences a link that comes and goes every 4 min for 8 h', async () => {
    const { phone, services, tag } = await startWithSafeArea();
    const garden = offsetPosition(HOME, { northM: 70 });

    for (let cycleIndex = 0; cycleIndex < 60; cycleIndex += 1) {
      moveTagOutOfRange(phone, tag);
      phone.location.position = garden;
      await phone.clock.advanceTime(4 * MINUTE_MS);
      phone.location.position = HOME;
      moveTagIntoRange(phone, tag);
      await phone.clock.advanceTime(4 * MINUTE_MS);
    }

    expect(listAlertKinds(services)).toEqual([]);
  });

  it('prevents the high-accuracy burst after a link loss', async () => {
    const { phone, tag } = await startWithSafeArea();

    moveTagOutOfRange(phone, tag);
    await phone.clock.advanceTime(MINUTE_MS);

    expect(phone.location.startedProfiles).not.toContain('burst');
  });

  it('silences a loss without a fix when it holds the last location', async () => {
    const phone = await createTestPhone();
    const { tag, tracker } = await seedTracker(phone, LEFT_BEHIND);
    await seedRecord(phone, tracker.id);
    await seedArea(phone, tracker.id, { isSafe: true });
    phone.location.isDeliveringFixes = false;
    const services = await startServices(phone);
    moveTagOutOfRange(phone, tag);
    await movePhone(phone, { northM: 300 });

    phone.location.isDeliveringFixes = true;
    await movePhone(phone, { northM: 200 });

    expect(listAlertKinds(services)).toEqual([]);
  });
});

describe('after the app was terminated during a separation', () => {
  async function terminateAndTravel() {
    const { phone, tag } = await startWithTracker(LEFT_BEHIND);
    moveTagOutOfRange(phone, tag);
    await phone.clock.advanceTime(5 * SECOND_MS);
    phone.terminateApp();
    phone.location.position = offsetPosition(HOME, { northM: 100 });
    await phone.clock.advanceTime(10 * MINUTE_MS);
    const earlierFix = phone.location.buildFix({
      timestampMs: phone.clock.getNowMs() - 15 * SECOND_MS,
    });
    return { phone, tag, fixBatch: [earlierFix, phone.location.buildFix()] };
  }

  it('does not alert on the single fix of one headless run', async () => {
    const { phone } = await terminateAndTravel();

    const services = await runHeadlessTask(phone);

    expect(listAlertKinds(services)).toEqual([]);
  });

  it('confirms the departure across separate headless runs', async () => {
    const { phone } = await terminateAndTravel();

    await runHeadlessTask(phone);
    await phone.clock.advanceTime(15 * SECOND_MS);
    await runHeadlessTask(phone);

    expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Keys was left behind' }]);
  });

  it('alerts within one headless run that has a batch of fixes', async () => {
    const { phone, fixBatch } = await terminateAndTravel();

    await runHeadlessTask(phone, ...fixBatch);

    expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Keys was left behind' }]);
  });

  it('does not alert when the scan of that headless run hears the tag', async () => {
    const { phone, tag, fixBatch } = await terminateAndTravel();
    moveTagIntoRange(phone, tag);

    const services = await runHeadlessTask(phone, ...fixBatch);

    expect(listAlertKinds(services)).toEqual([]);
  });

  it.each(['foreground', 'headless'] as const)(
    'does not alert when the tag needs 35 s to reconnect after a launch that begins in state %s',
    async (appState) => {
      const { phone, tag } = await terminateAndTravel();
      phone.lifecycle.setAppState(appState);

      const services = await startServices(phone);
      enterForeground(phone);
      await phone.clock.advanceTime(35 * SECOND_MS);
      moveTagIntoRange(phone, tag);
      await phone.clock.advanceTime(2 * MINUTE_MS);

      expect(listAlertKinds(services)).toEqual([]);
    },
  );
});
