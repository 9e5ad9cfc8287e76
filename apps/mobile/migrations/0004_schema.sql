CREATE TABLE `card_tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`box_id` text NOT NULL,
	`revision` integer NOT NULL
);

CREATE TABLE `rejected_rows` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`reason` text NOT NULL,
	`change` text NOT NULL
);

ALTER TABLE `account_link` ADD `profile` text;
ALTER TABLE `account_link` ADD `last_synced_at` text;