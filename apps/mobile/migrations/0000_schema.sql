CREATE TABLE `drafts` (
	`card_id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`card` text,
	`value` text NOT NULL
);

CREATE TABLE `boards` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`date` text NOT NULL,
	`background` text NOT NULL,
	`card_style` text NOT NULL,
	`shared_with_circle` integer NOT NULL,
	`shared_with` text NOT NULL,
	`sharing_change_id` text,
	`deleted_at` text
);

CREATE UNIQUE INDEX `boards_date_unique` ON `boards` (`date`);
CREATE TABLE `cards` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`board_id` text,
	`box_id` text,
	`author_id` text,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`x` integer NOT NULL,
	`y` integer NOT NULL,
	`w` integer NOT NULL,
	`h` integer NOT NULL,
	`payload` text NOT NULL,
	`conflict_texts` text NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text
);

CREATE INDEX `cards_by_date` ON `cards` (`box_id`,`deleted_at`,`date`,`type`);
CREATE INDEX `cards_by_deletion` ON `cards` (`deleted_at`) WHERE deleted_at IS NOT NULL;
CREATE TABLE `profile_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`default_currency` text,
	`reminder_time` text
);

CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`text` text NOT NULL,
	`active` integer NOT NULL,
	`start_date` text NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text
);

CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`local_path` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`upload_state` text DEFAULT 'pending' NOT NULL,
	`created_at` text NOT NULL
);

CREATE TABLE `account_link` (
	`user_id` text PRIMARY KEY NOT NULL,
	`cursor` text
);

CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`change_id` text NOT NULL,
	`scope_id` text NOT NULL,
	`entity_id` text NOT NULL,
	`change` text NOT NULL
);

CREATE INDEX `outbox_by_entity` ON `outbox` (`entity_id`);