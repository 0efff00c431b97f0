import { screen } from '@testing-library/react-native';

import { buildPermissions } from '../fakes/FakePermissionProvider';
import {
  advanceTime,
  enterText,
  pressButtons,
  renderApp,
  renderWithTracker,
} from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

it('check 1: shows an empty list after onboarding on a fresh install', async () => {
  const phone = await createTestPhone();
  phone.keyValueStorage.values = {};
  phone.permissions.current = buildPermissions('requestable');
  await renderApp(phone);

  await pressButtons(
    'Get started',
    'Continue',
    'Allow Bluetooth',
    'Allow location',
    'Allow always',
    'Allow notifications',
  );

  expect(screen.getByText('No trackers yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
});

it('check 2: lists a newly paired tracker as Connected, with its battery level', async () => {
  const phone = await createTestPhone();
  phone.ble.addTag({ hardwareId: 'FF:FF:10:42:7F:2A', batteryPct: 82 });
  await renderApp(phone);

  await pressButtons('Add');
  await advanceTime(phone, 1000);
  await pressButtons(/^iTAG/);
  enterText('Name', 'Keys');
  await pressButtons('Save');
  await advanceTime(phone, 1000);
  await pressButtons('Back');

  expect(screen.getByRole('button', { name: /^Keys,/ })).toHaveTextContent(/Keys.*Connected.*82%/);
});

it('check 3: rejects a tracker that is already in the list', async () => {
  const { phone } = await renderWithTracker();

  await pressButtons('Add Device');
  await advanceTime(phone, 1000);
  await pressButtons('Keys, Already added');

  expect(screen.getByText('This tracker is already in your list')).toBeOnTheScreen();
});
