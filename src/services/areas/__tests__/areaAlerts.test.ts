import { seedArea, seedTracker } from '../../../../test/support/seedData';
import {
  createTestPhone,
  enterBackground,
  getPositionNorth,
  movePhone,
  START_TIME_MS,
} from '../../../../test/support/testPhone';
import {
  listAlerts,
  listRecords,
  startServices,
  startWithTracker,
} from '../../../../test/support/testServices';
import { MINUTE_MS } from '../../../constants/time';
import type { NewArea } from '../../../db/schema';

async function startWithArea(areaOverrides: Partial<NewArea> = {}, phoneNorthM = 0) {
  const phone = await createTestPhone();
  phone.location.position = getPositionNorth(phoneNorthM);
  const { tracker } = await seedTracker(phone);
  const area = await seedArea(phone, tracker.id, areaOverrides);
  return { phone, tracker, area, services: await startServices(phone) };
}

describe('a record', () => {
  it('131 m from a 100 m area stores the state and the alert, and notifies', async () => {
    const { phone, services, tracker, area } = await startWithArea({}, 131);

    const [record] = listRecords(services, tracker.id);
    expect(services.repositories.areas.findArea(area.id)?.lastState).toBe('outside');
    expect(listAlerts(services)).toMatchObject([
      { kind: 'left', areaName: 'Home', recordId: record.id },
    ]);
    expect(phone.notifier.shownNotifications).toHaveLength(1);
  });

  it.each([
    { northM: 129, area: {} },
    { northM: 200, area: { enabled: false } },
    { northM: 200, area: { trigger: 'enter' } },
    { northM: 200, area: { lastState: 'unknown' } },
  ] as const)(
    '$northM m from a 100 m area with $area raises no alert',
    async ({ northM, area }) => {
      const { services, tracker } = await startWithArea(area, northM);

      expect(listRecords(services, tracker.id)).toHaveLength(1);
      expect(listAlerts(services)).toEqual([]);
    },
  );
});

describe('a confirmed crossing', () => {
  it('writes the record of a departure before the 5-minute period ends', async () => {
    const { phone, services } = await startWithArea();
    enterBackground(phone);

    await movePhone(phone, { northM: 300 });

    expect(listAlerts(services)).toMatchObject([{ kind: 'left', at: START_TIME_MS + 135_000 }]);
  });

  it('writes the record of an arrival before the 5-minute period ends', async () => {
    const { phone, services } = await startWithArea(
      { trigger: 'enter', lastState: 'outside' },
      200,
    );
    enterBackground(phone);

    await movePhone(phone, { northM: -200 });

    expect(listAlerts(services)).toMatchObject([{ kind: 'entered', at: START_TIME_MS + 105_000 }]);
  });

  it('writes one early record for a Nearby tracker too', async () => {
    const { phone, services, tracker } = await startWithTracker({
      tag: { dropsLinkOn: 'connect' },
    });
    await seedArea(phone, tracker.id);

    await movePhone(phone, { northM: 300 });

    expect(listRecords(services, tracker.id)).toMatchObject([
      { source: 'connect' },
      { source: 'periodic' },
    ]);
  });
});

it('raises no alert for one fix at 180 m ±150 and then 20 m ±10 on a stationary phone', async () => {
  const { phone, services } = await startWithArea();
  phone.location.isDeliveringFixes = false;
  await phone.clock.advanceTime(5 * MINUTE_MS);

  phone.location.emitFix({ ...getPositionNorth(180), accuracyM: 150 });
  await phone.clock.advanceTime(15_000);
  phone.location.emitFix({ ...getPositionNorth(20), accuracyM: 10 });

  expect(listAlerts(services)).toEqual([]);
});
