CREATE TABLE `cached_circles` (
	`user_id` text PRIMARY KEY NOT NULL,
	`circle` text NOT NULL
);
