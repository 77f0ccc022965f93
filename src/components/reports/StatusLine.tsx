import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { Icon, type IconName } from '../Icon';
import { ThemedText } from '../ThemedText';

export interface StatusLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function StatusLine({ icon, text, color = 'onSurfaceVariant' }: StatusLineProps) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={12} color={color} />
      <ThemedText variant="caption" color={color} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  text: { flexShrink: 1 },
});
