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

CREATE TABLE `cached_circles` (
	`user_id` text PRIMARY KEY NOT NULL,
	`circle` text NOT NULL
);

CREATE TABLE `drafts` (
	`card_id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`box_id` text,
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
	`deleted_at` text,
	`search_text` text
);

CREATE INDEX `cards_by_date` ON `cards` (`box_id`,`deleted_at`,`date`,`type`);
CREATE INDEX `links_without_title` ON `cards` (`created_at`) WHERE type = 'link' AND deleted_at IS NULL AND json_extract(payload, '$.title') IS NULL;
CREATE INDEX `cards_by_deletion` ON `cards` (`deleted_at`) WHERE deleted_at IS NOT NULL;
CREATE INDEX `cards_by_search_text` ON `cards` (`box_id`,`deleted_at`,`date`,`type`,`search_text`) WHERE search_text IS NOT NULL;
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

CREATE TABLE `link_preview_failures` (
	`card_id` text PRIMARY KEY NOT NULL,
	`card_updated_at` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`retry_at` text
);

CREATE TABLE `card_photos` (
	`card_id` text NOT NULL,
	`media_id` text NOT NULL,
	PRIMARY KEY(`media_id`, `card_id`)
);

CREATE INDEX `card_photos_by_card` ON `card_photos` (`card_id`);
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`stored_variant` text,
	`width` integer,
	`height` integer,
	`upload_state` text DEFAULT 'pending' NOT NULL,
	`is_backup_reduced` integer DEFAULT false NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`last_failed_at` text,
	`created_at` text NOT NULL
);

CREATE INDEX `media_by_upload_state` ON `media` (`upload_state`,`is_backup_reduced`);
CREATE TABLE `account_link` (
	`user_id` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`profile` text,
	`last_synced_at` text
);

CREATE TABLE `card_tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`box_id` text NOT NULL,
	`revision` integer NOT NULL
);

CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`change_id` text NOT NULL,
	`scope_id` text NOT NULL,
	`entity_id` text NOT NULL,
	`change` text NOT NULL
);

CREATE INDEX `outbox_by_entity` ON `outbox` (`entity_id`);
CREATE TABLE `rejected_rows` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`reason` text NOT NULL,
	`change` text NOT NULL
);
