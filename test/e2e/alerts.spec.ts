import { expect } from '@playwright/test';

import { test } from './AppPage';

test.beforeEach(({ app }) => app.pairFirstTracker());

test('carrying a tag out of a new area raises an alert', async ({ app }) => {
  await app.pressButtons('Areas', 'Add Area');
  await app.enterText('Name', 'Home');
  await app.pressButtons('Save', 'Back', 'Back');

  await app.pressInPanel('Cafe');

  await expect(app.findText('Notification: Keys left Home')).toBeVisible();
  await app.pressButtons('Alerts, 1 unread');
  await expect(app.findText('Keys left Home')).toBeVisible();
});

test('walking away from a tag raises an alert that opens its last location', async ({ app }) => {
  await app.pressButtons(/^Notify me/);
  await app.selectOption('When I leave it behind');
  await app.pressButtons('Back', 'Back');

  await app.pressInPanel('Carried', 'Cafe');
  await app.pressButtons('Alerts, 1 unread', /^Keys was left behind/);

  await expect(app.findText('Out of range')).toBeVisible();
  await expect(app.findText(/^[78]\d Market Street, Alderport$/)).toBeVisible();
});

test('a tag that stays silent for a minute raises an out-of-range alert', async ({ app }) => {
  await app.pressButtons(/^Notify me/);
  await app.selectOption('As soon as it is out of range');

  await app.pressInPanel('Power', '+1 min');

  await expect(app.findText('Notification: Keys is out of range')).toBeVisible();
});

test('a returning tag raises a back-in-range alert', async ({ app, page }) => {
  await app.pressInPanel('Power');
  await app.pressButtons(/^Notify me/);
  await page.getByRole('switch', { name: 'Tell me when it is back' }).click();

  await app.pressInPanel('Power');

  await expect(app.findText('Notification: Keys is back in range')).toBeVisible();
});

test('a weak cell raises a low-battery alert', async ({ app }) => {
  await app.pressInPanel('12%');

  await expect(app.findText('Notification: Keys battery is low')).toBeVisible();
});

test('a double press on the tag rings the phone', async ({ app, page }) => {
  await app.pressButtons(/^Notify me/);
  await page.getByRole('switch', { name: 'Ring my phone' }).click();

  await app.pressInPanel('Double press');

  await expect(app.findText('Notification: Keys is ringing your phone')).toBeVisible();
});
