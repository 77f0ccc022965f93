import jsQR from 'jsqr';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

interface CanvasFactory {
  create(
    width: number,
    height: number,
  ): { canvas: HTMLCanvasElement; context: CanvasRenderingContext2D };
}

async function readPdf<Result>(
  bytes: Buffer,
  callback: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const document = await getDocument({ data: new Uint8Array(bytes) }).promise;
  return callback(document).finally(() => document.destroy());
}

/** Returns the text of all pages, with whitespace collapsed. pdf.js omits text outside a page. */
export function extractPdfText(bytes: Buffer): Promise<string> {
  return readPdf(bytes, async document => {
    let text = '';
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      const { items } = await (await document.getPage(pageNumber)).getTextContent();
      text +=
        items.map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join('') +
        ' ';
    }
    return text.replace(/\s+/g, ' ');
  });
}

/** Renders the first page and decodes its QR code. */
export function decodePdfQrCode(bytes: Buffer): Promise<string | undefined> {
  return readPdf(bytes, async document => {
    const page = await document.getPage(1);
    const viewport = page.getViewport({ scale: 2 });
    const { canvas, context } = (document.canvasFactory as CanvasFactory).create(
      viewport.width,
      viewport.height,
    );
    await page.render({ canvas, viewport }).promise;
    const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
    return jsQR.default(data, width, height)?.data;
  });
}
