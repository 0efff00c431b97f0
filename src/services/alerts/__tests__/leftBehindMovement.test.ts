import {
  disableBursts,
  listAlertKinds,
  moveTagOutOfRange,
  moveTagToEdgeOfRange,
  walkUntilNotified,
} from './alertTestSupport';
import { addFixJitter } from '../../../../test/support/addFixJitter';
import { enterBackground, HOME, movePhone } from '../../../../test/support/testPhone';
import { startWithTracker } from '../../../../test/support/testServices';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { offsetPosition } from '../../../utils/geo';

const LEFT_BEHIND = { tracker: { separationMode: 'left_behind' } } as const;

/** Returns the delays of 15 walks: one for each second of the balanced interval. */
async function measureDelaysS({ hasBurst, hasJitter }: { hasBurst: boolean; hasJitter: boolean }) {
  const delaysS = [];
  for (let phaseS = 0; phaseS < 15; phaseS += 1) {
    const { phone, tag } = await startWithTracker(LEFT_BEHIND);
    if (!hasBurst) disableBursts(phone);
    if (hasJitter) addFixJitter(phone, phaseS);
    enterBackground(phone);
    await phone.clock.advanceTime(MINUTE_MS + phaseS * SECOND_MS);
    moveTagOutOfRange(phone, tag);
    delaysS.push(await walkUntilNotified(phone));
  }
  return delaysS;
}

describe('a walking phone', () => {
  it.each([
    { hasBurst: true, hasJitter: false },
    { hasBurst: true, hasJitter: true },
    { hasBurst: false, hasJitter: false },
    { hasBurst: false, hasJitter: true },
  ])(
    'alerts within 60 s with timers frozen (hasBurst $hasBurst, hasJitter $hasJitter)',
    async (conditions) => {
      const delaysS = await measureDelaysS(conditions);

      expect(Math.max(...delaysS)).toBeLessThanOrEqual(60);
    },
  );

  it('alerts within 60 s of the link loss when the tag is heard for 10 s more', async () => {
    const { phone, tag } = await startWithTracker(LEFT_BEHIND);
    enterBackground(phone);
    moveTagToEdgeOfRange(phone, tag);
    await movePhone(phone, { northM: 14 });

    moveTagOutOfRange(phone, tag);

    expect(await walkUntilNotified(phone)).toBeLessThanOrEqual(50);
  });

  it.each([
    { northM: 40, expectedKinds: [] },
    { northM: 50, expectedKinds: ['left_behind'] },
  ])('raises $expectedKinds when it stops after $northM m', async ({ northM, expectedKinds }) => {
    const { phone, services, tag } = await startWithTracker(LEFT_BEHIND);
    moveTagOutOfRange(phone, tag);

    await movePhone(phone, { northM });
    await phone.clock.advanceTime(5 * MINUTE_MS);

    expect(listAlertKinds(services)).toEqual(expectedKinds);
  });

  it('measures the distance from where the tag was last heard', async () => {
    const { phone, services, tag } = await startWithTracker(LEFT_BEHIND);
    moveTagToEdgeOfRange(phone, tag);
    await movePhone(phone, { northM: 70 });

    moveTagOutOfRange(phone, tag);
    await phone.clock.advanceTime(5 * MINUTE_MS);

    expect(listAlertKinds(services)).toEqual([]);
  });

  it('alerts when it leaves an hour after the link loss', async () => {
    const { phone, tag } = await startWithTracker(LEFT_BEHIND);
    moveTagOutOfRange(phone, tag);

    await phone.clock.advanceTime(HOUR_MS);

    expect(phone.notifier.shownNotifications).toEqual([]);
    expect(await walkUntilNotified(phone)).toBeLessThanOrEqual(60);
  });
});

describe('a stationary phone', () => {
  it.each([5, 10, 20, 35, 65, 150])(
    'raises no alert in 8 h of fixes with %d m jitter',
    async (accuracyM) => {
      const { phone, services, tag } = await startWithTracker(LEFT_BEHIND);
      phone.location.accuracyM = accuracyM;
      addFixJitter(phone, accuracyM);
      await phone.clock.advanceTime(MINUTE_MS);

      moveTagOutOfRange(phone, tag);
      await phone.clock.advanceTime(8 * HOUR_MS);

      expect(listAlertKinds(services)).toEqual([]);
    },
  );

  it('raises no alert for coarse fixes at 180 m ±150', async () => {
    const { phone, services, tag } = await startWithTracker(LEFT_BEHIND);
    moveTagOutOfRange(phone, tag);

    phone.location.position = offsetPosition(HOME, { northM: 180 });
    phone.location.accuracyM = 150;
    await phone.clock.advanceTime(5 * MINUTE_MS);

    expect(listAlertKinds(services)).toEqual([]);
  });

  it('raises no alert for isolated outliers at 90 m ±10', async () => {
    const { phone, services, tag } = await startWithTracker(LEFT_BEHIND);
    moveTagOutOfRange(phone, tag);

    for (let outlierCount = 0; outlierCount < 5; outlierCount += 1) {
      await phone.clock.advanceTime(MINUTE_MS + SECOND_MS);
      phone.location.emitFix(offsetPosition(HOME, { northM: 90 }));
    }

    expect(listAlertKinds(services)).toEqual([]);
  });
});
