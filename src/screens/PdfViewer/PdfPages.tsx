import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemedText } from '../../components/ThemedText';
import type { PdfFailure } from '../../device/pdfView';
import { useServices } from '../../hooks/useServices';
import type { Theme } from '../../theme/theme';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { useStyles } from '../../theme/useStyles';
import { ViewerFailure } from './ViewerFailure';

export function PdfPages({ path, onShare }: { path: string; onShare: () => void }) {
  const { PdfView } = useServices().device;
  const styles = useStyles(createStyles);
  const [counterText, setCounterText] = useState<string | null>(null);
  const [failure, setFailure] = useState<PdfFailure | null>(null);
  const updateCounter = useCallback(
    (pageNumber: number, pageCount: number) => setCounterText(`Page ${pageNumber} of ${pageCount}`),
    [],
  );
  // Scrolling and download progress render this component often; the native view needs neither.
  const pdfView = useMemo(
    () => <PdfView path={path} onPageChange={updateCounter} onError={setFailure} />,
    [PdfView, path, updateCounter],
  );

  if (failure) {
    return <ViewerFailure reason={failure} action={{ label: 'Share PDF', onPress: onShare }} />;
  }
  return (
    <View style={styles.pages}>
      {pdfView}
      {counterText !== null && (
        // Pages are white in both themes.
        <ThemeProvider colorScheme="light">
          <PageCounter text={counterText} />
        </ThemeProvider>
      )}
    </View>
  );
}

function PageCounter({ text }: { text: string }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.counter, { bottom }]}>
      <ThemedText variant="captionStrong" color="onInverseSurface">
        {text}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    pages: { flex: 1, backgroundColor: colors.neutralContainer },
    counter: {
      position: 'absolute',
      left: spacing.lg,
      marginBottom: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.inverseSurface,
      pointerEvents: 'none',
    },
  });
