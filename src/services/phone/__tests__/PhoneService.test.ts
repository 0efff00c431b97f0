import { buildPermissions } from '../../../../test/fakes/FakePermissionProvider';
import { seedTracker } from '../../../../test/support/seedData';
import { createTestPhone, enterForeground } from '../../../../test/support/testPhone';
import { getStatus, startServices } from '../../../../test/support/testServices';
import { findPhoneProblem } from '../phoneProblems';

async function startWithoutTrackers() {
  const phone = await createTestPhone();
  const services = await startServices(phone);
  return { phone, services, findProblem: () => findPhoneProblem(services.phoneStore.getState()) };
}

it.each([
  ['on', undefined],
  ['off', 'bluetooth_off'],
  ['unauthorized', 'bluetooth_refused'],
  ['unsupported', 'bluetooth_unsupported'],
] as const)('reports the Bluetooth state %s as the problem %s', async (state, expectedProblem) => {
  const { phone, findProblem } = await startWithoutTrackers();

  phone.ble.setState(state);

  expect(findProblem()).toBe(expectedProblem);
});

it.each([
  [{ bluetooth: 'blocked', notifications: 'blocked' }, 'bluetooth_refused'],
  [{ isLocationServiceOn: false }, 'location_off'],
  [{ location: 'requestable' }, 'location_refused'],
  [{ isLocationPrecise: false }, 'location_approximate'],
  [{ backgroundLocation: 'blocked' }, 'background_location_refused'],
  [{ notifications: 'blocked' }, 'notifications_refused'],
])('on resume reports %j as the problem %s', async (changes, expectedProblem) => {
  const { phone, findProblem } = await startWithoutTrackers();

  Object.assign(phone.permissions.current, changes);
  enterForeground(phone);
  await phone.clock.advanceTime(0);

  expect(findProblem()).toBe(expectedProblem);
});

it('shows no prompt at start', async () => {
  const phone = await createTestPhone();
  phone.permissions.current = buildPermissions('requestable');
  const subscribeToState = jest.spyOn(phone.ble, 'subscribeToState');

  await startServices(phone);

  expect(phone.permissions.requestedKinds).toEqual([]);
  expect(subscribeToState).not.toHaveBeenCalled();
});

it('connects trackers once a postponed Bluetooth permission is granted', async () => {
  const phone = await createTestPhone();
  phone.permissions.current.bluetooth = 'requestable';
  const { tracker } = await seedTracker(phone);
  const services = await startServices(phone);

  await services.phoneService.resolveProblem('bluetooth_refused');
  await phone.clock.advanceTime(1000);

  expect(getStatus(services, tracker.id)).toBe('connected');
});

it.each([
  ['bluetooth_off', 'bluetooth'],
  ['bluetooth_refused', 'app'],
  ['location_off', 'location'],
  ['location_refused', 'app'],
  ['location_approximate', 'app'],
  ['background_location_refused', 'app'],
  ['notifications_refused', 'notifications'],
] as const)(
  'resolves %s on the %s settings page when no prompt is possible',
  async (problem, expectedPage) => {
    const phone = await createTestPhone();
    phone.permissions.current = buildPermissions('blocked');
    const services = await startServices(phone);

    await services.phoneService.resolveProblem(problem);

    expect(phone.permissions.openedPages).toEqual([expectedPage]);
  },
);
