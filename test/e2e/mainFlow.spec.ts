import { expect } from '@playwright/test';

import { test } from './AppPage';

test('a new user pairs a tag, walks to it, rings it and sees where it was last seen', async ({
  app,
}) => {
  await app.pairFirstTracker();

  await app.pressButtons('Find Nearby');
  await app.pressInPanel('20 m');
  await expect(app.findText('≈ 20 m')).toBeVisible();
  await app.pressInPanel('3 m');
  await expect(app.findText('≈ 3 m')).toBeVisible();

  await app.pressButtons('Play Sound');
  await expect(app.findText('Keys ♪ ringing')).toBeVisible();

  await app.pressInPanel('Power');
  await app.pressButtons('Not nearby — see last location');
  await expect(app.findText('Out of range')).toBeVisible();
  await expect(app.findText('84 Market Street, Alderport')).toBeVisible();
});

test('a failed pairing shows its message', async ({ app }) => {
  await app.openApp();
  await app.finishOnboarding();
  await app.pressInPanel('Pairing fails');

  await app.pressButtons('Add', /^iTAG,/, 'Use the name Keys', 'Save');

  await expect(app.findText('Pairing failed, try again')).toBeVisible();
});

test('a paired tracker reconnects after a reload', async ({ app, page }) => {
  await app.pairFirstTracker();
  await app.waitUntilSettled();

  await page.reload();

  await expect(app.findButton(/^Keys, Connected/)).toBeVisible();
});

test('Reset replaces the sample data with a fresh install', async ({ app }) => {
  await app.openApp();
  await app.pressInPanel('Load sample data');
  await expect(app.findText(/of 4 in range/)).toBeVisible();

  await app.pressInPanel('Reset');

  await expect(app.findButton('Get started')).toBeVisible();
});
