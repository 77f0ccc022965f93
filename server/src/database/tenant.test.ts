import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, inject, it } from 'vitest';
import { generateSecret } from '../http/secrets.js';
import { createTestOrganization } from '../testing/organizationFactory.js';
import { createPopulatedOrganization } from '../testing/populatedOrganization.js';
import { createSignInClient } from '../testing/signInClient.js';
import { createTemporaryDatabase, runMaintenanceStatement } from '../testing/temporaryDatabase.js';
import { dumpOrganization, listTenantTables } from '../testing/tenantTables.js';
import { startTestServer } from '../testing/testServer.js';
import { migrateDatabase } from './migrate.js';

/** These have no policy, which closes them to the tenant role. */
const OWNER_ONLY_TABLES = ['rate_limits', 'unreferenced_files'];

const POLICY_VIOLATION = { cause: { message: expect.stringContaining('row-level security') } };

/** Migrates a database as an owner with CREATEROLE, which is what a managed PostgreSQL provides. */
async function createNonSuperuserDatabase() {
  const { name, url, dropDatabase } = await createTemporaryDatabase();
  const password = generateSecret();
  afterAll(async () => {
    await dropDatabase();
    await runMaintenanceStatement(`drop role if exists ${name}`);
  });
  // From PostgreSQL 16, CREATEROLE alone cannot grant a role that another user created.
  await runMaintenanceStatement(`
    create role ${name} login createrole password '${password}' role current_user;
    grant doseline_tenant to ${name} with admin option;
    alter database ${name} owner to ${name}`);
  const ownerUrl = Object.assign(new URL(url), { username: name, password }).href;
  await migrateDatabase(ownerUrl);
  return ownerUrl;
}

async function createFixture(databaseUrl) {
  const server = await startTestServer({ DATABASE_URL: databaseUrl });
  const owner = await createPopulatedOrganization(server);
  const credentials = { email: `${owner.orgId}@example.com`, password: generateSecret() };
  await owner.platformClient.put('/platform/users/dana', {
    ...credentials,
    displayName: 'Dana',
    role: 'viewer',
  });
  await createSignInClient(server.url).requestCode(credentials);
  return {
    database: server.database,
    owner,
    other: await createTestOrganization(server),
    tables: await listTenantTables(server.database),
    rowsByTable: await dumpOrganization(server.database, owner.orgId),
  };
}

async function countAffectedRows({ tenant }, statement) {
  return (await tenant.runTransaction(transaction => transaction.execute(statement))).rowCount;
}

describe.each([
  ['the user of DATABASE_URL', await createFixture(inject('databaseUrl'))],
  ['an owner who is no superuser', await createFixture(await createNonSuperuserDatabase())],
])('connected as %s', (_title, { database, owner, other, tables, rowsByTable }) => {
  it('has row-level security on every table, and one policy unless it is owner-only', async () => {
    const { rows } = await database.execute(sql`
      select tablename as name, rowsecurity as "isEnabled", count(policyname)::int as "policyCount"
      from pg_tables left join pg_policies using (schemaname, tablename)
      where schemaname = 'public' group by tablename, rowsecurity`);

    expect(new Set(rows)).toEqual(
      new Set([
        ...tables.map(({ tableName }) => ({ name: tableName, isEnabled: true, policyCount: 1 })),
        ...OWNER_ONLY_TABLES.map(name => ({ name, isEnabled: true, policyCount: 0 })),
      ]),
    );
  });

  it('includes org_id in every foreign key, since their checks bypass policies', async () => {
    const { rows } = await database.execute(sql`
      select conname from pg_constraint
      where contype = 'f' and pg_get_constraintdef(oid) not like 'FOREIGN KEY (org_id%'`);

    expect(rows).toEqual([]);
  });

  describe.each(tables)('table $tableName', ({ tableName, orgIdColumn }) => {
    const table = sql.identifier(tableName);
    const column = sql.identifier(orgIdColumn);
    const isOwnerRow = sql`${column} = ${owner.orgId}`;

    it('shows rows to their organisation only', async () => {
      const statement = sql`select from ${table} where ${isOwnerRow}`;

      expect(await countAffectedRows(owner, statement)).toBeGreaterThan(0);
      expect(await countAffectedRows(other, statement)).toBe(0);
    });

    it.each([
      ['update', sql`update ${table} set ${column} = ${other.orgId} where ${isOwnerRow}`],
      ['delete', sql`delete from ${table} where ${isOwnerRow}`],
    ])("does not %s another organisation's rows", async (_command, statement) => {
      expect(await countAffectedRows(other, statement)).toBe(0);
    });

    it('rejects an insert into another organisation', async () => {
      const rowJson = JSON.stringify(rowsByTable[tableName][0]);
      const statement = sql`insert into ${table} select * from json_populate_record(null::${table}, ${rowJson})`;

      await expect(countAffectedRows(other, statement)).rejects.toMatchObject(POLICY_VIOLATION);
    });

    it('rejects moving a row to another organisation', async () => {
      const statement = sql`update ${table} set ${column} = ${other.orgId}`;

      await expect(countAffectedRows(owner, statement)).rejects.toMatchObject(POLICY_VIOLATION);
    });
  });
});
