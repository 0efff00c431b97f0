import { expect } from '@playwright/test';

import { test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.openApp('sample');
  await app.pressButtons(/^Keys,/);
});

test('a landscape photo becomes a square avatar on the list', async ({ app, page }) => {
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');

  await app.pressButtons('Edit', 'Photos');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByAltText('Photo of Keys').waitFor({ state: 'attached' });
  await app.pressButtons('Save', 'Back');

  const photo = app.findButton(/^Keys,/).getByAltText('Photo of Keys');
  await expect(photo).toHaveJSProperty('naturalWidth', 256);
  await expect(photo).toHaveJSProperty('naturalHeight', 256);
});

test('a removed tracker leaves the list', async ({ app }) => {
  await app.pressButtons('Edit', 'Remove Tracker', 'Remove');

  await expect(app.findText(/of 3 in range/)).toBeVisible();
  await expect(app.findButton(/^Keys,/)).toBeHidden();
});

test('dragging the slider to its end sets the largest radius', async ({ app, page }) => {
  await app.pressButtons('Areas', /^Home,/);

  await page.getByRole('slider', { name: 'Radius' }).hover();
  await page.mouse.down();
  await page.mouse.move(1200, 600, { steps: 10 });
  await page.mouse.up();

  await expect(app.findText('5 km')).toBeVisible();
});
