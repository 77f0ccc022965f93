CREATE TABLE `alarms` (
	`id` text PRIMARY KEY NOT NULL,
	`system_id` text NOT NULL,
	`point_id` text NOT NULL,
	`is_active` integer NOT NULL,
	`started_at` integer NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `alarms_system_index` ON `alarms` (`system_id`,`is_active`,`started_at`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`system_id` text NOT NULL,
	`subject_id` text NOT NULL,
	`operation` text NOT NULL,
	`is_attempted` integer DEFAULT false NOT NULL,
	`retry_count` integer DEFAULT 0 NOT NULL,
	`failure_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`system_id` text NOT NULL,
	`status` text NOT NULL,
	`type` text NOT NULL,
	`created_at` integer NOT NULL,
	`first_edited_at` text,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reports_created_index` ON `reports` (`created_at`);--> statement-breakpoint
CREATE INDEX `reports_status_index` ON `reports` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `reports_system_index` ON `reports` (`system_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `responses` (
	`key` text PRIMARY KEY NOT NULL,
	`system_id` text,
	`data` text NOT NULL,
	`refreshed_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `responses_system_index` ON `responses` (`system_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
