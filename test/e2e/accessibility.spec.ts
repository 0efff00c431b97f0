import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './AppPage';
import { openState } from './states/ScreenState';
import { SCREEN_STATES } from './states/screenStates';

const RULES = [
  'color-contrast',
  'button-name',
  'aria-toggle-field-name',
  'label',
  'select-name',
  'nested-interactive',
];
const CONTROLS = '[role=button], [role=radio], [role=switch], input, select';

test.use({ viewport: { width: 390, height: 844 } });

for (const state of SCREEN_STATES) {
  test(`${state.name} has no accessibility violation`, async ({ app, page }) => {
    await openState(app, state);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await app.waitUntilSettled();
      const { violations } = await new AxeBuilder({ page })
        .withRules(RULES)
        .exclude('#error-toast')
        .analyze();
      expect(
        violations.flatMap(({ nodes }) =>
          nodes.map(({ failureSummary, html }) => `${failureSummary} ${html}`),
        ),
      ).toEqual([]);
    }
    const undersizedLabels = await page
      .locator(CONTROLS)
      .filter({ visible: true })
      .evaluateAll((controls: HTMLElement[]) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 48)
          .map((control) => control.ariaLabel),
      );
    expect(undersizedLabels).toEqual(['Toggle simulator']);
  });
}
