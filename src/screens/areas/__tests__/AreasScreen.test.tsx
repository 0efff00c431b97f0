import { screen } from '@testing-library/react-native';

import { pressButtons, pressControl, renderApp } from '../../../../test/support/renderApp';
import { seedArea, seedTracker } from '../../../../test/support/seedData';
import { createTestPhone } from '../../../../test/support/testPhone';
import type { PermissionStatus } from '../../../adapters/PermissionProvider';

async function openAreas(areaCount: number, backgroundLocation: PermissionStatus = 'granted') {
  const phone = await createTestPhone();
  phone.permissions.current.backgroundLocation = backgroundLocation;
  const { tracker } = await seedTracker(phone);
  for (let index = 0; index < areaCount; index += 1) await seedArea(phone, tracker.id);
  await renderApp(phone);
  await pressButtons(/^Keys,/, 'Areas');
}

it("shows each area's state, radius and trigger", async () => {
  await openAreas(1);

  expect(
    screen.getByRole('button', { name: 'Home, Inside, 100 m · When it leaves' }),
  ).toBeOnTheScreen();
});

it('switches an area off', async () => {
  await openAreas(1);

  await pressControl('switch', 'Alerts for Home');

  expect(screen.getByRole('button', { name: /^Home, Off/ })).toBeOnTheScreen();
});

it('deletes an area after confirmation', async () => {
  await openAreas(1);

  await pressButtons(/^Home,/, 'Delete', 'Delete Area');

  expect(screen.getByText('No areas yet')).toBeOnTheScreen();
});

it('warns without "always" location', async () => {
  await openAreas(0, 'blocked');

  expect(screen.getByText(/unless location is set to Always/)).toBeOnTheScreen();
});

it('enables Add Area with 9 areas', async () => {
  await openAreas(9);

  expect(screen.getByRole('button', { name: 'Add Area' })).toBeEnabled();
});

it('disables Add Area with a message at 10 areas', async () => {
  await openAreas(10);

  expect(screen.getByRole('button', { name: 'Add Area' })).toBeDisabled();
  expect(screen.getByText(/limit of 10 areas/)).toBeOnTheScreen();
});
