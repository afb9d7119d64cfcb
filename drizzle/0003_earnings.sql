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
CREATE INDEX `stops_not_done` ON `stops` (`mission_id`,`status`) WHERE status <> 'done';