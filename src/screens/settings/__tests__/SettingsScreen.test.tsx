import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  applyChange,
  pressButtons,
  pressControl,
  relaunchApp,
  renderApp,
  renderWithTracker,
} from '../../../../test/support/renderApp';
import { seedRecord, seedTracker } from '../../../../test/support/seedData';
import { createTestPhone, START_TIME_MS } from '../../../../test/support/testPhone';
import { DAY_MS } from '../../../constants/time';

async function renderWithRecordOfAge(ageDays: number) {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone, { tag: { isPoweredOn: false } });
  await seedRecord(phone, tracker.id, { recordedAt: START_TIME_MS - ageDays * DAY_MS });
  await renderApp(phone);
  return phone;
}

async function pickThirtyDays() {
  await pressButtons('Settings', 'Keep history for, 365 days');
  await applyChange(() =>
    fireEvent(screen.getByLabelText('Keep history for'), 'valueChange', '30', 0),
  );
}

it('shows lengths in feet after a relaunch', async () => {
  const { phone } = await renderWithTracker();
  await pressButtons('Settings');

  await pressControl('radio', 'ft');
  await relaunchApp(phone);
  await pressButtons(/^Keys,/);

  expect(screen.getByText(/accurate to 33 ft/)).toBeOnTheScreen();
});

it('applies the light theme', async () => {
  await renderWithTracker();
  await pressButtons('Settings', 'Appearance, Dark');

  await pressControl('radio', 'Light');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#111827' });
});

it('stores the notification switch', async () => {
  const { phone } = await renderWithTracker();
  await pressButtons('Settings');

  await pressControl('switch', 'Notifications');

  expect(phone.sqlite.queryRows('SELECT notifications_on FROM settings')).toEqual([[0]]);
});

it('shows a permission state live', async () => {
  const { phone } = await renderWithTracker();
  await pressButtons('Settings');

  await applyChange(() => phone.ble.setState('off'));

  expect(screen.getByRole('button', { name: 'Bluetooth, Off' })).toBeOnTheScreen();
});

it('links a granted permission to system settings', async () => {
  const { phone } = await renderWithTracker();

  await pressButtons('Settings', 'Location, Always');

  expect(phone.permissions.openedPages).toEqual(['app']);
});

it('deletes expired records at start', async () => {
  await renderWithRecordOfAge(366);

  expect(screen.getByText('No location recorded yet')).toBeOnTheScreen();
});

it('names the tracker that a shorter retention would leave without a location', async () => {
  await renderWithRecordOfAge(31);

  await pickThirtyDays();

  expect(screen.getByText('You will lose the last known location of Keys.')).toBeOnTheScreen();
});

it.each([
  ['Delete older history', 0],
  ['Cancel', 1],
])('after "%s" on a shorter retention, has %i old records', async (buttonName, expectedCount) => {
  const phone = await renderWithRecordOfAge(31);
  await pickThirtyDays();

  await pressButtons(buttonName);
  await advanceTime(phone, 1000);

  expect(phone.sqlite.queryRows('SELECT id FROM location_records')).toHaveLength(expectedCount);
});
