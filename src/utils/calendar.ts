import dayjs from 'dayjs';

import { LOCAL_DATE_FORMAT } from './localTime';

// Every date in this file is a YYYY-MM-DD string.

const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

export function shiftDate(date: string, count: number, unit: 'day' | 'week' | 'month'): string {
  return dayjs(date).add(count, unit).format(LOCAL_DATE_FORMAT);
}

/** Returns the week that contains `date`. A `firstWeekdayIndex` of 0 starts it on Sunday. */
export function listWeekDates(date: string, firstWeekdayIndex: number): string[] {
  const dayIndex = (dayjs(date).day() - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    shiftDate(date, index - dayIndex, 'day'),
  );
}

/** Returns the whole weeks that cover the month of `date`. */
export function listMonthWeeks(date: string, firstWeekdayIndex: number): string[][] {
  const firstDate = dayjs(date).startOf('month').format(LOCAL_DATE_FORMAT);
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, index) =>
    listWeekDates(shiftDate(firstDate, index, 'week'), firstWeekdayIndex),
  ).filter((week) => week.some((weekDate) => dayjs(weekDate).isSame(date, 'month')));
}
