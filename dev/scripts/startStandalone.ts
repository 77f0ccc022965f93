import { startSimulator } from '../demo/simulator';
import { startInMemoryApi } from './inMemoryApi';
import { readFreePort } from './ports';
import { DEFAULT_PREVIEW_PORT, startPreviewServer } from './previewServer';
import { runStack } from './runStack';

void runStack(async processes => {
  const port = await readFreePort('PREVIEW_PORT', DEFAULT_PREVIEW_PORT);
  const { url: apiUrl, apiKeys } = await startInMemoryApi();

  startSimulator({ serverUrl: apiUrl, apiKeys });
  await startPreviewServer(processes, {
    port,
    apiUrl,
    apiKey: apiKeys.main,
    viteArguments: ['--mode', 'standalone'],
  });

  return { Preview: `http://localhost:${port}`, 'In-memory API': apiUrl };
});
