CREATE TABLE `alerts` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`tracker_id` text NOT NULL,
	`area_id` text,
	`area_name` text,
	`record_id` text,
	`battery_pct` integer,
	`at` integer NOT NULL,
	`read` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`tracker_id`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`area_id`) REFERENCES `areas`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`record_id`) REFERENCES `location_records`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "alerts_kind" CHECK("alerts"."kind" IN ('entered', 'left', 'left_behind', 'out_of_range', 'back_in_range', 'low_battery', 'ring_phone'))
);
--> statement-breakpoint
CREATE INDEX `alerts_by_time` ON `alerts` (`at`,`id`);--> statement-breakpoint
CREATE INDEX `alerts_by_tracker` ON `alerts` (`tracker_id`);--> statement-breakpoint
CREATE INDEX `alerts_by_area` ON `alerts` (`area_id`);--> statement-breakpoint
CREATE INDEX `alerts_by_record` ON `alerts` (`record_id`);--> statement-breakpoint
CREATE INDEX `alerts_by_read` ON `alerts` (`read`);--> statement-breakpoint
CREATE TABLE `areas` (
	`id` text PRIMARY KEY NOT NULL,
	`tracker_id` text NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`radius_m` integer NOT NULL,
	`trigger` text NOT NULL,
	`enabled` integer DEFAULT true NOT NULL,
	`is_safe` integer DEFAULT false NOT NULL,
	`last_state` text DEFAULT 'unknown' NOT NULL,
	FOREIGN KEY (`tracker_id`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "areas_name" CHECK(length(trim("areas"."name")) > 0),
	CONSTRAINT "areas_lat" CHECK("areas"."lat" BETWEEN -90 AND 90),
	CONSTRAINT "areas_lon" CHECK("areas"."lon" BETWEEN -180 AND 180),
	CONSTRAINT "areas_radius_m" CHECK("areas"."radius_m" BETWEEN 50 AND 5000),
	CONSTRAINT "areas_trigger" CHECK("areas"."trigger" IN ('enter', 'leave', 'both')),
	CONSTRAINT "areas_last_state" CHECK("areas"."last_state" IN ('inside', 'outside', 'unknown'))
);
--> statement-breakpoint
CREATE INDEX `areas_by_tracker` ON `areas` (`tracker_id`);--> statement-breakpoint
CREATE TABLE `location_records` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`tracker_id` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real NOT NULL,
	`address` text,
	`empty_lookup_count` integer DEFAULT 0 NOT NULL,
	`source` text NOT NULL,
	`recorded_at` integer NOT NULL,
	`confirmed_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	FOREIGN KEY (`tracker_id`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "location_records_lat" CHECK("location_records"."lat" BETWEEN -90 AND 90),
	CONSTRAINT "location_records_lon" CHECK("location_records"."lon" BETWEEN -180 AND 180),
	CONSTRAINT "location_records_accuracy_m" CHECK("location_records"."accuracy_m" > 0 AND "location_records"."accuracy_m" <= 200),
	CONSTRAINT "location_records_source" CHECK("location_records"."source" IN ('connect', 'disconnect', 'periodic'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `location_records_id_unique` ON `location_records` (`id`);--> statement-breakpoint
CREATE INDEX `location_records_by_tracker` ON `location_records` (`tracker_id`);--> statement-breakpoint
CREATE INDEX `location_records_by_date` ON `location_records` (`tracker_id`,`local_date`);--> statement-breakpoint
CREATE INDEX `location_records_by_age` ON `location_records` (`recorded_at`);--> statement-breakpoint
CREATE INDEX `location_records_without_address` ON `location_records` (`sequence`) WHERE address IS NULL;--> statement-breakpoint
CREATE TABLE `separations` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`tracker_id` text NOT NULL,
	`record_id` text,
	`last_contact_at` integer NOT NULL,
	`origin` text,
	`first_away_fix_at` integer,
	`is_notification_scheduled` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`tracker_id`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`record_id`) REFERENCES `location_records`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "separations_kind" CHECK("separations"."kind" IN ('left_behind', 'out_of_range'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `separations_tracker_id_unique` ON `separations` (`tracker_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`retention_days` integer DEFAULT 365 NOT NULL,
	`notifications_on` integer DEFAULT true NOT NULL,
	`appearance` text DEFAULT 'dark' NOT NULL,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_retention_days" CHECK("settings"."retention_days" IN (30, 90, 365)),
	CONSTRAINT "settings_appearance" CHECK("settings"."appearance" IN ('dark', 'light', 'system'))
);
--> statement-breakpoint
CREATE TABLE `trackers` (
	`id` text PRIMARY KEY NOT NULL,
	`hardware_id` text NOT NULL,
	`name` text NOT NULL,
	`avatar_preset` text NOT NULL,
	`avatar_file_name` text,
	`serial` text,
	`firmware` text,
	`battery_pct` integer,
	`has_button` integer DEFAULT false NOT NULL,
	`last_seen_at` integer,
	`last_location_id` text,
	`separation_mode` text,
	`is_back_in_range_alert_on` integer DEFAULT false NOT NULL,
	`is_ring_phone_on` integer DEFAULT false NOT NULL,
	`is_low_battery_alerted` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`last_location_id`) REFERENCES `location_records`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "trackers_name" CHECK(length(trim("trackers"."name")) > 0),
	CONSTRAINT "trackers_battery_pct" CHECK("trackers"."battery_pct" BETWEEN 0 AND 100),
	CONSTRAINT "trackers_separation_mode" CHECK("trackers"."separation_mode" IN ('left_behind', 'out_of_range', 'never'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `trackers_hardware_id_unique` ON `trackers` (`hardware_id`);