import { PDFDocument } from 'pdf-lib';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { PdfFailure, PdfViewProps } from '../../src/device/pdfView';
import type { Launch } from './launch';

/** Draws nothing. A file that contains "/Encrypt" counts as protected. */
export function createFakePdfView({ disk }: Launch) {
  async function readPageCount(path: string): Promise<number | PdfFailure> {
    const bytes = disk.readFile(path);
    if (new TextDecoder().decode(bytes).includes('/Encrypt')) return 'passwordProtected';
    return (await PDFDocument.load(bytes)).getPageCount();
  }

  return function PdfView({ path, onPageChange, onError }: PdfViewProps) {
    const reportResult = useEffectEvent((result: number | PdfFailure) =>
      typeof result === 'number' ? onPageChange(1, result) : onError(result),
    );
    useEffect(() => {
      readPageCount(path).then(
        result => reportResult(result),
        () => reportResult('damaged'),
      );
    }, [path]);

    return <View accessible role="document" aria-label="PDF pages" />;
  };
}
