-- With "value" in the index, a chart is an index-only scan, although a point's rows are spread over the table.
ALTER TABLE "readings"
  DROP CONSTRAINT "readings_pk",
  ADD CONSTRAINT "readings_pk" PRIMARY KEY ("point_id", "org_id", "ts") INCLUDE ("value");
--> statement-breakpoint
-- An index-only scan needs vacuumed pages, and charts read the newest ones. The default waits for 20 % growth.
ALTER TABLE "readings" SET (autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 100000);
--> statement-breakpoint
-- Ingest rewrites these rows constantly. Room for a second version of each allows heap-only updates, which touch no index.
ALTER TABLE "points" SET (fillfactor = 40);
