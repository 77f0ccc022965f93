import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { ApiError } from './errors.js';

const MAX_BODY_BYTES = 1_000_000;
/** Fits 10,000 indented readings with ids of the maximum length. */
const MAX_READING_BATCH_BYTES = 4_000_000;

/** These operations stream their body and enforce their own file size limit. */
const UPLOAD_PATHS = [
  '/reports/:id/photos',
  '/platform/documents/:id',
  '/platform/reports/:id/close',
];

function createBodyLimit(maxSize: number) {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new ApiError(413, 'body_too_large', `body exceeds the limit of ${maxSize} bytes`);
    },
  });
}

const limitDefaultBody = createBodyLimit(MAX_BODY_BYTES);
const limitReadingBatch = createBodyLimit(MAX_READING_BATCH_BYTES);

export const limitBodySize = except(UPLOAD_PATHS, (context, next) => {
  // `bodyLimit` would construct a whole Fetch API request to find that there is no body.
  if (context.req.method === 'GET') return next();
  return context.req.path === '/platform/readings'
    ? limitReadingBatch(context, next)
    : limitDefaultBody(context, next);
});
