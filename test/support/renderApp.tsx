import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { seedTracker, type TrackerOverrides } from './seedData';
import { createTestPhone, type TestPhone } from './testPhone';
import App from '../../App';
import { ServicesLoader } from '../../src/services/ServicesLoader';
import { CONNECT_DURATION_MS } from '../fakes/FakeBleAdapter';

/** A query result, the render that it causes and a screen transition each need one pass. */
const SETTLE_PASS_COUNT = 3;

/** Lets queries, renders and transitions finish. The phone's clock does not move. */
async function settleScreen() {
  for (let pass = 0; pass < SETTLE_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(250));
  }
}

/** Applies `change` to the phone or its surroundings, and waits for the screen to show the result. */
export async function applyChange(change: () => unknown) {
  await act(async () => {
    await change();
  });
  await settleScreen();
}

export function advanceTime(phone: TestPhone, durationMs: number) {
  return applyChange(() => phone.clock.advanceTime(durationMs));
}

/** Launches the whole app on `phone`, and waits until tags in range have connected. */
export async function renderApp(phone: TestPhone) {
  render(<App loader={new ServicesLoader(phone)} />);
  await settleScreen();
  await advanceTime(phone, CONNECT_DURATION_MS);
}

export async function relaunchApp(phone: TestPhone) {
  screen.unmount();
  phone.terminateApp();
  await renderApp(phone);
}

/** Launches the app on a new phone that has one paired tracker, "Keys". */
export async function renderWithTracker(overrides?: TrackerOverrides) {
  const phone = await createTestPhone();
  const { tag, tracker } = await seedTracker(phone, overrides);
  await renderApp(phone);
  return { phone, tag, tracker };
}

export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleScreen();
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl('button', name);
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
