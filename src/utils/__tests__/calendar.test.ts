import { listMonthWeeks, listWeekDates } from '../calendar';

it.each([
  [0, '2027-05-09'],
  [1, '2027-05-03'],
  [6, '2027-05-08'],
])(
  'with firstWeekdayIndex %i, starts the week of Sunday 9 May on %s',
  (firstWeekdayIndex, expectedDate) => {
    expect(listWeekDates('2027-05-09', firstWeekdayIndex)[0]).toBe(expectedDate);
  },
);

it.each([
  ['2027-02-15', 4],
  ['2027-04-15', 5],
  ['2027-05-31', 6],
])('covers the month of %s with %i weeks that start on Monday', (date, expectedWeekCount) => {
  expect(listMonthWeeks(date, 1)).toHaveLength(expectedWeekCount);
});
