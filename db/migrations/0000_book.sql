CREATE TABLE `client_index` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`sort_key` text NOT NULL,
	`phone_digits` text NOT NULL,
	`search_text` text NOT NULL,
	`added_at` text,
	`visit_count` integer DEFAULT 0 NOT NULL,
	`last_visit` text DEFAULT '' NOT NULL,
	`next_visit` text,
	`level` integer,
	`last_visit_id` text,
	`formula_visit_id` text,
	`diagnostic_visit_id` text
);
--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `client_index` (`sort_key`,`id`,`phone_digits`,`search_text`);--> statement-breakpoint
CREATE INDEX `clients_by_last_visit` ON `client_index` ("last_visit" desc,`sort_key`,`id`,`phone_digits`,`search_text`);--> statement-breakpoint
CREATE INDEX `clients_by_next_visit` ON `client_index` (`next_visit`);--> statement-breakpoint
CREATE INDEX `clients_by_added` ON `client_index` (`added_at`);--> statement-breakpoint
CREATE TABLE `contact_links` (
	`client_id` text PRIMARY KEY NOT NULL,
	`contact_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_totals` (
	`day` text NOT NULL,
	`measure` text NOT NULL,
	`unit` text NOT NULL,
	`brand` text NOT NULL,
	`shade` text NOT NULL,
	`thousandths` integer NOT NULL,
	PRIMARY KEY(`day`, `measure`, `unit`, `brand`, `shade`)
);
--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`table_name` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`rev` text NOT NULL,
	`replaces` text NOT NULL,
	`pending` integer NOT NULL,
	`client_id` text,
	`date` text,
	`created_at` text,
	`data` text,
	PRIMARY KEY(`table_name`, `id`)
);
--> statement-breakpoint
CREATE INDEX `records_of_client` ON `records` (`client_id`,`deleted_at`,`table_name`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `records_to_purge` ON `records` (`deleted_at`) WHERE "deleted_at" is not null and "data" is not null;