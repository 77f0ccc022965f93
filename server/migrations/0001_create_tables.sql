CREATE TYPE "public"."point_status" AS ENUM('ok', 'warning', 'alarm');--> statement-breakpoint
CREATE TABLE "alarms" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"system_id" text NOT NULL,
	"point_id" text NOT NULL,
	"direction" text NOT NULL,
	"limit_value" double precision NOT NULL,
	"extreme_value" double precision NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"recovery_started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"acknowledged_by" text,
	"acknowledged_at" timestamp (3) with time zone,
	CONSTRAINT "alarms_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "alarms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"org_id" text NOT NULL,
	"user_id" text NOT NULL,
	"credential_version" integer NOT NULL,
	"redirect_uri" text NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "authorization_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "password_links" (
	"org_id" text NOT NULL,
	"user_id" text NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_links_org_id_user_id_pk" PRIMARY KEY("org_id","user_id"),
	CONSTRAINT "password_links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "password_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"org_id" text NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"redeemed_token_hash" text,
	CONSTRAINT "sessions_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"access_token_hash" text PRIMARY KEY NOT NULL,
	"access_token_expires_at" timestamp (3) with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"parent_token_hash" text,
	"org_id" text NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "token_pairs_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
ALTER TABLE "token_pairs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "documents" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"system_id" text NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"attachment_ref" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "documents_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "documents_attachment_ref_unique" UNIQUE("attachment_ref")
);
--> statement-breakpoint
ALTER TABLE "documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "event_counters" (
	"org_id" text PRIMARY KEY NOT NULL,
	"last_sequence_number" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "event_counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "events" (
	"org_id" text NOT NULL,
	"sequence_number" bigint NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"system_id" text NOT NULL,
	"system_status" text NOT NULL,
	"report_id" text,
	"alarm_id" text,
	"point_id" text,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"caused_by_user_id" text,
	"is_notification_suppressed" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_org_id_sequence_number_pk" PRIMARY KEY("org_id","sequence_number")
);
--> statement-breakpoint
ALTER TABLE "events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "push_registrations" (
	"org_id" text NOT NULL,
	"session_id" uuid NOT NULL,
	"device_token" text NOT NULL,
	"platform" text NOT NULL,
	"categories" text[] NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "push_registrations_org_id_session_id_pk" PRIMARY KEY("org_id","session_id")
);
--> statement-breakpoint
ALTER TABLE "push_registrations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"org_id" text NOT NULL,
	"user_id" text NOT NULL,
	"key" text NOT NULL,
	"operation" text NOT NULL,
	"resource_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_org_id_user_id_key_pk" PRIMARY KEY("org_id","user_id","key")
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" text PRIMARY KEY NOT NULL,
	"org_id" text NOT NULL,
	"key_hash" text NOT NULL,
	"scope" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "api_keys_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
