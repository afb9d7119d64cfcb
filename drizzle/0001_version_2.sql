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
ALTER TABLE `vehicles` ADD `estimated_part` real;
