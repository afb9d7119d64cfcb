CREATE TABLE `activity_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`mission_id` text NOT NULL,
	`written_at` integer NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `notes_by_mission` ON `activity_notes` (`mission_id`,`written_at`);--> statement-breakpoint
CREATE TABLE `missions` (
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
	`start_odometer` real NOT NULL,
	`end_odometer` real,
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
	CONSTRAINT "mission_status" CHECK("missions"."status" in ('active', 'paused', 'completed')),
	CONSTRAINT "completed_has_end" CHECK(("missions"."status" = 'completed') = ("missions"."end_at" is not null)),
	CONSTRAINT "end_after_start" CHECK("missions"."end_at" >= "missions"."start_at"),
	CONSTRAINT "odometer_order" CHECK("missions"."start_odometer" >= 0 and "missions"."end_odometer" >= "missions"."start_odometer")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `one_open_mission` ON `missions` ((status <> 'completed')) WHERE status <> 'completed';--> statement-breakpoint
CREATE INDEX `missions_by_start` ON `missions` (`start_at`,`id`);--> statement-breakpoint
CREATE INDEX `missions_by_day` ON `missions` (`day`);--> statement-breakpoint
CREATE INDEX `missions_by_vehicle` ON `missions` (`vehicle_id`,`start_at`);--> statement-breakpoint
CREATE INDEX `missions_by_client` ON `missions` (`client_id`,`day`);--> statement-breakpoint
CREATE TABLE `pauses` (
	`mission_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "pause_order" CHECK("pauses"."end_at" >= "pauses"."start_at")
);
--> statement-breakpoint
CREATE INDEX `pauses_by_mission` ON `pauses` (`mission_id`,`start_at`);--> statement-breakpoint
CREATE TABLE `stops` (
	`id` text PRIMARY KEY NOT NULL,
	`mission_id` text NOT NULL,
	`seq` integer NOT NULL,
	`label` text NOT NULL,
	`lat` real,
	`lng` real,
	`arrived_at` integer NOT NULL,
	`status` text NOT NULL,
	`note` text,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "stop_status" CHECK("stops"."status" in ('pending', 'done', 'failed'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stops_in_order` ON `stops` (`mission_id`,`seq`);--> statement-breakpoint
CREATE TABLE `sources` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	CONSTRAINT "source_kind" CHECK("sources"."kind" in ('income', 'expense'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sources_by_id_and_kind` ON `sources` (`id`,`kind`);--> statement-breakpoint
CREATE UNIQUE INDEX `sources_by_name` ON `sources` (`kind`,`name`);--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`date` text NOT NULL,
	`source_id` text NOT NULL,
	`mission_id` text,
	`note` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`source_id`,`kind`) REFERENCES `sources`(`id`,`kind`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "amount_range" CHECK("transactions"."amount_cents" > 0 and "transactions"."amount_cents" <= 100000000)
);
--> statement-breakpoint
CREATE INDEX `transactions_by_date` ON `transactions` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `transactions_by_mission` ON `transactions` (`mission_id`,`kind`,`amount_cents`);--> statement-breakpoint
CREATE INDEX `transactions_by_entry` ON `transactions` (`kind`,`created_at`);--> statement-breakpoint
CREATE TABLE `route_chunks` (
	`mission_id` text NOT NULL,
	`last_fix_at` integer NOT NULL,
	`points` blob NOT NULL,
	`tracker_json` text NOT NULL,
	`fixes_json` text NOT NULL,
	PRIMARY KEY(`mission_id`, `last_fix_at`),
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`mission_id` text PRIMARY KEY NOT NULL,
	`points` blob NOT NULL,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`notes` text,
	`created_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`unit` text NOT NULL,
	`currency` text NOT NULL,
	`plus_mode` integer DEFAULT false NOT NULL,
	`map_tiles` integer DEFAULT true NOT NULL,
	`last_export_at` integer,
	CONSTRAINT "one_settings_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_unit" CHECK("settings"."unit" in ('mi', 'km'))
);
--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`plate` text,
	`unit` text NOT NULL,
	`last_odometer` real DEFAULT 0 NOT NULL,
	`last_odometer_day` text,
	`archived` integer DEFAULT false NOT NULL,
	CONSTRAINT "vehicle_unit" CHECK("vehicles"."unit" in ('mi', 'km'))
);
