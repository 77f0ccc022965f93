import { register } from 'tsx/esm/api';

// Used when the server runs from source: a worker thread does not inherit its TypeScript loader.
register();
const workerModule = await import('./worker.ts');

export default workerModule.default;
