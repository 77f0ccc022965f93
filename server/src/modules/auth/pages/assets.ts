import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { createRouter } from '../../../http/router.js';

const MEDIA_TYPE_BY_SPECIFIER = {
  '../../../../assets/hostedPage.css': 'text/css; charset=utf-8',
  '../../../../assets/logo.svg': 'image/svg+xml',
  '@fontsource/poppins/files/poppins-latin-400-normal.woff2': 'font/woff2',
  '@fontsource/poppins/files/poppins-latin-600-normal.woff2': 'font/woff2',
};

export function createAssetRouter() {
  const router = createRouter();
  for (const [specifier, mediaType] of Object.entries(MEDIA_TYPE_BY_SPECIFIER)) {
    const path = createRequire(import.meta.url).resolve(specifier);
    router.get(`/auth/assets/${basename(path)}`, async context =>
      context.body(await readFile(path), 200, {
        'Content-Type': mediaType,
        'Cache-Control': 'public, max-age=3600',
      }),
    );
  }
  return router;
}