ALTER TABLE "api_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "organizations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reading_rollups" (
	"org_id" text NOT NULL,
	"point_id" text NOT NULL,
	"bucket_start" timestamp (3) with time zone NOT NULL,
	"min" double precision NOT NULL,
	"max" double precision NOT NULL,
	"sum" double precision NOT NULL,
	"reading_count" integer NOT NULL,
	CONSTRAINT "reading_rollups_org_id_point_id_bucket_start_pk" PRIMARY KEY("org_id","point_id","bucket_start")
);
--> statement-breakpoint
ALTER TABLE "reading_rollups" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "readings" (
	"org_id" text NOT NULL,
	"point_id" text NOT NULL,
	"ts" timestamp (3) with time zone NOT NULL,
	"value" double precision NOT NULL,
	CONSTRAINT "readings_pk" PRIMARY KEY("point_id","org_id","ts")
);
--> statement-breakpoint
ALTER TABLE "readings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photos" (
	"org_id" text NOT NULL,
	"report_id" text NOT NULL,
	"id" text NOT NULL,
	"attachment_ref" uuid NOT NULL,
	"thumbnail_ref" uuid NOT NULL,
	"size_bytes" integer NOT NULL,
	"caption" text,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"created_by" text NOT NULL,
	"sort_index" integer NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "photos_org_id_report_id_id_pk" PRIMARY KEY("org_id","report_id","id"),
	CONSTRAINT "photos_attachment_ref_unique" UNIQUE("attachment_ref"),
	CONSTRAINT "photos_thumbnail_ref_unique" UNIQUE("thumbnail_ref")
);
--> statement-breakpoint
ALTER TABLE "photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reports" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"system_id" text NOT NULL,
	"type" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"title" text NOT NULL,
	"findings" text DEFAULT '' NOT NULL,
	"checklist" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"measurements" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"alarm_id" text,
	"created_by" text NOT NULL,
	"created_by_user_id" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"first_edited_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	"submitted_by" text,
	"submitted_at" timestamp (3) with time zone,
	"pdf_document_id" text,
	CONSTRAINT "reports_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "components" (
	"org_id" text NOT NULL,
	"system_id" text NOT NULL,
	"id" text NOT NULL,
	"sort_index" integer NOT NULL,
	"name" text NOT NULL,
	"component_type" text NOT NULL,
	"serial_number" text,
	"part_number" text,
	CONSTRAINT "components_org_id_system_id_id_pk" PRIMARY KEY("org_id","system_id","id")
);
--> statement-breakpoint
ALTER TABLE "components" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "points" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"system_id" text NOT NULL,
	"sort_index" integer NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"decimal_places" smallint NOT NULL,
	"warn_low" double precision,
	"warn_high" double precision,
	"alarm_low" double precision,
	"alarm_high" double precision,
	"latest_ts" timestamp (3) with time zone,
	"latest_value" double precision,
	"latest_status" "point_status",
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "points_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "points" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "systems" (
	"id" text PRIMARY KEY NOT NULL,
	"org_id" text NOT NULL,
	"name" text NOT NULL,
	"serial_number" text NOT NULL,
	"system_type" text NOT NULL,
	"install_date" date NOT NULL,
	"customer_name" text NOT NULL,
	"address_text" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"offline_detected_at" timestamp (3) with time zone,
	"offline_notified_at" timestamp (3) with time zone,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "systems_org_id_id_unique" UNIQUE("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "systems" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "unreferenced_files" (
	"attachment_ref" uuid PRIMARY KEY NOT NULL,
	"detected_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "unreferenced_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"password_hash" text,
	"credential_version" integer DEFAULT 0 NOT NULL,
	"disabled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "alarms" ADD CONSTRAINT "alarms_system_fk" FOREIGN KEY ("org_id","system_id") REFERENCES "public"."systems"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarms" ADD CONSTRAINT "alarms_point_fk" FOREIGN KEY ("org_id","point_id") REFERENCES "public"."points"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_links" ADD CONSTRAINT "password_links_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_session_fk" FOREIGN KEY ("org_id","session_id") REFERENCES "public"."sessions"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_system_fk" FOREIGN KEY ("org_id","system_id") REFERENCES "public"."systems"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_counters" ADD CONSTRAINT "event_counters_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_system_fk" FOREIGN KEY ("org_id","system_id") REFERENCES "public"."systems"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_registrations" ADD CONSTRAINT "push_registrations_session_fk" FOREIGN KEY ("org_id","session_id") REFERENCES "public"."sessions"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_report_fk" FOREIGN KEY ("org_id","report_id") REFERENCES "public"."reports"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_system_fk" FOREIGN KEY ("org_id","system_id") REFERENCES "public"."systems"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_creator_fk" FOREIGN KEY ("org_id","created_by_user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_alarm_fk" FOREIGN KEY ("org_id","alarm_id") REFERENCES "public"."alarms"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_pdf_document_fk" FOREIGN KEY ("org_id","pdf_document_id") REFERENCES "public"."documents"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "components" ADD CONSTRAINT "components_system_fk" FOREIGN KEY ("org_id","system_id") REFERENCES "public"."systems"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points" ADD CONSTRAINT "points_system_fk" FOREIGN KEY ("org_id","system_id") REFERENCES "public"."systems"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "systems" ADD CONSTRAINT "systems_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alarms_active_unique" ON "alarms" USING btree ("org_id","system_id","point_id") WHERE "alarms"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "alarms_history_index" ON "alarms" USING btree ("org_id","system_id","started_at","id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("org_id","user_id");--> statement-breakpoint
CREATE INDEX "token_pairs_session_index" ON "token_pairs" USING btree ("org_id","session_id");--> statement-breakpoint
CREATE INDEX "documents_system_index" ON "documents" USING btree ("org_id","system_id");--> statement-breakpoint
CREATE INDEX "reports_created_at_index" ON "reports" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_status_index" ON "reports" USING btree ("org_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_count_index" ON "reports" USING btree ("org_id","status","system_id","type");--> statement-breakpoint
CREATE INDEX "reports_system_index" ON "reports" USING btree ("org_id","system_id","submitted_at");--> statement-breakpoint
CREATE INDEX "reports_pdf_document_index" ON "reports" USING btree ("org_id","pdf_document_id");--> statement-breakpoint
CREATE INDEX "points_system_index" ON "points" USING btree ("org_id","system_id");--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "alarms" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("alarms"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("alarms"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "authorization_codes" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("authorization_codes"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("authorization_codes"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "password_links" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("password_links"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("password_links"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sessions" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("sessions"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("sessions"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "token_pairs" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("token_pairs"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("token_pairs"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "documents" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("documents"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("documents"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "event_counters" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("event_counters"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("event_counters"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "events" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("events"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("events"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "push_registrations" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("push_registrations"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("push_registrations"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "idempotency_keys" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("idempotency_keys"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("idempotency_keys"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "api_keys" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("api_keys"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("api_keys"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "organizations" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("organizations"."id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("organizations"."id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "reading_rollups" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("reading_rollups"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("reading_rollups"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "readings" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("readings"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("readings"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "photos" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("photos"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("photos"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "reports" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("reports"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("reports"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "components" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("components"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("components"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "points" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("points"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("points"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "systems" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("systems"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("systems"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "users" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("users"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("users"."org_id" = (select nullif(current_setting('app.org_id', true), '')));