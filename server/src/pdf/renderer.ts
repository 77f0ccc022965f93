import type { Content } from 'pdfmake';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import type { Organization } from './organization.js';

const WORKER_FILE_NAME = import.meta.url.endsWith('.ts') ? 'workerLoader.js' : 'worker.js';
const WORKER_IDLE_TIMEOUT_MS = 30_000;
/** V8 collects garbage sooner under low limits, which keeps the process under 512 MB. */
const WORKER_HEAP_LIMITS = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 };

/** It is copied to a worker thread, so it cannot contain functions. */
export interface PdfDocument {
  /** Such as "Service report"; printed at the top of every page. */
  documentType: string;
  organization: Organization;
  title: string;
  /** Printed at the bottom of every page. It must be ASCII, as ids are. */
  reference: string;
  /** Users' text must be in a `text` property, where `assignFonts` finds it. */
  content: Content[];
  /** The files that `image` properties in `content` name. */
  images?: Record<string, Uint8Array>;
}

export type PdfRenderer = (document: PdfDocument) => Promise<Uint8Array<ArrayBuffer>>;

/**
 * pdfmake is synchronous: on the main thread, a long document would delay alarm events by seconds.
 * A single worker thread bounds memory, and releases it when idle.
 */
export function createPdfRenderer(logger: Logger): PdfRenderer {
  const filename = new URL(WORKER_FILE_NAME, import.meta.url).href;
  const pool = new Piscina<PdfDocument, Uint8Array<ArrayBuffer>>({
    minThreads: 0,
    maxThreads: 1,
    resourceLimits: WORKER_HEAP_LIMITS,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
  pool.on('error', (error: unknown) => logger.error({ error }, 'PDF worker thread failed'));
  return document => pool.run(document, { filename });
}
