import dayjs, { extend, type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { MINUTE_MS } from '../constants/time';

extend(utc);

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns a value whose calendar fields are the wall-clock time of `atMs` at `utcOffsetMinutes`. */
export function getLocalTime(atMs: number, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(atMs + utcOffsetMinutes * MINUTE_MS);
}

export function getLocalDate(atMs: number, utcOffsetMinutes: number): string {
  return getLocalTime(atMs, utcOffsetMinutes).format(LOCAL_DATE_FORMAT);
}
