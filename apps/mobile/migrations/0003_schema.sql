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
