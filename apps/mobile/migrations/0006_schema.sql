CREATE TABLE `boxes` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`name` text NOT NULL,
	`owner_id` text NOT NULL,
	`join_code` text NOT NULL,
	`created_at` text NOT NULL,
	`members` text NOT NULL,
	`is_member` integer NOT NULL
);

ALTER TABLE `drafts` ADD `box_id` text;