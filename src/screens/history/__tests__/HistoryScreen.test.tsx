import { fireEvent, screen } from '@testing-library/react-native';

import { getMapProps, installFakeMap, listMapGeometries } from '../../../../test/support/fakeMap';
import {
  applyChange,
  pressButtons,
  pressControl,
  renderApp,
} from '../../../../test/support/renderApp';
import { seedRecord, seedTracker } from '../../../../test/support/seedData';
import { createTestPhone, MILL_AVENUE, type TestPhone } from '../../../../test/support/testPhone';
import type { NewLocationRecord } from '../../../db/schema';

const AT_8_00 = { recordedAt: Date.UTC(2027, 4, 12, 8, 0) };
const AT_8_05 = { recordedAt: Date.UTC(2027, 4, 12, 8, 5), ...MILL_AVENUE };

async function openHistory(
  records: Partial<NewLocationRecord>[],
  preparePhone?: (phone: TestPhone) => void,
) {
  const phone = await createTestPhone();
  const { tracker } = await seedTracker(phone, { tag: { isPoweredOn: false } });
  for (const record of records) await seedRecord(phone, tracker.id, record);
  installFakeMap(phone);
  preparePhone?.(phone);
  await renderApp(phone);
  await pressButtons(/^Keys,/, 'History');
  return phone;
}

function deleteRow(name: RegExp) {
  return applyChange(() =>
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );
}

it('summarizes the record count, distance and time span', async () => {
  await openHistory([AT_8_00, AT_8_05]);

  expect(screen.getByText('2 records · 500 m · 08:00–08:05')).toBeOnTheScreen();
});

it('draws 6 h without run time as a gap, not as a travelled line', async () => {
  await openHistory([{ recordedAt: Date.UTC(2027, 4, 12, 2, 5) }, AT_8_05]);

  expect(screen.getByText('Not seen for 6 h')).toBeOnTheScreen();
  expect(listMapGeometries('gap')).toHaveLength(1);
  expect(listMapGeometries('route')).toEqual([]);
});

it('moves the pin to the chosen row', async () => {
  await openHistory([AT_8_00, AT_8_05]);

  await pressButtons(/^08:00/);

  expect(getMapProps().markers).toMatchObject([{ position: { lat: 52.1, lon: 1.1 } }]);
});

it('deletes a record through the screen-reader action', async () => {
  await openHistory([AT_8_00]);

  await deleteRow(/^08:00/);

  expect(screen.getByText('No records for this date')).toBeOnTheScreen();
});

it('restores a deleted record with Undo', async () => {
  await openHistory([AT_8_00]);
  await deleteRow(/^08:00/);

  await pressButtons('Undo');

  expect(screen.getByRole('button', { name: /^08:00/ })).toBeOnTheScreen();
});

it('expands a collapsed run of reconnects', async () => {
  await openHistory([
    { source: 'connect' },
    { source: 'disconnect' },
    { source: 'connect' },
    { source: 'disconnect' },
  ]);
  expect(screen.queryByText(/^Lost contact/)).not.toBeOnTheScreen();

  await pressButtons(/In and out of range · 4 records/);

  expect(screen.getAllByText(/^Lost contact/)).toHaveLength(2);
});

it('keeps a record from 01:00 on 1 June in UTC+13 on that date and time in UTC+8', async () => {
  await openHistory(
    [{ recordedAt: Date.UTC(2027, 4, 31, 12), utcOffsetMinutes: 13 * 60 }],
    ({ clock }) => {
      clock.setWallClock(Date.UTC(2027, 5, 1, 6));
      clock.utcOffsetMinutes = 8 * 60;
    },
  );

  expect(screen.getByRole('radio', { name: 'Tuesday 1 June, has records' })).toBeChecked();
  expect(screen.getByText('01:00 UTC+13')).toBeOnTheScreen();
});

it("follows the phone's 12-hour clock", async () => {
  await openHistory([AT_8_00], ({ systemUi }) => {
    systemUi.calendarPreferences.uses24HourClock = false;
  });

  expect(screen.getByText('8:00 AM')).toBeOnTheScreen();
});

it("starts the week on the locale's first weekday", async () => {
  await openHistory([], ({ systemUi }) => {
    systemUi.calendarPreferences.firstWeekdayIndex = 1;
  });

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Monday 10 May');
});

it('disables future dates', async () => {
  await openHistory([]);

  expect(screen.getByRole('radio', { name: 'Thursday 13 May' })).toBeDisabled();
});

it('reaches a date of an earlier month through the month view', async () => {
  await openHistory([{ recordedAt: Date.UTC(2027, 3, 2, 7, 30) }]);

  await pressButtons('Choose a date in May', 'Previous month');
  await pressControl('radio', 'Friday 2 April, has records');

  expect(screen.getByRole('button', { name: /^07:30/ })).toBeOnTheScreen();
});

it('shares the chosen day as a GPX file', async () => {
  const phone = await openHistory([AT_8_00]);

  await pressButtons('Share this day as GPX');

  expect(phone.systemUi.sharedFiles).toMatchObject([{ fileName: 'Keys-2027-05-12.gpx' }]);
});

it('loads the records on Retry after a failed read', async () => {
  const phone = await openHistory([AT_8_00], ({ sqlite }) => {
    sqlite.failingPattern = /"local_date" = \?/;
  });
  phone.sqlite.failingPattern = null;

  await pressButtons('Retry');

  expect(screen.getByRole('button', { name: /^08:00/ })).toBeOnTheScreen();
});
