import type { Content } from 'pdfmake';
import {
  createCaption,
  createGridRows,
  createHeading,
  getColumnWidth,
} from '../../../pdf/elements.js';
import { formatDateTime } from '../../../pdf/format.js';
import { CONTENT_WIDTH } from '../../../pdf/theme.js';
import type { ImageProcessor } from '../../photos/imageProcessor.js';
import type { ReportPhoto } from '../../photos/schemas.js';

/** Keeps the PDF under 15 MB, so that it can be sent by email. */
const MAX_TOTAL_IMAGE_BYTES = 13_000_000;
const MAX_SIDE_PIXELS = 1280;
const SIDE_REDUCTION_FACTOR = 0.75;
/** In points; two rows of portrait photos fit on a page. */
const MAX_PRINTED_HEIGHT = 285;
const GRID = { columnCount: 2, totalWidth: CONTENT_WIDTH, rowGap: 12 };

export type PrintedPhoto = ReportPhoto & { jpeg: Buffer };

/** Resizes one photo at a time, so that uploads do not queue behind a whole report. */
export async function loadPrintedPhotos(
  imageProcessor: ImageProcessor,
  photos: ReportPhoto[],
): Promise<PrintedPhoto[]> {
  const printedPhotos: PrintedPhoto[] = [];
  for (const photo of photos) {
    let sidePixels = MAX_SIDE_PIXELS;
    let jpeg: Buffer;
    do {
      jpeg = await imageProcessor.resizeImage(photo.attachmentRef, sidePixels);
      sidePixels = Math.round(sidePixels * SIDE_REDUCTION_FACTOR);
    } while (jpeg.length > MAX_TOTAL_IMAGE_BYTES / photos.length);
    printedPhotos.push({ ...photo, jpeg });
  }
  return printedPhotos;
}

export function createPhotoSection(photos: ReportPhoto[], timeZone: string): Content[] {
  const width = getColumnWidth(GRID);
  const cells = photos.map(({ attachmentRef, caption, takenAt }, index): Content => [
    {
      image: attachmentRef,
      fit: [width, MAX_PRINTED_HEIGHT],
      marginBottom: 4,
    },
    createCaption(`Photo ${index + 1} · ${formatDateTime(takenAt, timeZone)}`),
    { text: caption?.replace(/\s+/g, ' ') ?? '', fontSize: 9 },
  ]);
  const [firstRow, ...otherRows] = createGridRows(cells, GRID);
  if (!firstRow) return [];
  return [{ stack: [createHeading('Photos'), firstRow], unbreakable: true }, ...otherRows];
}
