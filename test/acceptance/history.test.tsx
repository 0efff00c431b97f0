import { screen } from '@testing-library/react-native';

import { installFakeMap, listMapGeometries } from '../support/fakeMap';
import {
  advanceTime,
  applyChange,
  pressButtons,
  pressControl,
  relaunchApp,
  renderApp,
  renderWithTracker,
} from '../support/renderApp';
import { seedRecord, seedTracker } from '../support/seedData';
import { createTestPhone, MILL_AVENUE } from '../support/testPhone';

it('check 6: records the position of a disconnect in the History of today', async () => {
  const { phone, tag } = await renderWithTracker();
  phone.location.position = MILL_AVENUE;
  await advanceTime(phone, 60_000);

  await applyChange(() => phone.ble.updateTag(tag.hardwareId, { isPoweredOn: false }));
  await pressButtons(/^Keys, Out of range/, 'History');

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: '09:01, 208 Mill Avenue, Lost contact · ±10 m' }),
  ).toBeOnTheScreen();
});

it('check 7: shows no records for today, and the records and line of yesterday', async () => {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone, { tag: { isPoweredOn: false } });
  await seedRecord(phone, tracker.id, { recordedAt: Date.UTC(2027, 4, 11, 8, 0) });
  await seedRecord(phone, tracker.id, {
    recordedAt: Date.UTC(2027, 4, 11, 8, 5),
    lat: 52.103,
    address: '3 Garden Row, Alderport',
  });
  installFakeMap(phone);
  await renderApp(phone);

  await pressButtons(/^Keys,/, 'History');
  expect(screen.getByText('No records for this date')).toBeOnTheScreen();

  await pressControl('radio', 'Tuesday 11 May, has records');
  expect(screen.getByRole('button', { name: /^08:00, 14 Market Street/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^08:05, 3 Garden Row/ })).toBeOnTheScreen();
  expect(listMapGeometries('route')).toEqual([
    {
      type: 'LineString',
      coordinates: [
        [1.1, 52.1],
        [1.1, 52.103],
      ],
    },
  ]);
});

it('check 10: shows coordinates offline, and the address after reopening online', async () => {
  const phone = await createTestPhone();
  phone.network.isOnline = false;
  await seedTracker(phone);

  await renderApp(phone);
  expect(screen.getByText('52.10000, 1.10000')).toBeOnTheScreen();

  phone.network.isOnline = true;
  await relaunchApp(phone);
  expect(screen.getByText('14 Market Street')).toBeOnTheScreen();
  await advanceTime(phone, 5000);
  await pressButtons(/^Keys,/, 'History');
  expect(screen.queryByText('52.10000, 1.10000')).not.toBeOnTheScreen();
});
