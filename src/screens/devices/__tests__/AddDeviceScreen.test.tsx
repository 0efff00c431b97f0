import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeTag } from '../../../../test/fakes/FakeTag';
import {
  advanceTime,
  applyChange,
  enterText,
  pressButtons,
  renderApp,
} from '../../../../test/support/renderApp';
import { createTestPhone } from '../../../../test/support/testPhone';

async function openAddDevice(tagOverrides: Partial<FakeTag> = {}) {
  const phone = await createTestPhone();
  const tag = phone.ble.addTag({ hardwareId: 'FF:FF:10:42:7F:2A', ...tagOverrides });
  await renderApp(phone);
  await pressButtons('Add');
  await advanceTime(phone, 1000);
  return { phone, tag };
}

async function saveTracker(name: string, tagOverrides?: Partial<FakeTag>) {
  const { phone } = await openAddDevice(tagOverrides);
  await pressButtons(/^iTAG/);
  enterText('Name', name);
  await pressButtons('Save');
  await advanceTime(phone, 1000);
}

it('says that nothing was found after 30 s', async () => {
  const { phone } = await openAddDevice({ isPoweredOn: false });

  await advanceTime(phone, 29_000);

  expect(screen.getByText('No tracker found — press its button and retry')).toBeOnTheScreen();
});

it('scans again on Retry', async () => {
  const { phone, tag } = await openAddDevice({ isPoweredOn: false });
  await advanceTime(phone, 29_000);
  phone.ble.updateTag(tag.hardwareId, { isPoweredOn: true });

  await pressButtons('Retry');
  await advanceTime(phone, 1000);

  expect(screen.getByRole('button', { name: 'iTAG, Very close · ends in 7F2A' })).toBeOnTheScreen();
});

it('blocks the scan while Bluetooth is off', async () => {
  const { phone } = await openAddDevice();

  await applyChange(() => phone.ble.setState('off'));

  expect(screen.getByText('Bluetooth is needed')).toBeOnTheScreen();
});

it('stops the scan when the user leaves', async () => {
  const { phone } = await openAddDevice();

  await pressButtons('Back');

  expect(phone.ble.activeScans).toEqual([]);
});

it.each([
  ['   ', 'Enter a name'],
  ['a'.repeat(31), 'Use 30 characters or fewer'],
])('rejects the name "%s" with an inline message', async (name, expectedMessage) => {
  await saveTracker(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  ['  Zoë’s   keys 🔑 ', 'Zoë’s keys 🔑'],
  ['<b> & {{name}} $t(common.add)', '<b> & {{name}} $t(common.add)'],
])('shows the name "%s" as text', async (name, expectedName) => {
  await saveTracker(name);

  expect(screen.getByText(`Follow the signal to ${expectedName}`)).toBeOnTheScreen();
});

it('creates one tracker for a double tap on Save', async () => {
  const { phone } = await openAddDevice();
  await pressButtons(/^iTAG/, 'Use the name Keys');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await applyChange(() => [fireEvent.press(saveButton), fireEvent.press(saveButton)]);
  await advanceTime(phone, 1000);

  expect(phone.sqlite.queryRows('SELECT name FROM trackers')).toEqual([['Keys']]);
});

it('keeps the typed name when the pairing is lost', async () => {
  await saveTracker('Bike', { dropsLinkOn: 'readSerial' });

  expect(screen.getByText('Pairing failed, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bike');
});

it('refuses a device without Immediate Alert', async () => {
  await saveTracker('Lamp', { hasImmediateAlert: false });

  expect(screen.getByText(/^This device cannot ring/)).toBeOnTheScreen();
});

it('shows "Not reported" for the battery, serial and firmware that a tag lacks', async () => {
  await saveTracker('Keys', { batteryPct: null, serial: null, firmware: null });

  expect(screen.getAllByText('Not reported')).toHaveLength(3);
});

it('offers no Discard while a pairing is in progress', async () => {
  await openAddDevice();

  await pressButtons(/^iTAG/, 'Use the name Keys', 'Save', 'Back');

  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});
