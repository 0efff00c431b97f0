import { screen } from '@testing-library/react-native';

import {
  enterText,
  pressButtons,
  pressControl,
  renderWithTracker,
} from '../../../../test/support/renderApp';

async function openEditDevice() {
  const app = await renderWithTracker();
  await pressButtons(/^Keys,/, 'Edit');
  return app;
}

it('explains a refused camera', async () => {
  const { phone } = await openEditDevice();
  phone.photoPicker.result = { ok: false, code: 'camera_refused' };

  await pressButtons('Camera');

  expect(screen.getByText(/needs camera access/)).toBeOnTheScreen();
});

it('keeps the typed name when the picker is cancelled', async () => {
  const { phone } = await openEditDevice();
  phone.photoPicker.result = { ok: false, code: 'cancelled' };
  enterText('Name', 'Bike');

  await pressButtons('Photos');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bike');
});

it('reports a failed write and keeps the typed name', async () => {
  const { phone } = await openEditDevice();
  phone.sqlite.failingPattern = /^update "trackers"/;
  enterText('Name', 'Bike');

  await pressButtons('Save');

  expect(screen.getByText(/^That did not work/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bike');
});

it('deletes the stored photo when a preset icon replaces it', async () => {
  const { phone } = await openEditDevice();
  await pressButtons('Photos', 'Save', 'Edit');

  await pressControl('radio', 'Bicycle icon');
  await pressButtons('Save');

  expect(phone.avatarStorage.urisByFileName).toEqual({});
});

it('leaves an unchanged form without asking', async () => {
  await openEditDevice();

  await pressButtons('Back');

  expect(screen.getByRole('button', { name: 'Find Nearby' })).toBeOnTheScreen();
});

it('keeps the edits after "Keep editing"', async () => {
  await openEditDevice();
  enterText('Name', 'Bike');

  await pressButtons('Back', 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bike');
});

it('drops the edits after "Discard"', async () => {
  await openEditDevice();
  enterText('Name', 'Bike');

  await pressButtons('Back', 'Discard');

  expect(screen.getByRole('heading', { name: 'Keys' })).toBeOnTheScreen();
});

it('keeps the tracker when its removal is cancelled', async () => {
  const { phone } = await openEditDevice();

  await pressButtons('Remove Tracker', 'Cancel');

  expect(phone.sqlite.queryRows('SELECT name FROM trackers')).toEqual([['Keys']]);
});

it('returns to the list after a removal, even with unsaved edits', async () => {
  await openEditDevice();
  enterText('Name', 'Bike');

  await pressButtons('Remove Tracker', 'Remove');

  expect(screen.getByText('No trackers yet')).toBeOnTheScreen();
});
