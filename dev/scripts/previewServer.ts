import { getLoopbackUrl } from './ports';
import type { ProcessGroup } from './processGroup';

const VITE_COMMAND = [
  'node_modules/vite/bin/vite.js',
  '--config',
  'dev/preview/vite.config.mts',
  '--logLevel',
  'warn',
];

export const DEFAULT_PREVIEW_PORT = 5173;

interface PreviewOptions {
  port: number;
  apiUrl: string;
  /** Enables the control panel's calls to the platform API. */
  apiKey?: string;
  /** Holds Vite's cache and build, so that concurrent test runs share no files. */
  outputDirectory?: string;
  viteArguments?: string[];
}

/** Starts Vite as a proxy for `apiUrl`, and resolves with the preview's URL. */
export async function startPreviewServer(processes: ProcessGroup, options: PreviewOptions) {
  const { port, apiUrl, apiKey, outputDirectory, viteArguments = [] } = options;
  const url = getLoopbackUrl(port);
  await processes.startService(
    {
      name: 'Vite',
      nodeArguments: [...VITE_COMMAND, ...viteArguments, '--port', String(port)],
      environment: {
        PREVIEW_API_URL: apiUrl,
        PREVIEW_API_KEY: apiKey,
        PREVIEW_OUTPUT_DIRECTORY: outputDirectory,
      },
    },
    url,
  );
  return url;
}

export async function buildPreview(processes: ProcessGroup, outputDirectory: string) {
  await processes.runCommand({
    name: 'vite build',
    nodeArguments: [...VITE_COMMAND, 'build'],
    environment: { NODE_ENV: 'production', PREVIEW_OUTPUT_DIRECTORY: outputDirectory },
  });
}
