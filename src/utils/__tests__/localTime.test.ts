import { getLocalDate, getLocalTime } from '../localTime';

it.each([
  ['2027-05-31T10:59:59Z', 780, '2027-05-31'],
  ['2027-05-31T11:00:00Z', 780, '2027-06-01'],
  ['2027-01-01T03:29:00Z', -210, '2026-12-31'],
])('dates %s at an offset of %i minutes as %s', (isoTime, utcOffsetMinutes, expectedDate) => {
  expect(getLocalDate(Date.parse(isoTime), utcOffsetMinutes)).toBe(expectedDate);
});

it('applies an offset that is not a whole hour', () => {
  expect(getLocalTime(Date.parse('2027-05-12T09:00:00Z'), 345).format('HH:mm')).toBe('14:45');
});
