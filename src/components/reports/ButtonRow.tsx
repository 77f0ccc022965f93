import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/scales';
import { Button } from '../Button';

/** Compact buttons that share a line and wrap when they do not fit. `false` items are skipped. */
export function ButtonRow({ buttons }: { buttons: (ComponentProps<typeof Button> | false)[] }) {
  return (
    <View style={styles.row}>
      {buttons.map(
        props =>
          props && (
            <Button key={props.label} variant="tonal" isCompact style={styles.button} {...props} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
