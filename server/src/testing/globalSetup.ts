import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../database/migrate.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
    temporaryDirectory: string;
  }
}

/** All test files share one migrated database; each test creates its own organisation. */
export default async function setUpTestRun(project: TestProject) {
  const { url, dropDatabase } = await createTemporaryDatabase();
  await migrateDatabase(url);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'doseline-test-'));
  project.provide('databaseUrl', url);
  project.provide('temporaryDirectory', temporaryDirectory);
  return async () => {
    await dropDatabase();
    await rm(temporaryDirectory, { recursive: true });
  };
}
