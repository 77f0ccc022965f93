import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState, type UIEvent } from 'react';
import type { PdfViewProps } from '../../../src/device/pdfView';
import type { Disk } from '../../fakes/disk';
import { PdfPage } from './PdfPage';

async function startLoading(disk: Disk, path: string) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = '/legacy/build/pdf.worker.min.mjs';
  return pdfjs.getDocument({
    // pdf.js transfers the buffer to its worker, so it gets a copy.
    data: new Uint8Array(disk.hasFile(path) ? disk.readFile(path) : []),
    cMapUrl: '/cmaps/',
    iccUrl: '/iccs/',
    standardFontDataUrl: '/standard_fonts/',
    wasmUrl: '/wasm/',
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
}

/** Renders with pdf.js. A double click zooms. */
export function createPdfView(disk: Disk) {
  function PdfDocument({ path, onPageChange, onError }: PdfViewProps) {
    const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
    const [isZoomed, setIsZoomed] = useState(false);
    const handleLoad = useEffectEvent((loadedPdf: PDFDocumentProxy) => {
      setPdf(loadedPdf);
      onPageChange(1, loadedPdf.numPages);
    });
    const handleError = useEffectEvent((error: Error) =>
      onError(error.name === 'PasswordException' ? 'passwordProtected' : 'damaged'),
    );

    useEffect(() => {
      let isMounted = true;
      const loadingTask = startLoading(disk, path);
      loadingTask
        .then(task => task.promise)
        .then(
          loadedPdf => isMounted && handleLoad(loadedPdf),
          (error: Error) => isMounted && handleError(error),
        );
      return () => {
        isMounted = false;
        void loadingTask.then(task => task.destroy());
      };
    }, [path]);

    if (!pdf) return <div className="pdf-view" />;
    const pageCount = pdf.numPages;

    function handleScroll({ currentTarget: view }: UIEvent<HTMLElement>): void {
      const scrollRatio = view.scrollTop / Math.max(view.scrollHeight - view.clientHeight, 1);
      onPageChange(Math.min(Math.floor(scrollRatio * pageCount) + 1, pageCount), pageCount);
    }

    return (
      <div
        className="pdf-view"
        role="document"
        aria-label="PDF pages"
        onScroll={handleScroll}
        onDoubleClick={() => setIsZoomed(!isZoomed)}>
        <div className="pdf-pages" style={{ width: isZoomed ? '200%' : '100%' }}>
          {Array.from({ length: pageCount }, (_, index) => (
            <PdfPage key={index} pdf={pdf} pageNumber={index + 1} />
          ))}
        </div>
      </div>
    );
  }

  return function PdfView(props: PdfViewProps) {
    return <PdfDocument key={props.path} {...props} />;
  };
}
