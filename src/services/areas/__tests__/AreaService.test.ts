import { seedAlert, seedArea } from '../../../../test/support/seedData';
import { HOME, MILL_AVENUE, movePhone } from '../../../../test/support/testPhone';
import { listAlerts, startWithTracker } from '../../../../test/support/testServices';
import { MINUTE_MS } from '../../../constants/time';
import type { AreaDraft } from '../AreaService';

const DRAFT: AreaDraft = { ...HOME, name: 'Home', radiusM: 100, trigger: 'both', isSafe: false };

async function startWithArea({ isInRange }: { isInRange: boolean }) {
  const setup = await startWithTracker({ tag: { isInRange } });
  const area = await seedArea(setup.phone, setup.tracker.id, { trigger: 'both' });
  const getState = () => setup.services.repositories.areas.findArea(area.id)?.lastState;
  return { ...setup, area, getState };
}

describe('createArea', () => {
  it.each([50, 5000])('stores a radius of %i m', async (radiusM) => {
    const { services, tracker } = await startWithTracker();

    services.areas.createArea(tracker.id, { ...DRAFT, radiusM });

    expect(services.repositories.areas.listAreas(tracker.id)).toMatchObject([{ radiusM }]);
  });

  it.each([49, 5001, 100.5, NaN])('throws for a radius of %f m', async (radiusM) => {
    const { services, tracker } = await startWithTracker();

    expect(() => services.areas.createArea(tracker.id, { ...DRAFT, radiusM })).toThrow(RangeError);
  });

  it.each([
    [' ', 'name_empty'],
    ['a'.repeat(31), 'name_too_long'],
  ])('refuses the name %j with %s', async (name, code) => {
    const { services, tracker } = await startWithTracker();

    expect(services.areas.createArea(tracker.id, { ...DRAFT, name })).toEqual({ ok: false, code });
  });

  it('accepts a 10th area and refuses an 11th', async () => {
    const { services, tracker } = await startWithTracker();

    const results = Array.from({ length: 11 }, () => services.areas.createArea(tracker.id, DRAFT));

    expect(results.slice(9)).toMatchObject([{ ok: true }, { code: 'limit_reached' }]);
  });

  it('catches the first departure although no fix was available at the save', async () => {
    const { phone, services, tracker } = await startWithTracker();
    phone.location.accuracyM = 900;
    await phone.clock.advanceTime(3 * MINUTE_MS);
    services.areas.createArea(tracker.id, DRAFT);
    await phone.clock.advanceTime(3 * MINUTE_MS);

    phone.location.accuracyM = 10;
    await movePhone(phone, { northM: 250 });

    expect(listAlerts(services)).toMatchObject([{ kind: 'left' }]);
  });
});

describe.each([
  { isInRange: true, stateAtHome: 'inside', stateElsewhere: 'outside' },
  { isInRange: false, stateAtHome: 'unknown', stateElsewhere: 'unknown' },
])('when isInRange is $isInRange', ({ isInRange, stateAtHome, stateElsewhere }) => {
  it(`a new area around the phone starts as ${stateAtHome}`, async () => {
    const { services, tracker } = await startWithTracker({ tag: { isInRange } });

    services.areas.createArea(tracker.id, DRAFT);

    expect(services.repositories.areas.listAreas(tracker.id)).toMatchObject([
      { lastState: stateAtHome },
    ]);
  });

  it(`an area that is moved away becomes ${stateElsewhere} without an alert`, async () => {
    const { services, area, getState } = await startWithArea({ isInRange });

    services.areas.updateArea(area.id, { ...DRAFT, ...MILL_AVENUE });

    expect(getState()).toBe(stateElsewhere);
    expect(listAlerts(services)).toEqual([]);
  });

  it(`an area that is re-enabled after a move becomes ${stateElsewhere} without an alert`, async () => {
    const { phone, services, area, getState } = await startWithArea({ isInRange });
    services.areas.setAreaEnabled(area.id, false);
    phone.location.position = MILL_AVENUE;
    await phone.clock.advanceTime(MINUTE_MS);

    services.areas.setAreaEnabled(area.id, true);

    expect(getState()).toBe(stateElsewhere);
    expect(listAlerts(services)).toEqual([]);
  });
});

it('keeps the state when only the name changes', async () => {
  const { services, area, getState } = await startWithArea({ isInRange: false });

  services.areas.updateArea(area.id, { ...DRAFT, name: 'Flat' });

  expect(getState()).toBe('inside');
});

it('reports area_removed for an update of a deleted area', async () => {
  const { services, area } = await startWithArea({ isInRange: false });
  services.areas.deleteArea(area.id);

  expect(services.areas.updateArea(area.id, DRAFT)).toEqual({ ok: false, code: 'area_removed' });
});

it("keeps an alert, with the area's name, when the area is deleted", async () => {
  const { phone, services, tracker, area } = await startWithArea({ isInRange: false });
  await seedAlert(phone, tracker.id, { areaId: area.id });

  services.areas.deleteArea(area.id);

  expect(listAlerts(services)).toMatchObject([{ areaId: null, areaName: 'Home' }]);
});
