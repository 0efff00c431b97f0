import { test as baseTest, expect, type Page } from '@playwright/test';

type ControlName = string | RegExp;

/** Drives the app and the simulator panel as a user would. */
export class AppPage {
  /** A test that provokes an error sets this to its message. */
  expectedErrorPattern: RegExp | null = null;

  constructor(readonly page: Page) {}

  async openApp(scenarioName?: string) {
    await this.page.goto(scenarioName ? `/?scenario=${scenarioName}` : '/');
    await this.findText('Tagfinch').waitFor({ timeout: 120_000 });
  }

  findText(text: ControlName) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  findButton(name: ControlName) {
    return this.page.getByRole('button', { name, exact: true }).first();
  }

  async pressButtons(...names: ControlName[]) {
    for (const name of names) await this.findButton(name).click();
  }

  async selectOption(name: ControlName) {
    await this.page.getByRole('radio', { name, exact: true }).first().click();
  }

  async enterText(name: string, text: string) {
    await this.page.getByRole('textbox', { name }).fill(text);
  }

  async pressInPanel(...labels: string[]) {
    const panel = this.page.getByRole('region', { name: 'Simulator' });
    for (const label of labels) await panel.getByLabel(label, { exact: true }).click();
  }

  async finishOnboarding() {
    await this.pressButtons(
      'Get started',
      'Continue',
      'Allow Bluetooth',
      'Allow location',
      'Allow always',
      'Allow notifications',
    );
  }

  /** Pairs the first tag as "Keys" on a fresh install, which ends on its Device Detail. */
  async pairFirstTracker() {
    await this.openApp();
    await this.finishOnboarding();
    await this.pressButtons('Add', /^iTAG,/, 'Use the name Keys', 'Save');
    await this.findText('84 Market Street, Alderport').waitFor();
  }

  async swipeRowLeft(name: ControlName) {
    const box = await this.findButton(name).boundingBox();
    if (!box) throw new Error(`Row ${name} is not visible`);
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + 240, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + 80, y, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Waits until every visible map is drawn and animations have ended. */
  async waitUntilSettled() {
    await this.page.waitForTimeout(500);
    await expect(this.page.locator('[data-map-state="busy"]:visible')).toHaveCount(0);
  }
}

/** Provides `app`, and fails the test on a console error or an uncaught exception. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    const app = new AppPage(page);
    await runTest(app);
    expect(errorMessages.filter((message) => !app.expectedErrorPattern?.test(message))).toEqual([]);
  },
});
