CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`address` text NOT NULL,
	`photo_id` text,
	`topics` text NOT NULL,
	`next_visit_at` text,
	`status` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`rejection_code` text,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `contacts_by_status` ON `contacts` (`status`,`deleted`,`id`);--> statement-breakpoint
CREATE INDEX `contacts_by_photo` ON `contacts` (`photo_id`);--> statement-breakpoint
CREATE INDEX `contacts_unsynced` ON `contacts` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `log_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`minutes` integer NOT NULL,
	`return_visits` integer NOT NULL,
	`note` text,
	`is_credit` integer NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`rejection_code` text,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `log_entries_by_date` ON `log_entries` (`deleted`,`date`,`is_credit`,`minutes`,`return_visits`);--> statement-breakpoint
CREATE INDEX `log_entries_unsynced` ON `log_entries` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `month_settings` (
	`month` text PRIMARY KEY NOT NULL,
	`assistant_goal_hours` integer,
	`prior_hours` integer,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`rejection_code` text,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_state` text NOT NULL,
	`rejection_code` text,
	`base64` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_sync_state` ON `photos` (`sync_state`);--> statement-breakpoint
CREATE TABLE `profile` (
	`member_id` text PRIMARY KEY NOT NULL,
	`member` text NOT NULL,
	`congregation` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`month` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`participated` integer NOT NULL,
	`hours` integer NOT NULL,
	`prefilled_hours` integer,
	`credit_hours` integer NOT NULL,
	`return_visits` integer NOT NULL,
	`studies` integer NOT NULL,
	`comments` text,
	`reporting_role` text NOT NULL,
	`submitted_at` text,
	`received_at` text,
	`entered_by_name` text,
	`counted_month` text,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`rejection_code` text
);
--> statement-breakpoint
CREATE TABLE `talks` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`speaker` text NOT NULL,
	`origin_congregation` text,
	`updated_by` text,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`rejection_code` text,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `talks_by_date` ON `talks` (`deleted`,`date`);--> statement-breakpoint
CREATE INDEX `talks_unsynced` ON `talks` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `timer` (
	`start_date` text NOT NULL,
	`accumulated_milliseconds` integer NOT NULL,
	`running_since` text
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`contact_id` text NOT NULL,
	`date` text NOT NULL,
	`topic` text NOT NULL,
	`note` text,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`rejection_code` text,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `visits_by_contact` ON `visits` (`contact_id`,`deleted`,`date`);--> statement-breakpoint
CREATE INDEX `visits_by_date` ON `visits` (`deleted`,`date`);--> statement-breakpoint
CREATE INDEX `visits_unsynced` ON `visits` (`sync_state`) WHERE sync_state <> 'synced';