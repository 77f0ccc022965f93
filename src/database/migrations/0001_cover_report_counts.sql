DROP INDEX `reports_status_index`;--> statement-breakpoint
CREATE INDEX `reports_status_index` ON `reports` (`status`,`created_at`,`id`,`type`);