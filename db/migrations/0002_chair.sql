CREATE TABLE `drafts` (
	`client_id` text NOT NULL,
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`copied_from` text NOT NULL,
	`id` text NOT NULL,
	`base_rev` text,
	`form_values` text NOT NULL,
	`typed_at` text NOT NULL,
	PRIMARY KEY(`client_id`, `table_name`, `record_id`, `copied_from`)
);
--> statement-breakpoint
CREATE TABLE `dye_uses` (
	`client_id` text NOT NULL,
	`brand` text NOT NULL,
	`shade` text NOT NULL,
	`developer_pct` real NOT NULL,
	`ratio` text NOT NULL,
	`brand_text` text NOT NULL,
	`shade_text` text NOT NULL,
	`uses` integer NOT NULL,
	PRIMARY KEY(`client_id`, `brand`, `shade`, `developer_pct`, `ratio`)
);
--> statement-breakpoint
DROP INDEX `clients_by_name`;--> statement-breakpoint
DROP INDEX `clients_by_last_visit`;--> statement-breakpoint
ALTER TABLE `client_index` ADD `dye_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `client_index` ADD `alert` text;--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `client_index` (`sort_key`,`id`,`phone_digits`,`search_text`,`dye_text`);--> statement-breakpoint
CREATE INDEX `clients_by_last_visit` ON `client_index` ("last_visit" desc,`sort_key`,`id`,`phone_digits`,`search_text`,`dye_text`);