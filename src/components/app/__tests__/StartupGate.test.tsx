import { screen } from '@testing-library/react-native';

import { pressButtons, renderApp } from '../../../../test/support/renderApp';
import { seedTracker } from '../../../../test/support/seedData';
import { createTestPhone } from '../../../../test/support/testPhone';

async function renderWithUnreadableDatabase() {
  const phone = await createTestPhone();
  await seedTracker(phone);
  phone.sqlite.failingPattern = /./;
  await renderApp(phone);
  return phone;
}

it('replaces the splash screen with an error when the database fails to open', async () => {
  const phone = await renderWithUnreadableDatabase();

  expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
  expect(phone.systemUi.isSplashScreenVisible).toBe(false);
});

it('opens the unchanged data on Retry', async () => {
  const phone = await renderWithUnreadableDatabase();
  phone.sqlite.failingPattern = null;

  await pressButtons('Retry');

  expect(screen.getByText('Keys')).toBeOnTheScreen();
});
