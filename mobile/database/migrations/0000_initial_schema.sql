CREATE TABLE `account` (
	`user_id` text PRIMARY KEY NOT NULL,
	`user` text NOT NULL,
	`organisation` text NOT NULL,
	`cursor` text,
	`last_synced_at` text,
	`pruned_at` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	`job_id` text
);
--> statement-breakpoint
CREATE INDEX `local_values_job_id_index` ON `local_values` (`job_id`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`item` text NOT NULL,
	`row_id` text NOT NULL,
	`job_id` text,
	`autosave_key` text,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`conflict` text,
	`is_retry_queued` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_row_id_index` ON `outbox` (`row_id`);--> statement-breakpoint
CREATE INDEX `outbox_job_id_index` ON `outbox` (`job_id`);--> statement-breakpoint
CREATE TABLE `photo_uploads` (
	`photo_id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`local_path` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`last_attempt_at` text
);
--> statement-breakpoint
CREATE TABLE `push_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`kind` text NOT NULL,
	`payload` text NOT NULL,
	`created_at` text NOT NULL,
	`is_shown` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `push_messages_created_at_index` ON `push_messages` (`created_at`);--> statement-breakpoint
CREATE INDEX `push_messages_is_shown_index` ON `push_messages` (`is_shown`,`created_at`);--> statement-breakpoint
CREATE TABLE `asset_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`job_id` text NOT NULL,
	`author_id` text NOT NULL,
	`job_version` integer NOT NULL,
	`lat` real,
	`lng` real,
	`asset_id` text NOT NULL,
	`result` text NOT NULL,
	`no_action_note` text,
	`checked_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `asset_checks_job_id_index` ON `asset_checks` (`job_id`);--> statement-breakpoint
CREATE TABLE `certificates` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`job_id` text NOT NULL,
	`number` text NOT NULL,
	`pdf_path` text NOT NULL,
	`published_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `certificates_jobId_unique` ON `certificates` (`job_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`job_id` text NOT NULL,
	`author_id` text NOT NULL,
	`job_version` integer,
	`lat` real,
	`lng` real,
	`step_answer_id` text,
	`asset_check_id` text,
	`action_id` text,
	`is_closing_evidence` integer NOT NULL,
	`taken_at` text NOT NULL,
	`remote_path` text
);
--> statement-breakpoint
CREATE INDEX `photos_job_id_index` ON `photos` (`job_id`);--> statement-breakpoint
CREATE INDEX `photos_action_id_index` ON `photos` (`action_id`) WHERE action_id is not null;--> statement-breakpoint
CREATE TABLE `remedial_actions` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`job_id` text NOT NULL,
	`author_id` text NOT NULL,
	`step_answer_id` text,
	`step_key` text,
	`asset_id` text,
	`description` text NOT NULL,
	`risk_level_id` text,
	`owner_user_id` text NOT NULL,
	`due` text NOT NULL,
	`status` text NOT NULL,
	`closed_at` text,
	`closed_by` text,
	`evidence_note` text,
	`created_at` text NOT NULL,
	`site_id` text NOT NULL,
	`task_type_id` text NOT NULL,
	`task_type_name` text NOT NULL,
	`step_prompt` text
);
--> statement-breakpoint
CREATE INDEX `remedial_actions_job_id_index` ON `remedial_actions` (`job_id`);--> statement-breakpoint
CREATE INDEX `remedial_actions_status_index` ON `remedial_actions` (`status`,`site_id`);--> statement-breakpoint
CREATE INDEX `remedial_actions_closed_at_index` ON `remedial_actions` (`closed_at`);--> statement-breakpoint
CREATE TABLE `signatures` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`job_id` text NOT NULL,
	`author_id` text NOT NULL,
	`job_version` integer NOT NULL,
	`lat` real,
	`lng` real,
	`kind` text NOT NULL,
	`signer_name` text NOT NULL,
	`svg_path` text NOT NULL,
	`signed_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `signatures_job_id_index` ON `signatures` (`job_id`);--> statement-breakpoint
CREATE TABLE `step_answers` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`job_id` text NOT NULL,
	`author_id` text NOT NULL,
	`job_version` integer NOT NULL,
	`lat` real,
	`lng` real,
	`step_id` text NOT NULL,
	`value` text NOT NULL,
	`risk_level_id` text,
	`note` text,
	`no_action_note` text,
	`answered_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `step_answers_job_id_index` ON `step_answers` (`job_id`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`site_id` text NOT NULL,
	`task_type_id` text NOT NULL,
	`assignee_user_id` text,
	`assignee_team_id` text,
	`schedule_id` text,
	`task_type_version` integer NOT NULL,
	`due` text NOT NULL,
	`status` text NOT NULL,
	`version` integer NOT NULL,
	`started_at` text,
	`start_lat` real,
	`start_lng` real,
	`first_signed_at` text,
	`submitted_at` text,
	`submitted_by` text,
	`no_location` integer NOT NULL,
	`score` real,
	`return_reason` text,
	`approved_at` text,
	`approved_by` text,
	`updated_at` text NOT NULL,
	`is_removed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `jobs_status_index` ON `jobs` (`status`,`due`);--> statement-breakpoint
CREATE INDEX `jobs_site_index` ON `jobs` (`site_id`,`task_type_id`,`first_signed_at`);--> statement-breakpoint
CREATE INDEX `jobs_schedule_index` ON `jobs` (`schedule_id`,`due`);--> statement-breakpoint
CREATE INDEX `jobs_approved_at_index` ON `jobs` (`approved_at`) WHERE approved_at is not null;--> statement-breakpoint
CREATE INDEX `jobs_removed_index` ON `jobs` (`id`) WHERE is_removed;--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`site_id` text NOT NULL,
	`task_type_id` text NOT NULL,
	`assignee_user_id` text,
	`assignee_team_id` text,
	`start` text NOT NULL,
	`rule` text NOT NULL,
	`n` integer,
	`until` text,
	`created_by` text NOT NULL,
	`archived_at` text
);
--> statement-breakpoint
CREATE TABLE `asset_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`archived_at` text,
	`task_type_id` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `assets` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`archived_at` text,
	`site_id` text NOT NULL,
	`task_type_id` text NOT NULL,
	`template_id` text,
	`name` text NOT NULL,
	`tag` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `assets_site_id_index` ON `assets` (`site_id`);--> statement-breakpoint
CREATE TABLE `risk_levels` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`archived_at` text,
	`label` text NOT NULL,
	`score` integer NOT NULL,
	`triggers_action` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`archived_at` text,
	`lat` real,
	`lng` real,
	`name` text NOT NULL,
	`customer_name` text NOT NULL,
	`address` text
);
--> statement-breakpoint
CREATE TABLE `step_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`task_type_id` text NOT NULL,
	`task_type_version` integer NOT NULL,
	`step_key` text NOT NULL,
	`order` integer NOT NULL,
	`prompt` text NOT NULL,
	`answer_kind` text NOT NULL,
	`required` integer NOT NULL,
	`min` real,
	`max` real,
	`unit` text,
	`allow_risk` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `step_templates_version_index` ON `step_templates` (`task_type_id`,`task_type_version`);--> statement-breakpoint
CREATE TABLE `task_types` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`archived_at` text,
	`name` text NOT NULL,
	`certificate_title` text NOT NULL,
	`version` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `teams` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`archived_at` text,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`is_pulled` integer DEFAULT false NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	`team_ids` text NOT NULL,
	`active` integer NOT NULL,
	`email` text
);
