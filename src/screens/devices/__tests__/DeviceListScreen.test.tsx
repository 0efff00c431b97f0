import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  applyChange,
  pressButtons,
  renderApp,
  renderWithTracker,
} from '../../../../test/support/renderApp';
import { seedTracker } from '../../../../test/support/seedData';
import { createTestPhone } from '../../../../test/support/testPhone';

async function renderTrackers(trackerCount: number) {
  const phone = await createTestPhone();
  for (let index = 0; index < trackerCount; index += 1)
    await seedTracker(phone, { tag: { isPoweredOn: false } });
  await renderApp(phone);
}

it('rings a Connected tracker from its card', async () => {
  const { tag } = await renderWithTracker();

  await pressButtons('Ring Keys');

  expect(tag.alertLevel).toBe(2);
});

it('says so when the tag does not accept the sound', async () => {
  await renderWithTracker({ tag: { rejectsOn: 'writeAlertLevel' } });

  await pressButtons('Ring Keys');

  expect(screen.getByText(/^The tracker did not answer/)).toBeOnTheScreen();
});

it('opens Find Nearby from the card of a Nearby tracker', async () => {
  const { phone } = await renderWithTracker({ tag: { dropsLinkOn: 'connect' } });
  await advanceTime(phone, 5000);

  await pressButtons('Find Keys');

  expect(screen.getByRole('heading', { name: 'Find Nearby' })).toBeOnTheScreen();
});

it('opens directions from the card of a tracker that is out of range', async () => {
  const { phone, tag } = await renderWithTracker();
  await applyChange(() => phone.ble.updateTag(tag.hardwareId, { isPoweredOn: false }));

  await pressButtons('Directions to Keys');

  expect(phone.systemUi.directionsRequests).toEqual([
    { destination: { lat: 52.1, lon: 1.1 }, label: 'Keys' },
  ]);
});

it('keeps the last-seen time current', async () => {
  const { phone, tag } = await renderWithTracker();
  await applyChange(() => phone.ble.updateTag(tag.hardwareId, { isPoweredOn: false }));

  await advanceTime(phone, 10.5 * 60_000);

  expect(screen.getByText('10 min ago')).toBeOnTheScreen();
});

it('shows the age of a location that no usable fix has confirmed', async () => {
  const { phone } = await renderWithTracker();
  phone.permissions.current.isLocationServiceOn = false;
  phone.location.isDeliveringFixes = false;

  await advanceTime(phone, 20.5 * 60_000);

  expect(screen.getByText('Location from 20 min ago')).toBeOnTheScreen();
});

it('shows no location age for a tracker beside a stationary phone', async () => {
  const { phone } = await renderWithTracker();

  await advanceTime(phone, 20.5 * 60_000);

  expect(screen.queryByText(/^Location from/)).not.toBeOnTheScreen();
});

it('opens a tracker from its pin when the build has no map', async () => {
  await renderWithTracker();

  await pressButtons('Keys on the map');

  expect(screen.getByText('14 Market Street, Alderport')).toBeOnTheScreen();
});

it('enables Add with 19 trackers', async () => {
  await renderTrackers(19);

  expect(screen.getByRole('button', { name: 'Add Device' })).toBeEnabled();
});

it('disables Add with a message at 20 trackers', async () => {
  await renderTrackers(20);

  expect(screen.getByRole('button', { name: 'Add Device' })).toBeDisabled();
  expect(screen.getByText(/limit of 20 trackers/)).toBeOnTheScreen();
});
