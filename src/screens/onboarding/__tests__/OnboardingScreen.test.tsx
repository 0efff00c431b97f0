import { screen } from '@testing-library/react-native';

import { buildPermissions } from '../../../../test/fakes/FakePermissionProvider';
import { pressButtons, relaunchApp, renderApp } from '../../../../test/support/renderApp';
import { createTestPhone } from '../../../../test/support/testPhone';

async function renderFreshInstall() {
  const phone = await createTestPhone();
  phone.keyValueStorage.values = {};
  phone.permissions.current = buildPermissions('requestable');
  await renderApp(phone);
  return phone;
}

it('explains the accuracy limits before any permission page', async () => {
  await renderFreshInstall();

  await pressButtons('Get started');

  expect(screen.getByText(/locations and alerts late or wrong/)).toBeOnTheScreen();
});

it('requests only the permissions that the user accepts, in page order', async () => {
  const phone = await renderFreshInstall();

  await pressButtons(
    'Get started',
    'Continue',
    'Later',
    'Allow location',
    'Allow always',
    'Allow notifications',
  );

  expect(phone.permissions.requestedKinds).toEqual([
    'location',
    'backgroundLocation',
    'notifications',
  ]);
});

it('skips the "always" page when location is refused', async () => {
  const phone = await renderFreshInstall();
  phone.permissions.promptResult = 'blocked';

  await pressButtons('Get started', 'Continue', 'Later', 'Allow location');

  expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

it('returns to the previous page with Back', async () => {
  await renderFreshInstall();

  await pressButtons('Get started', 'Back');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('does not appear on the second launch', async () => {
  const phone = await renderFreshInstall();
  await pressButtons('Get started', 'Continue', 'Later', 'Later', 'Later');

  await relaunchApp(phone);

  expect(screen.getByText('No trackers yet')).toBeOnTheScreen();
});

it('lets a permission that was put off be granted from the list', async () => {
  const phone = await renderFreshInstall();
  await pressButtons('Get started', 'Continue', 'Later', 'Later', 'Later');

  await pressButtons('Allow');

  expect(phone.permissions.current.bluetooth).toBe('granted');
});
