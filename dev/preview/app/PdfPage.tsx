import type { PDFDocumentProxy } from 'pdfjs-dist';
import { memo, useEffect, useRef } from 'react';

/** Twice the displayed resolution stays sharp when zoomed; more would alias when not. */
const OVERSAMPLING_FACTOR = 2;
const A4_ASPECT_RATIO = 210 / 297;

async function renderCanvas(pdf: PDFDocumentProxy, pageNumber: number) {
  const page = await pdf.getPage(pageNumber);
  const width = innerWidth * devicePixelRatio * OVERSAMPLING_FACTOR;
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
    role: 'img',
    ariaLabel: `PDF page ${pageNumber}`,
  });
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
}

/** Holds a canvas only while it is on screen. */
export const PdfPage = memo(function PdfPage({ pdf, pageNumber }: PdfPageProps) {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let isVisible = false;
    const observer = new IntersectionObserver(entries => {
      isVisible = entries.at(-1)?.isIntersecting ?? false;
      if (!isVisible) return container.replaceChildren();
      renderCanvas(pdf, pageNumber).then(
        canvas => {
          container.style.aspectRatio = `${canvas.width} / ${canvas.height}`;
          if (isVisible) container.replaceChildren(canvas);
        },
        (error: Error) => container.replaceChildren(error.message),
      );
    });
    observer.observe(container);
    return () => observer.disconnect();
  }, [pdf, pageNumber]);

  return <div ref={containerRef} className="pdf-page" style={{ aspectRatio: A4_ASPECT_RATIO }} />;
});
