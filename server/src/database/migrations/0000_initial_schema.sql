CREATE TABLE "credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"certificate_prefix" text NOT NULL,
	"time_zone" text NOT NULL,
	"change_counter" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_attempts" (
	"email" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"first_attempt_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"auth_subject" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"team_ids" uuid[] NOT NULL,
	"former_team_ids" uuid[] NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"event_index" integer NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"job_id" uuid,
	"action" text NOT NULL,
	"user_id" uuid,
	"at" timestamp with time zone NOT NULL,
	"recorded_at" timestamp with time zone,
	"lat" double precision,
	"lng" double precision,
	"detail" json NOT NULL,
	CONSTRAINT "audit_events_id_org_id_pk" PRIMARY KEY("id","org_id")
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"sequence" integer NOT NULL,
	"number" text NOT NULL,
	"title" text NOT NULL,
	"site_name" text NOT NULL,
	"inspected_at" timestamp with time zone NOT NULL,
	"verdict" text NOT NULL,
	"outcome_summary" text NOT NULL,
	"pdf_path" text NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	CONSTRAINT "certificates_jobId_unique" UNIQUE("job_id"),
	CONSTRAINT "certificates_orgId_year_sequence_unique" UNIQUE("org_id","year","sequence")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name_key" text NOT NULL,
	"name" text NOT NULL,
	"portal_token" text NOT NULL,
	CONSTRAINT "customers_portalToken_unique" UNIQUE("portal_token"),
	CONSTRAINT "customers_orgId_nameKey_unique" UNIQUE("org_id","name_key")
);
--> statement-breakpoint
CREATE TABLE "asset_checks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"job_version" integer NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"asset_id" uuid NOT NULL,
	"result" text NOT NULL,
	"no_action_note" text,
	"checked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"job_version" integer,
	"lat" double precision,
	"lng" double precision,
	"step_answer_id" uuid,
	"asset_check_id" uuid,
	"action_id" uuid,
	"is_closing_evidence" boolean NOT NULL,
	"taken_at" timestamp with time zone NOT NULL,
	"remote_path" text
);
--> statement-breakpoint
CREATE TABLE "remedial_actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"step_answer_id" uuid,
	"step_key" text,
	"asset_id" uuid,
	"description" text NOT NULL,
	"risk_level_id" uuid,
	"owner_user_id" uuid NOT NULL,
	"due" date NOT NULL,
	"status" text NOT NULL,
	"closed_at" timestamp with time zone,
	"closed_by" uuid,
	"evidence_note" text,
	"created_at" timestamp with time zone NOT NULL,
	"site_id" uuid NOT NULL,
	"task_type_id" uuid NOT NULL,
	"task_type_name" text NOT NULL,
	"step_prompt" text
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"job_version" integer NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"kind" text NOT NULL,
	"signer_name" text NOT NULL,
	"svg_path" text NOT NULL,
	"signed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "step_answers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"job_version" integer NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"step_id" uuid NOT NULL,
	"value" text NOT NULL,
	"risk_level_id" uuid,
	"note" text,
	"no_action_note" text,
	"answered_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"site_id" uuid NOT NULL,
	"task_type_id" uuid NOT NULL,
	"assignee_user_id" uuid,
	"assignee_team_id" uuid,
	"former_assignee_ids" uuid[] NOT NULL,
	"schedule_id" uuid,
	"schedule_date" date,
	"task_type_version" integer NOT NULL,
	"due" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"version" integer NOT NULL,
	"started_at" timestamp with time zone,
	"start_lat" double precision,
	"start_lng" double precision,
	"first_signed_at" timestamp with time zone,
	"submitted_at" timestamp with time zone,
	"submitted_by" uuid,
	"no_location" boolean NOT NULL,
	"score" double precision,
	"return_reason" text,
	"approved_at" timestamp with time zone,
	"approved_by" uuid,
	"updated_at" timestamp with time zone NOT NULL,
	"deletion_cause" text
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"site_id" uuid NOT NULL,
	"task_type_id" uuid NOT NULL,
	"assignee_user_id" uuid,
	"assignee_team_id" uuid,
	"start" timestamp with time zone NOT NULL,
	"rule" text NOT NULL,
	"n" integer,
	"until" date,
	"created_by" uuid NOT NULL,
	"archived_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "overdue_announcements" (
	"job_id" uuid NOT NULL,
	"due" timestamp with time zone NOT NULL,
	CONSTRAINT "overdue_announcements_job_id_due_pk" PRIMARY KEY("job_id","due")
);
--> statement-breakpoint
CREATE TABLE "pending_sends" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"payload" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"claimed_at" timestamp with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"last_error" text
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"payload" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_registrations" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"registered_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"base_name" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "asset_templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"archived_at" timestamp with time zone,
	"task_type_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"archived_at" timestamp with time zone,
	"site_id" uuid NOT NULL,
	"task_type_id" uuid NOT NULL,
	"template_id" uuid,
	"name" text NOT NULL,
	"tag" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "risk_levels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"archived_at" timestamp with time zone,
	"label" text NOT NULL,
	"score" integer NOT NULL,
	"triggers_action" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"archived_at" timestamp with time zone,
	"name" text NOT NULL,
	"customer_name" text NOT NULL,
	"address" text,
	"lat" double precision,
	"lng" double precision
);
--> statement-breakpoint
CREATE TABLE "step_templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"task_type_id" uuid NOT NULL,
	"task_type_version" integer NOT NULL,
	"step_key" text NOT NULL,
	"order" integer NOT NULL,
	"prompt" text NOT NULL,
	"answer_kind" text NOT NULL,
	"required" boolean NOT NULL,
	"min" double precision,
	"max" double precision,
	"unit" text,
	"allow_risk" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_type_versions" (
	"task_type_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"certificate_title" text NOT NULL,
	CONSTRAINT "task_type_versions_task_type_id_version_pk" PRIMARY KEY("task_type_id","version")
);
--> statement-breakpoint
CREATE TABLE "task_types" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"archived_at" timestamp with time zone,
	"name" text NOT NULL,
	"certificate_title" text NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"archived_at" timestamp with time zone,
	"name" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asset_checks" ADD CONSTRAINT "asset_checks_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remedial_actions" ADD CONSTRAINT "remedial_actions_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remedial_actions" ADD CONSTRAINT "remedial_actions_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "step_answers" ADD CONSTRAINT "step_answers_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_task_type_id_task_types_id_fk" FOREIGN KEY ("task_type_id") REFERENCES "public"."task_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_assignee_user_id_users_id_fk" FOREIGN KEY ("assignee_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_assignee_team_id_teams_id_fk" FOREIGN KEY ("assignee_team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_schedule_id_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."schedules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_task_type_id_task_types_id_fk" FOREIGN KEY ("task_type_id") REFERENCES "public"."task_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_assignee_user_id_users_id_fk" FOREIGN KEY ("assignee_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_assignee_team_id_teams_id_fk" FOREIGN KEY ("assignee_team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "overdue_announcements" ADD CONSTRAINT "overdue_announcements_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_sends" ADD CONSTRAINT "pending_sends_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_registrations" ADD CONSTRAINT "push_registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asset_templates" ADD CONSTRAINT "asset_templates_task_type_id_task_types_id_fk" FOREIGN KEY ("task_type_id") REFERENCES "public"."task_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_task_type_id_task_types_id_fk" FOREIGN KEY ("task_type_id") REFERENCES "public"."task_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_template_id_asset_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."asset_templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "step_templates" ADD CONSTRAINT "step_templates_task_type_id_task_types_id_fk" FOREIGN KEY ("task_type_id") REFERENCES "public"."task_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_type_versions" ADD CONSTRAINT "task_type_versions_task_type_id_task_types_id_fk" FOREIGN KEY ("task_type_id") REFERENCES "public"."task_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_attempts_first_attempt_at_index" ON "password_attempts" USING btree ("first_attempt_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_org_id_change_number_index" ON "users" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "audit_events_job_id_index" ON "audit_events" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "audit_events_org_id_change_number_index" ON "audit_events" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "certificates_customer_id_index" ON "certificates" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "asset_checks_job_id_index" ON "asset_checks" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "photos_job_id_index" ON "photos" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "photos_action_id_index" ON "photos" USING btree ("action_id");--> statement-breakpoint
CREATE INDEX "remedial_actions_org_id_change_number_index" ON "remedial_actions" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "remedial_actions_job_id_index" ON "remedial_actions" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "remedial_actions_owner_user_id_status_index" ON "remedial_actions" USING btree ("owner_user_id","status");--> statement-breakpoint
CREATE INDEX "signatures_job_id_index" ON "signatures" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "step_answers_job_id_index" ON "step_answers" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "jobs_org_id_change_number_index" ON "jobs" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "jobs_org_id_due_index" ON "jobs" USING btree ("org_id","due");--> statement-breakpoint
CREATE INDEX "jobs_schedule_id_schedule_date_index" ON "jobs" USING btree ("schedule_id","schedule_date");--> statement-breakpoint
CREATE INDEX "jobs_overdue_index" ON "jobs" USING btree ("due") WHERE status in ('scheduled', 'in_progress') and deletion_cause is null;--> statement-breakpoint
CREATE INDEX "schedules_org_id_change_number_index" ON "schedules" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "push_messages_user_id_change_number_index" ON "push_messages" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "asset_templates_org_id_change_number_index" ON "asset_templates" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "assets_org_id_change_number_index" ON "assets" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "assets_site_id_index" ON "assets" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "risk_levels_org_id_change_number_index" ON "risk_levels" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "sites_org_id_change_number_index" ON "sites" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "step_templates_org_id_change_number_index" ON "step_templates" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "step_templates_task_type_id_task_type_version_index" ON "step_templates" USING btree ("task_type_id","task_type_version");--> statement-breakpoint
CREATE INDEX "task_types_org_id_change_number_index" ON "task_types" USING btree ("org_id","change_number");--> statement-breakpoint
CREATE INDEX "teams_org_id_change_number_index" ON "teams" USING btree ("org_id","change_number");