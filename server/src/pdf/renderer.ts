import { readFileSync } from 'node:fs';
import pdfmake, { type Content } from 'pdfmake';
import { createNote } from './elements.js';
import { CODE_POINT_STYLE, loadFonts } from './fonts.js';
import type { Organization } from './organization.js';
import { COLORS, PAGE_MARGIN } from './theme.js';

const LOGO_URL = new URL('../../assets/logo.svg', import.meta.url);
const CODE_POINT_NOTE =
  'Characters that this document cannot show are printed as highlighted Unicode numbers. The original text is in the Doseline app.';

export interface PdfDocument {
  /** Such as "Service report"; printed at the top of every page. */
  documentType: string;
  organization: Organization;
  title: string;
  /** Printed at the bottom of every page. It must be ASCII, as ids are. */
  reference: string;
  /** Users' text must be in a `text` property, where `assignFonts` finds it. */
  content: Content[];
}

export type PdfRenderer = (document: PdfDocument) => Promise<Uint8Array<ArrayBuffer>>;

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

export function createPdfRenderer(): PdfRenderer {
  const logoSvg = readFileSync(LOGO_URL, 'utf8');
  const { filesByFamily, assignFonts } = loadFonts();
  const fontPaths = Object.values(filesByFamily).flatMap(files => Object.values(files));
  pdfmake.setFonts(filesByFamily);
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
    });
    return new Uint8Array(await pdf.getBuffer());
  };
}
