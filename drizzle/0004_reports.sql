ALTER TABLE `missions` ADD `purpose` text;--> statement-breakpoint
CREATE INDEX `named_starts` ON `missions` (`start_lat`) WHERE start_label is not null;--> statement-breakpoint
CREATE INDEX `named_ends` ON `missions` (`end_lat`) WHERE end_label is not null;--> statement-breakpoint
ALTER TABLE `settings` ADD `year_start` text DEFAULT '01-01' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `report_name` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `mileage_rates` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
CREATE INDEX `named_stops` ON `stops` (case when marked_lat is null then lat else marked_lat end,case when marked_lng is null then lng else marked_lng end) WHERE label <> 'Stop ' || seq;