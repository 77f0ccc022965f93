CREATE TABLE "sessions" (
	"org_id" text NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"access_token_hash" text PRIMARY KEY NOT NULL,
	"access_token_expires_at" timestamp (3) with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"org_id" text NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "token_pairs_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
ALTER TABLE "token_pairs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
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
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "systems_org_id_id_unique" UNIQUE("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "systems" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"password_hash" text,
	"disabled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_session_fk" FOREIGN KEY ("org_id","session_id") REFERENCES "public"."sessions"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "components" ADD CONSTRAINT "components_system_fk" FOREIGN KEY ("org_id","system_id") REFERENCES "public"."systems"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points" ADD CONSTRAINT "points_system_fk" FOREIGN KEY ("org_id","system_id") REFERENCES "public"."systems"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "systems" ADD CONSTRAINT "systems_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("org_id","user_id");--> statement-breakpoint
CREATE INDEX "token_pairs_session_index" ON "token_pairs" USING btree ("org_id","session_id");--> statement-breakpoint
CREATE INDEX "points_system_index" ON "points" USING btree ("org_id","system_id");--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sessions" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("sessions"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("sessions"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "token_pairs" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("token_pairs"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("token_pairs"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "api_keys" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("api_keys"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("api_keys"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "organizations" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("organizations"."id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("organizations"."id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "components" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("components"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("components"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "points" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("points"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("points"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "systems" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("systems"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("systems"."org_id" = (select nullif(current_setting('app.org_id', true), '')));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "users" AS PERMISSIVE FOR ALL TO "doseline_tenant" USING ("users"."org_id" = (select nullif(current_setting('app.org_id', true), ''))) WITH CHECK ("users"."org_id" = (select nullif(current_setting('app.org_id', true), '')));