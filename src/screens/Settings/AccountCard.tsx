import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ThemedText } from '../../components/ThemedText';
import { useCurrentUser } from '../../hooks/useSession';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { formatInitials, ROLE_LABELS } from './settingsText';

export function AccountCard() {
  const { displayName, email, organizationName, role } = useCurrentUser();
  const styles = useStyles(createStyles);
  return (
    <Card>
      <View accessible style={styles.account}>
        <View aria-hidden style={styles.avatar}>
          <ThemedText variant="heading" color="primary" allowFontScaling={false}>
            {formatInitials(displayName)}
          </ThemedText>
        </View>
        <View style={styles.details}>
          <View style={styles.nameLine}>
            <ThemedText variant="heading" style={styles.name}>
              {displayName}
            </ThemedText>
            <Badge label={ROLE_LABELS[role]} />
          </View>
          <ThemedText variant="captionMedium">{organizationName}</ThemedText>
          <ThemedText variant="caption" color="onSurfaceVariant">
            {email}
          </ThemedText>
        </View>
      </View>
    </Card>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    account: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    avatar: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.primaryContainer,
    },
    details: { flex: 1 },
    nameLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
      marginBottom: 2,
    },
    name: { flexShrink: 1 },
  });
