CREATE TABLE `unreadable` (
	`table_name` text NOT NULL,
	`id` text NOT NULL,
	`record` text NOT NULL,
	`dismissed` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`table_name`, `id`)
);
--> statement-breakpoint
ALTER TABLE `records` ADD `kept_since` text;--> statement-breakpoint
ALTER TABLE `records` ADD `rejection` text;--> statement-breakpoint
CREATE INDEX `records_to_send` ON `records` (`pending`) WHERE "pending" = 1;--> statement-breakpoint
CREATE INDEX `records_rejected` ON `records` (`rejection`) WHERE "rejection" is not null;--> statement-breakpoint
CREATE INDEX `records_deleted` ON `records` (`table_name`,`deleted_at`,`id`) WHERE "deleted_at" is not null;--> statement-breakpoint
UPDATE `records` SET `kept_since` = coalesce(`deleted_at`, `updated_at`) WHERE `deleted_at` IS NOT NULL OR `table_name` = 'earlierVersions';
