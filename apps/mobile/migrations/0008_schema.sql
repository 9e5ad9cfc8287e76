CREATE TABLE `card_photos` (
	`card_id` text NOT NULL,
	`media_id` text NOT NULL,
	PRIMARY KEY(`media_id`, `card_id`)
);

CREATE INDEX `card_photos_by_card` ON `card_photos` (`card_id`);
CREATE INDEX `media_by_upload_state` ON `media` (`upload_state`,`is_backup_reduced`);