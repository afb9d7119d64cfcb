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
ALTER TABLE `stops` ADD `found_by_gps` integer DEFAULT false NOT NULL;