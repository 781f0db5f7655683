CREATE TABLE `photo_files` (
	`id` text PRIMARY KEY NOT NULL,
	`bytes` integer NOT NULL,
	`upload` text DEFAULT 'waiting' NOT NULL
);
