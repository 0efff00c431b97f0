import { expect } from '@playwright/test';

import { test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.pairFirstTracker();
  await app.pressButtons('History');
});

test('a walk with the tag adds records to History', async ({ app }) => {
  await app.pressInPanel('Station');

  await expect(app.findText(/^3 records · \d+ m/)).toBeVisible();
});

test('Undo restores a record that was deleted with a swipe', async ({ app }) => {
  await app.swipeRowLeft(/Came in range ·/);
  await app.findText('Delete').click();
  await expect(app.findText('No records for this date')).toBeVisible();

  await app.pressButtons('Undo');

  await expect(app.findButton(/84 Market Street, Came in range ·/)).toBeVisible();
});
