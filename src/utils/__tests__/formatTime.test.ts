import { formatDayTitle, formatDuration, formatRelativeTime, formatUtcOffset } from '../formatTime';

const NOW_MS = Date.UTC(2027, 4, 12, 9);

it.each([
  [-5, 'Just now'],
  [0.9, 'Just now'],
  [59, '59 min ago'],
  [60, '1 hour ago'],
  [23 * 60, '23 hours ago'],
  [30 * 60, 'Yesterday'],
  [34 * 60, '2 days ago'],
])('formats an age of %d min at 09:00 as "%s"', (ageMinutes, expectedText) => {
  expect(formatRelativeTime(NOW_MS - ageMinutes * 60_000, NOW_MS, 0)).toBe(expectedText);
});

it.each([
  [780, 'UTC+13'],
  [-210, 'UTC−3:30'],
])('labels an offset of %i min "%s"', (utcOffsetMinutes, expectedLabel) => {
  expect(formatUtcOffset(utcOffsetMinutes)).toBe(expectedLabel);
});

it.each([
  [12, '12 min'],
  [119.8, '2 h'],
  [161, '2 h 41 min'],
])('formats a duration of %d min as "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes * 60_000)).toBe(expectedText);
});

it.each([
  ['2027-05-11', 'Yesterday'],
  ['2027-05-10', 'Mon 10 May'],
  ['2026-12-31', 'Thu 31 December 2026'],
])('titles %s "%s" on 12 May 2027', (localDate, expectedTitle) => {
  expect(formatDayTitle(localDate, '2027-05-12')).toBe(expectedTitle);
});
