CREATE TABLE `link_preview_failures` (
	`card_id` text PRIMARY KEY NOT NULL,
	`card_updated_at` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`retry_at` text
);

CREATE INDEX `links_without_title` ON `cards` (`created_at`) WHERE type = 'link' AND deleted_at IS NULL AND json_extract(payload, '$.title') IS NULL;