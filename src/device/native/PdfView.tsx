import { Platform, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../pdfView';
import { convertPathToUri } from './fileUri';

const FIT_WIDTH = 0;
const MAX_SCALE = 6;

/** The library percent-decodes the URI in JavaScript and, on iOS, again in native code. */
function getSourceUri(path: string): string {
  const uri = convertPathToUri(path);
  return Platform.OS === 'ios' ? uri.replaceAll('%', '%25') : uri;
}

export function PdfView({ path, onPageChange, onError }: PdfViewProps) {
  return (
    <Pdf
      style={styles.document}
      source={{ uri: getSourceUri(path) }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={({ message }) =>
        onError(message.startsWith('Password required') ? 'passwordProtected' : 'damaged')
      }
    />
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
