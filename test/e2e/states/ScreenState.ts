import type { AppPage } from '../AppPage';

/** A string or pattern presses the button of that name. */
export type Step = string | RegExp | ((app: AppPage) => Promise<unknown>);

export interface ScreenState {
  name: string;
  scenarioName: 'fresh' | 'sample' | 'limits';
  steps: Step[];
}

export function defineStates(
  scenarioName: ScreenState['scenarioName'],
  stepsByName: Record<string, Step[]>,
): ScreenState[] {
  return Object.entries(stepsByName).map(([name, steps]) => ({ name, scenarioName, steps }));
}

/** Returns a step that runs `script` in the page, where `simulator` is a global. */
export function runInPage(script: () => unknown): Step {
  return (app) => app.page.evaluate(script);
}

export function waitForText(text: string | RegExp): Step {
  return (app) => app.findText(text).waitFor({ timeout: 60_000 });
}

/** Opens `state` with the System appearance, so that the browser's colour scheme sets the theme. */
export async function openState(app: AppPage, { scenarioName, steps }: ScreenState) {
  await app.openApp(scenarioName);
  await app.page.evaluate(async () => {
    const { settings } = await simulator.loader.loadServices();
    settings.updateStoredSettings({ appearance: 'system' });
  });
  for (const step of steps) await (typeof step === 'function' ? step(app) : app.pressButtons(step));
}
