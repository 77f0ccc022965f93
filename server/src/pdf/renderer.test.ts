import { expect, it } from 'vitest';
import { createLogger } from '../logger.js';
import { extractPdfText } from '../testing/pdfReader.js';
import { createPdfRenderer } from './renderer.js';

const renderPdf = createPdfRenderer(createLogger('silent'));

async function renderText(...content) {
  const organization = { id: 'acme', name: 'Acme Water', timeZone: 'UTC' };
  const document = {
    documentType: 'Report',
    organization,
    title: 'Visit',
    reference: 'R-1',
    content,
  };
  return extractPdfText(await renderPdf(document));
}

it('gives each concurrent caller its own document', async () => {
  const texts = await Promise.all([renderText('first'), renderText('second')]);

  expect(texts).toEqual([expect.stringContaining('first'), expect.stringContaining('second')]);
});

it('renders a document after one that failed', async () => {
  await expect(renderText({ image: 'data:image/jpeg;base64,AAAA' })).rejects.toThrow(
    'Invalid image',
  );

  expect(await renderText('second')).toContain('second');
});
