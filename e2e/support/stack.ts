import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { assertServerPackages, startApiServer } from '../../dev/scripts/apiServer';
import { findFreePort, getLoopbackUrl } from '../../dev/scripts/ports';
import { createDatabase, getDatabaseUrl, runSql } from '../../dev/scripts/postgres';
import { buildPreview, startPreviewServer } from '../../dev/scripts/previewServer';
import { createProcessGroup } from '../../dev/scripts/processGroup';
import { getChromiumOptions } from './chromium';

export interface StackAddresses {
  serverUrl: string;
  previewUrl: string;
  databaseUrl: string;
}

/** Starts one server on a temporary database, and serves a production build of the preview. */
export async function startStack() {
  assertServerPackages();
  getChromiumOptions();
  const databaseName = `doseline_e2e_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  const directory = await mkdtemp(join(tmpdir(), 'doseline-e2e-'));
  const processes = createProcessGroup();

  async function stopStack(): Promise<void> {
    await processes.stopAll();
    await runSql(`drop database ${databaseName} with (force)`);
    await rm(directory, { recursive: true });
  }

  try {
    const outputDirectory = join(directory, 'preview');
    await buildPreview(processes, outputDirectory);
    const [port, previewPort] = await Promise.all([findFreePort(), findFreePort()]);
    const databaseUrl = getDatabaseUrl(databaseName);
    const storageDirectory = join(directory, 'storage');
    const [serverUrl, previewUrl] = await Promise.all([
      startApiServer(processes, { databaseUrl, storageDirectory, port, previewPort }),
      startPreviewServer(processes, {
        port: previewPort,
        apiUrl: getLoopbackUrl(port),
        outputDirectory,
        viteArguments: ['preview'],
      }),
    ]);
    const addresses: StackAddresses = { serverUrl, previewUrl, databaseUrl };
    return { addresses, stopStack };
  } catch (error) {
    await stopStack();
    throw error;
  }
}
