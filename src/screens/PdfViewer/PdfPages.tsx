import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PdfFailure } from '../../device/pdfView';
import { useServices } from '../../hooks/useServices';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { ViewerFailure } from './ViewerFailure';

export interface PagePosition {
  pageNumber: number;
  pageCount: number;
}

interface PdfPagesProps {
  path: string;
  onPositionChange: (position: PagePosition) => void;
  onShare: () => void;
}

export function PdfPages({ path, onPositionChange, onShare }: PdfPagesProps) {
  const { PdfView } = useServices().device;
  const styles = useStyles(createStyles);
  const [failure, setFailure] = useState<PdfFailure | null>(null);
  // Scrolling and download progress render this component often; the native view needs neither.
  const pdfView = useMemo(
    () => (
      <PdfView
        path={path}
        onPageChange={(pageNumber, pageCount) => onPositionChange({ pageNumber, pageCount })}
        onError={setFailure}
      />
    ),
    [PdfView, path, onPositionChange],
  );

  if (failure) {
    return <ViewerFailure reason={failure} action={{ label: 'Share PDF', onPress: onShare }} />;
  }
  return <View style={styles.pages}>{pdfView}</View>;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    pages: { flex: 1, backgroundColor: colors.neutralContainer },
  });
