import type { Database } from '../database/client.js';

/** Lists the tables that have an organisation column, from the catalog. */
export async function listTenantTables(database: Database) {
  const { rows } = await database.$client.query<{ tableName: string; orgIdColumn: string }>(`
    select table_name as "tableName", column_name as "orgIdColumn"
    from information_schema.columns
    where table_schema = 'public'
      and (column_name = 'org_id' or (table_name, column_name) = ('organizations', 'id'))
    order by table_name`);
  return rows;
}

/** Returns every row of an organisation by table name, bypassing row-level security. */
export async function dumpOrganization(database: Database, orgId: string) {
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { tableName, orgIdColumn } of await listTenantTables(database)) {
    const { rows } = await database.$client.query<{ content: unknown }>(
      `select to_jsonb(source) as content from ${tableName} source where ${orgIdColumn} = $1 order by 1`,
      [orgId],
    );
    rowsByTable[tableName] = rows.map(row => row.content);
  }
  return rowsByTable;
}
