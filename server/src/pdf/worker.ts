import { readFileSync } from 'node:fs';
import pdfmake, { type Content } from 'pdfmake';
import { createNote } from './elements.js';
import { CODE_POINT_STYLE, loadFonts } from './fonts.js';
import type { PdfDocument, PdfRenderer } from './renderer.js';
import { TABLE_LAYOUTS } from './tableLayouts.js';
import { COLORS, PAGE_MARGIN } from './theme.js';

const LOGO_URL = new URL('../../assets/logo.svg', import.meta.url);
const CODE_POINT_NOTE =
  'Characters that this document cannot show are printed as highlighted Unicode numbers. The original text is in the Doseline app.';

function createPageHeader(logoSvg: string, { documentType }: PdfDocument): Content {
  return {
    margin: [PAGE_MARGIN - 5, 30, PAGE_MARGIN, 0],
    columns: [
      { svg: logoSvg, width: 28 },
      { text: 'Doseline', fontSize: 14, bold: true, color: COLORS.primary, margin: [2, 7, 0, 0] },
      {
        text: documentType,
        bold: true,
        fontSize: 11,
        color: COLORS.secondaryText,
        alignment: 'right',
        marginTop: 10,
      },
    ],
  };
}

function createPageFooter(
  { reference, organization }: PdfDocument,
  pageNumber: number,
  pageCount: number,
): Content {
  return {
    margin: [PAGE_MARGIN, 18, PAGE_MARGIN, 0],
    fontSize: 8,
    color: COLORS.secondaryText,
    columns: [
      { text: `${reference} · Time zone: ${organization.timeZone}` },
      { text: `Page ${pageNumber} of ${pageCount}`, alignment: 'right', width: 70 },
    ],
  };
}

function createTaskHandler(): PdfRenderer {
  const logoSvg = readFileSync(LOGO_URL, 'utf8');
  const { filesByFamily, assignFonts } = loadFonts();
  const fontPaths = Object.values(filesByFamily).flatMap(files => Object.values(files));
  pdfmake.setFonts(filesByFamily);
  pdfmake.setTableLayouts(TABLE_LAYOUTS);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(path => fontPaths.includes(path));

  return async document => {
    const { documentType, organization, title } = document;
    const content: Content[] = [
      { text: organization.name, fontSize: 12, bold: true, color: COLORS.primary },
      {
        text: title,
        fontSize: title.length > 80 ? 15 : 21,
        bold: true,
        lineHeight: 1,
        margin: [0, 2, 0, 14],
      },
      ...document.content,
    ];
    if (assignFonts(content)) content.push(createNote(CODE_POINT_NOTE));
    const pdf = pdfmake.createPdf({
      info: {
        title,
        subject: documentType,
        author: organization.name,
        creator: 'Doseline',
        producer: 'Doseline',
      },
      language: 'en-GB',
      pageSize: 'A4',
      pageMargins: [PAGE_MARGIN, 78, PAGE_MARGIN, 54],
      defaultStyle: { font: 'Roboto', fontSize: 10, lineHeight: 1.15, color: COLORS.text },
      styles: { [CODE_POINT_STYLE]: { background: COLORS.outline } },
      header: () => createPageHeader(logoSvg, document),
      footer: (pageNumber, pageCount) => createPageFooter(document, pageNumber, pageCount),
      // Keeps a heading on the same page as the start of its section.
      pageBreakBefore: node => node.headlineLevel === 1 && node.startPosition.verticalRatio > 0.86,
      content,
      // pdfmake also accepts bytes, which its type declarations omit.
      images: document.images as Record<string, string> | undefined,
    });
    return new Uint8Array(await pdf.getBuffer());
  };
}

/** The entry point of the thread that `createPdfRenderer` starts. */
export default createTaskHandler();
