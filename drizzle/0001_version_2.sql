CREATE TABLE `__new_missions` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	`status` text NOT NULL,
	`day` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer,
	`utc_offset_min` integer NOT NULL,
	`clock_change_at` integer,
	`clock_shift_min` integer DEFAULT 0 NOT NULL,
	`paused_ms` integer DEFAULT 0 NOT NULL,
	`duration_ms` integer DEFAULT 0 NOT NULL,
	`start_odometer` real,
	`end_odometer` real,
	`typed_distance_m` real,
	`distance_m` real DEFAULT 0 NOT NULL,
	`gps_distance_m` real DEFAULT 0 NOT NULL,
	`moving_ms` integer DEFAULT 0 NOT NULL,
	`standing_ms` integer DEFAULT 0 NOT NULL,
	`entered_later` integer DEFAULT false NOT NULL,
	`start_label` text,
	`start_lat` real,
	`start_lng` real,
	`end_label` text,
	`end_lat` real,
	`end_lng` real,
	`route_preview` text,
	`notes` text,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "mission_status" CHECK("__new_missions"."status" in ('active', 'paused', 'completed')),
	CONSTRAINT "completed_has_end" CHECK(("__new_missions"."status" = 'completed') = ("__new_missions"."end_at" is not null)),
	CONSTRAINT "end_after_start" CHECK("__new_missions"."end_at" >= "__new_missions"."start_at"),
	CONSTRAINT "end_reading_has_start" CHECK("__new_missions"."end_odometer" is null or "__new_missions"."start_odometer" is not null),
	CONSTRAINT "odometer_order" CHECK("__new_missions"."start_odometer" >= 0 and "__new_missions"."end_odometer" >= "__new_missions"."start_odometer")
);
--> statement-breakpoint
INSERT INTO `__new_missions`("id", "client_id", "vehicle_id", "status", "day", "start_at", "end_at", "utc_offset_min", "clock_change_at", "clock_shift_min", "paused_ms", "duration_ms", "start_odometer", "end_odometer", "distance_m", "gps_distance_m", "moving_ms", "standing_ms", "entered_later", "start_label", "start_lat", "start_lng", "end_label", "end_lat", "end_lng", "route_preview", "notes") SELECT "id", "client_id", "vehicle_id", "status", "day", "start_at", "end_at", "utc_offset_min", "clock_change_at", "clock_shift_min", "paused_ms", "duration_ms", "start_odometer", "end_odometer", "distance_m", "gps_distance_m", "moving_ms", "standing_ms", "entered_later", "start_label", "start_lat", "start_lng", "end_label", "end_lat", "end_lng", "route_preview", "notes" FROM `missions` ORDER BY rowid;--> statement-breakpoint
DROP TABLE `missions`;--> statement-breakpoint
ALTER TABLE `__new_missions` RENAME TO `missions`;--> statement-breakpoint
CREATE UNIQUE INDEX `one_open_mission` ON `missions` ((status <> 'completed')) WHERE status <> 'completed';--> statement-breakpoint
CREATE INDEX `missions_by_start` ON `missions` (`start_at`,`id`);--> statement-breakpoint
CREATE INDEX `missions_by_day` ON `missions` (`day`);--> statement-breakpoint
CREATE INDEX `missions_by_vehicle` ON `missions` (`vehicle_id`,`start_at`);--> statement-breakpoint
CREATE INDEX `missions_by_client` ON `missions` (`client_id`,`day`);--> statement-breakpoint
ALTER TABLE `vehicles` ADD `kind` text DEFAULT 'car' NOT NULL;--> statement-breakpoint
ALTER TABLE `vehicles` ADD `estimated_part` real;--> statement-breakpoint
CREATE TABLE `found_stops` (
	`mission_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `found_stops_in_order` ON `found_stops` (`mission_id`,`start_at`);--> statement-breakpoint
CREATE TABLE `outages` (
	`mission_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer,
	`cause` text NOT NULL,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `outages_in_order` ON `outages` (`mission_id`,`start_at`);--> statement-breakpoint
CREATE TABLE `route_clocks` (
	`mission_id` text PRIMARY KEY NOT NULL,
	`clocks_json` text NOT NULL,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `waiting_batches` (
	`mission_id` text NOT NULL,
	`received_at` integer NOT NULL,
	`fixes_json` text NOT NULL,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `missions` ADD `at_stops_ms` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `stops` ADD `marked_at` integer;--> statement-breakpoint
ALTER TABLE `stops` ADD `marked_lat` real;--> statement-breakpoint
ALTER TABLE `stops` ADD `marked_lng` real;--> statement-breakpoint
ALTER TABLE `stops` ADD `reason` text;--> statement-breakpoint
ALTER TABLE `stops` ADD `spent_ms` integer;--> statement-breakpoint
ALTER TABLE `stops` ADD `found_by_gps` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE TABLE `bills` (
	`id` text PRIMARY KEY NOT NULL,
	`source_id` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`note` text,
	`repeats` text NOT NULL,
	`first_day` text NOT NULL,
	`due_day` text NOT NULL,
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
DROP INDEX `transactions_by_mission`;--> statement-breakpoint
ALTER TABLE `transactions` ADD `covers_from` text;--> statement-breakpoint
ALTER TABLE `transactions` ADD `covers_to` text;--> statement-breakpoint
ALTER TABLE `transactions` ADD `covers_client_id` text REFERENCES clients(id);--> statement-breakpoint
CREATE INDEX `transactions_by_cover` ON `transactions` (`covers_to`) WHERE covers_to is not null;--> statement-breakpoint
CREATE INDEX `payouts_by_client` ON `transactions` (`covers_client_id`,`covers_to`,`amount_cents`) WHERE covers_to is not null and kind = 'income';--> statement-breakpoint
CREATE INDEX `transactions_by_mission` ON `transactions` (`mission_id`,`kind`,`amount_cents`,`source_id`);--> statement-breakpoint
ALTER TABLE `sources` ADD `is_running_cost` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `clients` ADD `pay_timing` text DEFAULT 'byRecords' NOT NULL;--> statement-breakpoint
ALTER TABLE `clients` ADD `per_stop_mills` integer;--> statement-breakpoint
ALTER TABLE `clients` ADD `per_hour_mills` integer;--> statement-breakpoint
ALTER TABLE `clients` ADD `per_distance_mills` integer;--> statement-breakpoint
ALTER TABLE `clients` ADD `rate_unit` text DEFAULT 'mi' NOT NULL;--> statement-breakpoint
CREATE INDEX `stops_not_done` ON `stops` (`mission_id`,`status`) WHERE status <> 'done';--> statement-breakpoint
ALTER TABLE `missions` ADD `purpose` text;--> statement-breakpoint
CREATE INDEX `named_starts` ON `missions` (`start_lat`) WHERE start_label is not null;--> statement-breakpoint
CREATE INDEX `named_ends` ON `missions` (`end_lat`) WHERE end_label is not null;--> statement-breakpoint
ALTER TABLE `settings` ADD `year_start` text DEFAULT '01-01' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `report_name` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `mileage_rates` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
CREATE INDEX `named_stops` ON `stops` (case when marked_lat is null then lat else marked_lat end,case when marked_lng is null then lng else marked_lng end) WHERE label <> 'Stop ' || seq;
