import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScanStatus } from '../../services/scanning/scanHandler';
import { SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeProvider';

const ICON_SIZE = 44;

const STATUS_TEXTS: Record<ScanStatus, { icon?: IconName; title: string; message: string }> = {
  checking: { title: 'Checking this system…', message: 'Looking it up in your account.' },
  notFound: {
    icon: 'triangle-exclamation',
    title: 'This system is not in your account',
    message: 'Scan another code to continue.',
  },
  unrecognized: {
    icon: 'qrcode',
    title: 'This is not a system code',
    message: 'Look for the system’s label.',
  },
  unreachable: {
    icon: 'cloud',
    title: 'This system is not on your phone',
    message: 'It cannot be checked without a connection.',
  },
  failed: {
    icon: 'triangle-exclamation',
    title: 'Could not check this system',
    message: 'Keep the code in view to try again.',
  },
};

export function ScanStatusCard({ status }: { status: ScanStatus }) {
  const { colors } = useTheme();
  const { icon, title, message } = STATUS_TEXTS[status];
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card style={styles.card}>
      {icon ? (
        <IconTile icon={icon} tone="warning" size={ICON_SIZE} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      )}
      <View accessible role="alert" style={styles.text}>
        <ThemedText variant="bodyMedium">{title}</ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {message}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
  text: { flex: 1 },
});
