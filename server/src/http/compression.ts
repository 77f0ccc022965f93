import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import { accepts } from 'hono/accepts';
import { createMiddleware } from 'hono/factory';

const MIN_COMPRESSED_BYTES = 1024;
/** Up to this size, compressing takes less time than scheduling it on the thread pool. */
const MAX_SYNCHRONOUS_BYTES = 65_536;

const gzipAsync = promisify(gzip);

/**
 * Compresses JSON bodies of at least `MIN_COMPRESSED_BYTES`. Hono's `compress` cannot see the size
 * of a JSON body, so it creates a gzip stream for every small one, which delays event delivery.
 */
export const compressJson = createMiddleware(async (context, next) => {
  await next();
  const { headers, status } = context.res;
  if (!headers.get('Content-Type')?.startsWith('application/json')) return;
  const encoding = accepts(context, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  if (encoding !== 'gzip') return;

  let body = new Uint8Array(await context.res.arrayBuffer());
  if (body.length >= MIN_COMPRESSED_BYTES) {
    body = body.length <= MAX_SYNCHRONOUS_BYTES ? gzipSync(body) : await gzipAsync(body);
    headers.set('Content-Encoding', 'gzip');
    headers.set('Vary', 'Accept-Encoding');
  }
  // Clearing the response first stops Hono from converting the new body to a stream.
  context.res = undefined;
  context.res = new Response(body, { status, headers });
});
