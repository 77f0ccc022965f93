import { join, resolve } from 'node:path';
import { seedDemoData } from '../demo/seed';
import { startSimulator } from '../demo/simulator';
import { assertServerPackages, createCliRunner, startApiServer } from './apiServer';
import { prepareDevelopmentDatabase } from './developmentDatabase';
import { LOOPBACK_HOST, readVariable, ROOT_DIRECTORY } from './environment';
import { getLoopbackUrl, readFreePort } from './ports';
import { DEFAULT_PREVIEW_PORT, startPreviewServer } from './previewServer';
import type { ProcessGroup } from './processGroup';
import { runStack } from './runStack';

const DATA_DIRECTORY = resolve(ROOT_DIRECTORY, '.dev-data');

function startMetro(processes: ProcessGroup, port: number, host = LOOPBACK_HOST): Promise<void> {
  // Metro listens on every interface by default, which only a physical iPhone needs.
  const hostArguments = host === LOOPBACK_HOST ? ['--host', host] : [];
  const nodeArguments = [
    'node_modules/react-native/cli.js',
    'start',
    '--no-interactive',
    '--port',
    String(port),
    ...hostArguments,
  ];
  return processes.startService({ name: 'Metro', nodeArguments }, `${getLoopbackUrl(port)}/status`);
}

void runStack(async processes => {
  assertServerPackages();
  const host = readVariable('HOST');
  const port = await readFreePort('PORT', 3000);
  const previewPort = await readFreePort('PREVIEW_PORT', DEFAULT_PREVIEW_PORT);
  const metroPort = await readFreePort('RCT_METRO_PORT', 8081);
  const databaseUrl = await prepareDevelopmentDatabase(DATA_DIRECTORY);

  console.log('Starting the server…');
  const serverUrl = await startApiServer(processes, {
    databaseUrl,
    storageDirectory: join(DATA_DIRECTORY, 'storage'),
    host,
    port,
    previewPort,
    publicUrl: host && readVariable('DOSELINE_SERVER_URL'),
  });
  console.log('Loading the demo data…');
  const apiKeys = await seedDemoData({
    serverUrl,
    runCli: createCliRunner(processes, databaseUrl),
  });
  startSimulator({ serverUrl, apiKeys });
  await Promise.all([
    startPreviewServer(processes, { port: previewPort, apiUrl: serverUrl, apiKey: apiKeys.main }),
    startMetro(processes, metroPort, host),
  ]);

  return {
    Preview: `http://localhost:${previewPort}`,
    API: serverUrl,
    Metro: getLoopbackUrl(metroPort),
  };
});
