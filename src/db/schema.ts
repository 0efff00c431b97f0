import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import { AVATAR_PRESETS } from '../constants/avatarPresets';
import { MAX_ACCURACY_M, MAX_RADIUS_M, MIN_RADIUS_M } from '../constants/limits';

const RECORD_SOURCES = ['connect', 'disconnect', 'periodic'] as const;
const AREA_STATES = ['inside', 'outside', 'unknown'] as const;
const ALERT_KINDS = [
  'entered',
  'left',
  'left_behind',
  'out_of_range',
  'back_in_range',
  'low_battery',
  'ring_phone',
] as const;
const SEPARATION_KINDS = ['left_behind', 'out_of_range'] as const;
export const AREA_TRIGGERS = ['enter', 'leave', 'both'] as const;
export const SEPARATION_MODES = [...SEPARATION_KINDS, 'never'] as const;
export const RETENTION_DAY_OPTIONS = [30, 90, 365] as const;
export const APPEARANCES = ['dark', 'light', 'system'] as const;

function isOneOf(column: AnySQLiteColumn, values: readonly (string | number)[]): SQL {
  const literals = values.map((value) => (typeof value === 'string' ? `'${value}'` : value));
  return sql`${column} IN (${sql.raw(literals.join(', '))})`;
}

function isBetween(column: AnySQLiteColumn, minimum: number, maximum: number): SQL {
  return sql`${column} BETWEEN ${sql.raw(`${minimum} AND ${maximum}`)}`;
}

// Every column whose name ends in "at" holds milliseconds since the Unix epoch.

export const trackers = sqliteTable(
  'trackers',
  {
    id: text('id').primaryKey(),
    hardwareId: text('hardware_id').notNull().unique(),
    name: text('name').notNull(),
    avatarPreset: text('avatar_preset', { enum: AVATAR_PRESETS }).notNull(),
    /** When set, the photo is shown instead of `avatarPreset`. */
    avatarFileName: text('avatar_file_name'),
    serial: text('serial'),
    firmware: text('firmware'),
    batteryPct: integer('battery_pct'),
    hasButton: integer('has_button', { mode: 'boolean' }).notNull().default(false),
    lastSeenAt: integer('last_seen_at'),
    lastLocationId: text('last_location_id').references((): AnySQLiteColumn => locationRecords.id, {
      onDelete: 'set null',
    }),
    /** Null until the user has chosen, which behaves as `never`. */
    separationMode: text('separation_mode', { enum: SEPARATION_MODES }),
    isBackInRangeAlertOn: integer('is_back_in_range_alert_on', { mode: 'boolean' })
      .notNull()
      .default(false),
    isRingPhoneOn: integer('is_ring_phone_on', { mode: 'boolean' }).notNull().default(false),
    isLowBatteryAlerted: integer('is_low_battery_alerted', { mode: 'boolean' })
      .notNull()
      .default(false),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    check('trackers_name', sql`length(trim(${table.name})) > 0`),
    check('trackers_battery_pct', isBetween(table.batteryPct, 0, 100)),
    check('trackers_separation_mode', isOneOf(table.separationMode, SEPARATION_MODES)),
  ],
);

export const locationRecords = sqliteTable(
  'location_records',
  {
    /** Write order. It defines "newest", because the clock behind `recordedAt` can be set back. */
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    id: text('id').notNull().unique(),
    trackerId: text('tracker_id')
      .notNull()
      .references(() => trackers.id, { onDelete: 'cascade' }),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    accuracyM: real('accuracy_m').notNull(),
    address: text('address'),
    /** How often the geocoder answered that this position has no address. */
    emptyLookupCount: integer('empty_lookup_count').notNull().default(0),
    source: text('source', { enum: RECORD_SOURCES }).notNull(),
    recordedAt: integer('recorded_at').notNull(),
    /** The last periodic check that found the tracker still here. Starts as `recordedAt`. */
    confirmedAt: integer('confirmed_at').notNull(),
    /** YYYY-MM-DD at `utcOffsetMinutes`, so travel does not regroup History. */
    localDate: text('local_date').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  },
  (table) => [
    // SQLite appends `sequence`, the rowid, to each index, so these also serve ORDER BY sequence.
    index('location_records_by_tracker').on(table.trackerId),
    index('location_records_by_date').on(table.trackerId, table.localDate),
    index('location_records_by_age').on(table.recordedAt),
    index('location_records_without_address')
      .on(table.sequence)
      .where(sql`address IS NULL`),
    check('location_records_lat', isBetween(table.lat, -90, 90)),
    check('location_records_lon', isBetween(table.lon, -180, 180)),
    check(
      'location_records_accuracy_m',
      sql`${table.accuracyM} > 0 AND ${table.accuracyM} <= ${sql.raw(`${MAX_ACCURACY_M}`)}`,
    ),
    check('location_records_source', isOneOf(table.source, RECORD_SOURCES)),
  ],
);

