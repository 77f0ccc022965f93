import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../src/device/pdfView';
import type { Launch } from './launch';

/** Draws nothing, and judges a file by its uncompressed PDF markers. */
export function createFakePdfView({ disk }: Launch) {
  return function PdfView({ path, onPageChange, onError }: PdfViewProps) {
    const loadFile = useEffectEvent(() => {
      const content = disk.hasFile(path) ? new TextDecoder().decode(disk.readFile(path)) : '';
      if (!content.startsWith('%PDF-') || !content.includes('%%EOF')) onError('damaged');
      else if (content.includes('/Encrypt')) onError('passwordProtected');
      else onPageChange(1, content.match(/\/Type\s*\/Page\b/g)?.length ?? 1);
    });
    useEffect(() => loadFile(), [path]);

    return <View accessible role="document" aria-label="PDF pages" />;
  };
}
