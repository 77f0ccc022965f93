import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { OAUTH_CLIENT } from '../demo/signIn';
import { LOOPBACK_HOST, readVariable, ROOT_DIRECTORY } from './environment';
import { getLoopbackUrl } from './ports';
import type { NodeCommand, ProcessGroup } from './processGroup';

const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');

interface ApiServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  port: number;
  previewPort: number;
  host?: string;
  publicUrl?: string;
}

export function assertServerPackages(): void {
  if (!existsSync(join(SERVER_DIRECTORY, 'node_modules/.package-lock.json'))) {
    throw new Error('The server’s packages are missing: run `npm ci --prefix server`');
  }
}

function createServerCommand(
  commandArguments: string[],
  environment: NodeCommand['environment'],
): NodeCommand {
  return {
    name: `server/${commandArguments.join(' ')}`,
    nodeArguments: ['--import', 'tsx', ...commandArguments],
    directory: SERVER_DIRECTORY,
    environment,
  };
}

/** Returns a function that runs the server's CLI and resolves with its stdout. */
export function createCliRunner(processes: ProcessGroup, databaseUrl: string) {
  return (cliArguments: string[]) =>
    processes.runCommand(
      createServerCommand(['src/cli.ts', ...cliArguments], { DATABASE_URL: databaseUrl }),
    );
}

/** Migrates the database, starts the real server, and resolves with its URL. */
export async function startApiServer(processes: ProcessGroup, options: ApiServerOptions) {
  const { databaseUrl, port, previewPort, host = LOOPBACK_HOST } = options;
  const url = ['0.0.0.0', '::'].includes(host) ? getLoopbackUrl(port) : `http://${host}:${port}`;
  const previewRedirectUris = ['localhost', LOOPBACK_HOST].map(
    hostName => `http://${hostName}:${previewPort}/callback.html`,
  );
  await createCliRunner(processes, databaseUrl)(['migrate']);
  const command = createServerCommand(['src/main.ts'], {
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: String(port),
    PUBLIC_URL: options.publicUrl ?? url,
    STORAGE_DIRECTORY: options.storageDirectory,
    OAUTH_REDIRECT_URIS: [OAUTH_CLIENT.redirect_uri, ...previewRedirectUris].join(),
    LOG_LEVEL: readVariable('LOG_LEVEL') ?? 'error',
  });
  await processes.startService(command, `${url}/health`);
  return url;
}