export const areas = sqliteTable(
  'areas',
  {
    id: text('id').primaryKey(),
    trackerId: text('tracker_id')
      .notNull()
      .references(() => trackers.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    radiusM: integer('radius_m').notNull(),
    trigger: text('trigger', { enum: AREA_TRIGGERS }).notNull(),
    enabled: integer('enabled', { mode: 'boolean' }).notNull().default(true),
    /** A safe area silences left-behind alerts for every tracker. */
    isSafe: integer('is_safe', { mode: 'boolean' }).notNull().default(false),
    lastState: text('last_state', { enum: AREA_STATES }).notNull().default('unknown'),
  },
  (table) => [
    index('areas_by_tracker').on(table.trackerId),
    check('areas_name', sql`length(trim(${table.name})) > 0`),
    check('areas_lat', isBetween(table.lat, -90, 90)),
    check('areas_lon', isBetween(table.lon, -180, 180)),
    check('areas_radius_m', isBetween(table.radiusM, MIN_RADIUS_M, MAX_RADIUS_M)),
    check('areas_trigger', isOneOf(table.trigger, AREA_TRIGGERS)),
    check('areas_last_state', isOneOf(table.lastState, AREA_STATES)),
  ],
);

export const alerts = sqliteTable(
  'alerts',
  {
    id: text('id').primaryKey(),
    kind: text('kind', { enum: ALERT_KINDS }).notNull(),
    trackerId: text('tracker_id')
      .notNull()
      .references(() => trackers.id, { onDelete: 'cascade' }),
    areaId: text('area_id').references(() => areas.id, { onDelete: 'set null' }),
    /** Copied from the area, so the alert survives the area's deletion. */
    areaName: text('area_name'),
    recordId: text('record_id').references(() => locationRecords.id, { onDelete: 'set null' }),
    batteryPct: integer('battery_pct'),
    at: integer('at').notNull(),
    read: integer('read', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('alerts_by_time').on(table.at, table.id),
    index('alerts_by_tracker').on(table.trackerId),
    index('alerts_by_area').on(table.areaId),
    index('alerts_by_record').on(table.recordId),
    index('alerts_by_read').on(table.read),
    check('alerts_kind', isOneOf(table.kind, ALERT_KINDS)),
  ],
);

/** A lost link whose alert is still pending. The row is deleted when the alert is stored. */
export const separations = sqliteTable(
  'separations',
  {
    /** Becomes the id of the alert, so a notification can be scheduled before the alert exists. */
    id: text('id').primaryKey(),
    kind: text('kind', { enum: SEPARATION_KINDS }).notNull(),
    trackerId: text('tracker_id')
      .notNull()
      .unique()
      .references(() => trackers.id, { onDelete: 'cascade' }),
    /** The newest record that was written since the link loss. */
    recordId: text('record_id').references(() => locationRecords.id, { onDelete: 'set null' }),
    lastContactAt: integer('last_contact_at').notNull(),
    /** The phone's position at `lastContactAt`. Null until it is known. */
    origin: text('origin', { mode: 'json' }).$type<MeasuredPosition>(),
    /** The time of the first fix in the current series of fixes away from `origin`. */
    firstAwayFixAt: integer('first_away_fix_at'),
    isNotificationScheduled: integer('is_notification_scheduled', { mode: 'boolean' })
      .notNull()
      .default(false),
  },
  (table) => [check('separations_kind', isOneOf(table.kind, SEPARATION_KINDS))],
);

/** Holds one row. */
export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    retentionDays: integer('retention_days').$type<RetentionDays>().notNull().default(365),
    notificationsOn: integer('notifications_on', { mode: 'boolean' }).notNull().default(true),
    appearance: text('appearance', { enum: APPEARANCES }).notNull().default('dark'),
  },
  (table) => [
    check('settings_single_row', sql`${table.id} = 1`),
    check('settings_retention_days', isOneOf(table.retentionDays, RETENTION_DAY_OPTIONS)),
    check('settings_appearance', isOneOf(table.appearance, APPEARANCES)),
  ],
);

export type RetentionDays = (typeof RETENTION_DAY_OPTIONS)[number];
export type Tracker = typeof trackers.$inferSelect;
export type NewTracker = typeof trackers.$inferInsert;
export type LocationRecord = typeof locationRecords.$inferSelect;
export type NewLocationRecord = typeof locationRecords.$inferInsert;
export type MeasuredPosition = Pick<LocationRecord, 'lat' | 'lon' | 'accuracyM'>;
export type Area = typeof areas.$inferSelect;
export type NewArea = typeof areas.$inferInsert;
export type Alert = typeof alerts.$inferSelect;
export type NewAlert = typeof alerts.$inferInsert;
export type Separation = typeof separations.$inferSelect;
export type NewSeparation = typeof separations.$inferInsert;
export type StoredSettings = Omit<typeof settings.$inferSelect, 'id'>;
