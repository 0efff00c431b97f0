import dayjs, { type Dayjs } from 'dayjs';

import { getLocalTime } from './localTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { i18n } from '../i18n/i18n';

const MINUTES_PER_HOUR = 60;

export function formatClockTime(time: Dayjs, uses24HourClock: boolean): string {
  return time.format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}

/** Returns a label such as "UTC+13" or "UTC−3:30". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '−' : '+';
  const offset = getLocalTime(0, Math.abs(utcOffsetMinutes));
  return `UTC${sign}${offset.format(offset.minute() === 0 ? 'H' : 'H:mm')}`;
}

export function formatRelativeTime(atMs: number, nowMs: number, utcOffsetMinutes: number): string {
  const ageMs = nowMs - atMs;
  if (ageMs < MINUTE_MS) return i18n.t('common.time.justNow');
  if (ageMs < HOUR_MS)
    return i18n.t('common.time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t('common.time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  const dayCount = getLocalTime(nowMs, utcOffsetMinutes).diff(
    getLocalTime(atMs, utcOffsetMinutes).startOf('day'),
    'day',
  );
  return dayCount === 1
    ? i18n.t('common.time.yesterday')
    : i18n.t('common.time.daysAgo', { count: dayCount });
}

export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return i18n.t('common.time.minutes', { minutes });
  return minutes === 0
    ? i18n.t('common.time.hours', { hours })
    : i18n.t('common.time.hoursAndMinutes', { hours, minutes });
}

/** Both parameters are YYYY-MM-DD dates. */
export function formatDayTitle(localDate: string, todayDate: string): string {
  const date = dayjs(localDate);
  if (localDate === todayDate) return i18n.t('common.time.today');
  if (date.add(1, 'day').isSame(todayDate, 'day')) return i18n.t('common.time.yesterday');
  return date.format(date.isSame(todayDate, 'year') ? 'ddd D MMMM' : 'ddd D MMMM YYYY');
}
