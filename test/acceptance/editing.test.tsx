import { screen, within } from '@testing-library/react-native';

import { enterText, pressButtons, renderApp, renderWithTracker } from '../support/renderApp';
import { seedAlert, seedArea, seedRecord, seedTracker } from '../support/seedData';
import { createTestPhone } from '../support/testPhone';

it('check 11: shows the new name and the cropped photo on the list card', async () => {
  const { phone } = await renderWithTracker();
  phone.photoPicker.result = { ok: true, value: 'file:///cache/square.jpg' };

  await pressButtons(/^Keys,/, 'Edit', 'Photos');
  enterText('Name', 'Backpack');
  await pressButtons('Save', 'Back');

  const card = screen.getByRole('button', { name: /^Backpack,/ });
  expect(within(card).getByLabelText('Photo of Backpack')).toHaveProp('source', {
    uri: 'file:///cache/square.jpg',
  });
});

it('check 12: removes the tracker with its records, areas and alerts', async () => {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone);
  await seedRecord(phone, tracker.id);
  await seedArea(phone, tracker.id);
  await seedAlert(phone, tracker.id);
  await renderApp(phone);

  await pressButtons(/^Keys,/, 'Edit', 'Remove Tracker', 'Remove');

  expect(screen.getByText('No trackers yet')).toBeOnTheScreen();
  const tableNames = ['trackers', 'location_records', 'areas', 'alerts'];
  expect(
    tableNames.flatMap((tableName) => phone.sqlite.queryRows(`SELECT id FROM ${tableName}`)),
  ).toEqual([]);
});
