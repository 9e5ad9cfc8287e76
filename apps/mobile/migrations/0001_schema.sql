ALTER TABLE `cards` ADD `search_text` text;
CREATE INDEX `cards_by_search_text` ON `cards` (`box_id`,`deleted_at`,`date`,`type`,`search_text`) WHERE search_text IS NOT NULL;