import { fireEvent, screen } from '@testing-library/react-native';

import { getMapProps, installFakeMap } from '../../../../test/support/fakeMap';
import {
  applyChange,
  enterText,
  pressButtons,
  pressControl,
  renderApp,
} from '../../../../test/support/renderApp';
import { seedRecord, seedTracker } from '../../../../test/support/seedData';
import { createTestPhone, MILL_AVENUE } from '../../../../test/support/testPhone';

/** Opens the editor with the name "Hotel", for a tracker last seen at `lastLocation`. */
async function openNewArea(lastLocation: object | null = { lat: 48, lon: 2 }) {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone, { tag: { isPoweredOn: false } });
  if (lastLocation) await seedRecord(phone, tracker.id, lastLocation);
  installFakeMap(phone);
  await renderApp(phone);
  await pressButtons(/^Keys,/, 'Areas', 'Add Area');
  enterText('Name', 'Hotel');
  const saveAndReadColumns = async (columns: string) => {
    await pressButtons('Save');
    return phone.sqlite.queryRows(`SELECT ${columns} FROM areas`).flat();
  };
  return { phone, saveAndReadColumns };
}

function searchForAddress(query: string) {
  enterText('Search for an address', query);
  return applyChange(() =>
    fireEvent(screen.getByLabelText('Search for an address'), 'submitEditing'),
  );
}

it("defaults to 150 m around the tracker's last location", async () => {
  const { saveAndReadColumns } = await openNewArea();

  expect(await saveAndReadColumns('name, lat, lon, radius_m')).toEqual(['Hotel', 48, 2, 150]);
});

it('centres on the phone for a tracker with no location', async () => {
  const { saveAndReadColumns } = await openNewArea(null);

  expect(await saveAndReadColumns('lat, lon')).toEqual([52.1, 1.1]);
});

it('moves the pin to a tap on the map', async () => {
  const { saveAndReadColumns } = await openNewArea();

  await applyChange(() => getMapProps().onPress({ lat: 10, lon: 20 }));

  expect(await saveAndReadColumns('lat, lon')).toEqual([10, 20]);
});

it('moves the pin to an address typed with stray spaces and case', async () => {
  const { saveAndReadColumns } = await openNewArea();

  await searchForAddress('  208 MILL   avenue ');

  expect(await saveAndReadColumns('lat, lon')).toEqual([MILL_AVENUE.lat, MILL_AVENUE.lon]);
});

it('moves the pin to the phone with "Use my location"', async () => {
  const { saveAndReadColumns } = await openNewArea();

  await pressButtons('Use my location');

  expect(await saveAndReadColumns('lat, lon')).toEqual([52.1, 1.1]);
});

it.each([
  ['  ', true, 'Type an address to search for'],
  ['Nowhere Road', true, 'Address not found'],
  ['Mill Avenue', false, /^Address not found\. Check your connection/],
])(
  'explains a failed search for "%s" (online: %s) and keeps the query',
  async (query, isOnline, expectedMessage) => {
    const { phone } = await openNewArea();
    phone.network.isOnline = isOnline;

    await searchForAddress(query);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Search for an address')).toHaveProp('value', query);
  },
);

it.each([
  ['increment', 180],
  ['decrement', 120],
])("changes the radius with a screen reader's %s action", async (actionName, expectedRadiusM) => {
  const { saveAndReadColumns } = await openNewArea();

  fireEvent(screen.getByRole('adjustable', { name: 'Radius' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(await saveAndReadColumns('radius_m')).toEqual([expectedRadiusM]);
});

it('changes the trigger of a saved area', async () => {
  const { saveAndReadColumns } = await openNewArea();
  await pressButtons('Save', /^Hotel,/);

  await pressControl('radio', 'Both');

  expect(await saveAndReadColumns('"trigger"')).toEqual(['both']);
});

it('creates one area when Save is tapped again during the exit animation', async () => {
  const { phone } = await openNewArea();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await applyChange(async () => {
    fireEvent.press(saveButton);
    await phone.clock.advanceTime(100);
    fireEvent.press(saveButton);
  });

  expect(phone.sqlite.queryRows('SELECT name FROM areas')).toEqual([['Hotel']]);
});

it('requires a name', async () => {
  await openNewArea();
  enterText('Name', '');

  await pressButtons('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

it('reports a failed write and keeps the form', async () => {
  const { phone } = await openNewArea();
  phone.sqlite.failingPattern = /^insert into "areas"/;

  await pressButtons('Save');

  expect(screen.getByText(/^That did not work/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hotel');
});

it('asks before discarding an edited form', async () => {
  await openNewArea();

  await pressButtons('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
