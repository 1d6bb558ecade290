CREATE TABLE `camps` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`marked_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `track_points` (
	`id` integer PRIMARY KEY NOT NULL,
	`track_id` text NOT NULL,
	`segment_index` integer NOT NULL,
	`t` integer,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`alt_m` real,
	`speed_mps` real,
	`accuracy_m` real
);
--> statement-breakpoint
CREATE INDEX `track_points_track_id` ON `track_points` (`track_id`);--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`started_at` text,
	`ended_at` text,
	`distance_m` real NOT NULL,
	`moving_time_s` real,
	`top_speed_mps` real,
	`climb_m` real,
	`outline` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `waypoints` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`note` text NOT NULL,
	`color` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
