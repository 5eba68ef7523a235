CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`server_url` text NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`membership` text,
	`is_signed_in` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `teams` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`members` text DEFAULT '[]' NOT NULL,
	`incidents` text DEFAULT '[]' NOT NULL,
	`change_cursor` integer DEFAULT 0 NOT NULL,
	`database_epoch` text,
	`is_recovering` integer DEFAULT false NOT NULL,
	`newest_message_at` text,
	`oldest_message_at` text,
	`has_older_messages` integer DEFAULT false NOT NULL,
	`last_synced_at` text,
	PRIMARY KEY(`account_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `annotations` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`team_id` text,
	`incident_id` text,
	`author_id` text NOT NULL,
	`author_name` text,
	`is_local` integer NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`uploaded_at` text,
	`received_at` text,
	`state` text NOT NULL,
	`target_record_id` text NOT NULL,
	`status` text NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`account_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `annotations_by_target` ON `annotations` (`account_id`,`target_record_id`);--> statement-breakpoint
CREATE TABLE `forms` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`team_id` text,
	`incident_id` text,
	`author_id` text NOT NULL,
	`author_name` text,
	`is_local` integer NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`uploaded_at` text,
	`received_at` text,
	`state` text NOT NULL,
	`template_id` text NOT NULL,
	`template_version` integer NOT NULL,
	`values` text NOT NULL,
	`lat` real,
	`lon` real,
	`address` text,
	`photos` text DEFAULT '[]' NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	`correction` text,
	PRIMARY KEY(`account_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `forms_by_update` ON `forms` (`account_id`,`updated_at`);--> statement-breakpoint
CREATE INDEX `forms_by_state` ON `forms` (`account_id`,`state`,`updated_at`,`incident_id`);--> statement-breakpoint
CREATE TABLE `markings` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`team_id` text,
	`incident_id` text,
	`author_id` text NOT NULL,
	`author_name` text,
	`is_local` integer NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`uploaded_at` text,
	`received_at` text,
	`state` text NOT NULL,
	`form_id` text,
	`fields` text NOT NULL,
	PRIMARY KEY(`account_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `markings_by_creation` ON `markings` (`account_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `markings_by_state` ON `markings` (`account_id`,`state`);--> statement-breakpoint
CREATE INDEX `markings_by_form` ON `markings` (`account_id`,`form_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `messages` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`team_id` text,
	`incident_id` text,
	`author_id` text NOT NULL,
	`author_name` text,
	`is_local` integer NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`uploaded_at` text,
	`received_at` text,
	`state` text NOT NULL,
	`text` text NOT NULL,
	`sent_at` text NOT NULL,
	PRIMARY KEY(`account_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `messages_by_arrival` ON `messages` (`account_id`,`received_at`);--> statement-breakpoint
CREATE INDEX `messages_by_state` ON `messages` (`account_id`,`state`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`account_id` text NOT NULL,
	`team_id` text,
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`revision` integer NOT NULL,
	`operation` text NOT NULL,
	`priority` integer NOT NULL,
	`state` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`error_code` text,
	`is_unconfirmed` integer DEFAULT false NOT NULL,
	`payload` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_by_record` ON `outbox` (`account_id`,`record_id`);--> statement-breakpoint
CREATE INDEX `outbox_by_state` ON `outbox` (`account_id`,`state`,`priority`);--> statement-breakpoint
CREATE TABLE `pdf_maps` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`source_url` text NOT NULL,
	`title` text NOT NULL,
	`byte_count` integer NOT NULL,
	`page_count` integer,
	`added_at` text NOT NULL,
	PRIMARY KEY(`account_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`local_path` text,
	`remote_path` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` text NOT NULL,
	`byte_count` integer DEFAULT 0 NOT NULL,
	`state` text NOT NULL,
	`is_listed` integer DEFAULT false NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`error_code` text,
	`added_at` text NOT NULL,
	PRIMARY KEY(`account_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `photos_by_owner` ON `photos` (`account_id`,`owner_id`);--> statement-breakpoint
CREATE INDEX `photos_by_state` ON `photos` (`account_id`,`is_listed`,`state`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`owner_id` text NOT NULL,
	`key` text NOT NULL,
	`value` text,
	PRIMARY KEY(`owner_id`, `key`)
);
--> statement-breakpoint
CREATE TABLE `track_points` (
	`account_id` text NOT NULL,
	`track_id` text NOT NULL,
	`seq` integer NOT NULL,
	`segment_index` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`ele` real,
	`time` text NOT NULL,
	`accuracy_m` real NOT NULL,
	PRIMARY KEY(`account_id`, `track_id`, `seq`)
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`team_id` text,
	`incident_id` text,
	`author_id` text NOT NULL,
	`author_name` text,
	`is_local` integer NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`uploaded_at` text,
	`received_at` text,
	`state` text NOT NULL,
	`name` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`distance_m` real DEFAULT 0 NOT NULL,
	`point_count` integer DEFAULT 0 NOT NULL,
	`simplified_line` text DEFAULT '[]' NOT NULL,
	PRIMARY KEY(`account_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `tracks_by_creation` ON `tracks` (`account_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `tracks_by_state` ON `tracks` (`account_id`,`state`);--> statement-breakpoint
CREATE TABLE `waypoints` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`team_id` text,
	`incident_id` text,
	`author_id` text NOT NULL,
	`author_name` text,
	`is_local` integer NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`uploaded_at` text,
	`received_at` text,
	`state` text NOT NULL,
	`icon_id` text NOT NULL,
	`name` text NOT NULL,
	`note` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real,
	`photos` text DEFAULT '[]' NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`account_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `waypoints_by_creation` ON `waypoints` (`account_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `waypoints_by_state` ON `waypoints` (`account_id`,`state`);