import { screen } from '@testing-library/react-native';

import { offsetPosition } from '../../src/utils/geo';
import { advanceTime, pressButtons, renderApp } from '../support/renderApp';
import { seedArea, seedTracker } from '../support/seedData';
import { createTestPhone, HOME } from '../support/testPhone';

/** Starts inside a 100 m "Home" with trigger `leave`, and gets a record `northM` from its centre. */
async function recordAwayFromHome(northM: number) {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone);
  await seedArea(phone, tracker.id, {
    name: 'Home',
    radiusM: 100,
    trigger: 'leave',
    lastState: 'inside',
  });
  await renderApp(phone);
  phone.location.position = offsetPosition(HOME, { northM });
  await advanceTime(phone, 6 * 60_000);
  expect(screen.getByText('208 Mill Avenue')).toBeOnTheScreen();
  return phone;
}

it('check 8: raises "left Home" in the Inbox and as a notification for a record 200 m away', async () => {
  const phone = await recordAwayFromHome(200);

  await pressButtons('Alerts, 1 unread');

  expect(screen.getByText('Keys left Home')).toBeOnTheScreen();
  expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Keys left Home' }]);
});

it('check 9: raises no alert for a record 120 m away', async () => {
  const phone = await recordAwayFromHome(120);

  await pressButtons('Alerts');

  expect(screen.getByText('No alerts')).toBeOnTheScreen();
  expect(phone.notifier.shownNotifications).toEqual([]);
});
