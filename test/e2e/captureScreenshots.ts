import { test } from './AppPage';
import { openState } from './states/ScreenState';
import { SCREEN_STATES } from './states/screenStates';

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];
const README_FILE_NAMES = [
  'list-390-dark',
  'detail-390-light',
  'find-warmer-390-dark',
  'history-390-light',
];
const HIDE_DEVELOPMENT_UI =
  '[aria-label="Toggle simulator"], #error-toast, #error-overlay { display: none !important; }';

for (const state of SCREEN_STATES) {
  test(`captures ${state.name}`, async ({ app, page }) => {
    const devTools = await page.context().newCDPSession(page);
    await openState(app, state);
    for (const { width, height, insets } of PHONES) {
      await page.setViewportSize({ width, height });
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await app.waitUntilSettled();
        const fileName = `${state.name}-${width}-${colorScheme}`;
        const outputDirectory = README_FILE_NAMES.includes(fileName)
          ? 'docs/screenshots'
          : 'screenshots';
        await page.screenshot({
          path: `${outputDirectory}/${fileName}.png`,
          style: HIDE_DEVELOPMENT_UI,
        });
      }
    }
  });
}
