import { screen } from '@testing-library/react-native';

import { applyChange, pressButtons, renderWithTracker } from '../../../test/support/renderApp';
import type { Permissions } from '../../adapters/PermissionProvider';

async function resumeWithPermissions(changes: Partial<Permissions>) {
  const { phone } = await renderWithTracker();
  await applyChange(() => phone.lifecycle.setAppState('background'));
  Object.assign(phone.permissions.current, changes);
  await applyChange(() => phone.lifecycle.setAppState('foreground'));
  return phone;
}

it.each([
  [{ bluetooth: 'blocked' }, /needs Bluetooth access/, 'Allow', 'app'],
  [{ location: 'blocked' }, /needs location access/, 'Allow', 'app'],
  [{ isLocationServiceOn: false }, /^Location is off/, 'Turn on', 'location'],
  [{ isLocationPrecise: false }, /^Approximate location/, 'Change', 'app'],
  [{ notifications: 'blocked' }, /^Notifications are not allowed/, 'Allow', 'notifications'],
] as const)(
  'names %j on resume and links to its settings page',
  async (changes, message, actionLabel, expectedPage) => {
    const phone = await resumeWithPermissions(changes);

    await pressButtons(actionLabel);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(phone.permissions.openedPages).toEqual([expectedPage]);
  },
);

it.each([
  ['off', /^Bluetooth is off/],
  ['unsupported', /no Bluetooth Low Energy/],
  ['unauthorized', /needs Bluetooth access/],
] as const)('names the Bluetooth state %s', async (state, message) => {
  const { phone } = await renderWithTracker();

  await applyChange(() => phone.ble.setState(state));

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('disappears when Bluetooth is turned on again', async () => {
  const { phone } = await renderWithTracker();
  await applyChange(() => phone.ble.setState('off'));

  await applyChange(() => phone.ble.setState('on'));

  expect(screen.queryByText(/^Bluetooth is off/)).not.toBeOnTheScreen();
});

it('names only the most serious problem', async () => {
  await resumeWithPermissions({ location: 'blocked', notifications: 'blocked' });

  expect(screen.getAllByText(/location access|Notifications are/)).toEqual([
    screen.getByText(/location access/),
  ]);
});

it('requests background location only after the disclosure is accepted', async () => {
  const phone = await resumeWithPermissions({ backgroundLocation: 'requestable' });

  await pressButtons('Change');
  expect(phone.permissions.requestedKinds).toEqual([]);

  await pressButtons('Continue');
  expect(phone.permissions.requestedKinds).toEqual(['backgroundLocation']);
});
