-- Roles are cluster-wide: another database on this server may have created this one, or be creating it now.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'doseline_tenant') THEN
    CREATE ROLE doseline_tenant NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
DO $$
BEGIN
  GRANT doseline_tenant TO CURRENT_USER;
EXCEPTION WHEN unique_violation THEN NULL;
END $$;
--> statement-breakpoint
GRANT USAGE ON SCHEMA public TO doseline_tenant;
--> statement-breakpoint
-- Every table enables row-level security, so a table without a policy stays closed to this role.
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO doseline_tenant;
