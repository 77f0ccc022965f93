import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { Card } from './Card';

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `ListCard` as an item of a virtualized list. */
export function ListCardCell({ isFirst, isLast, children }: ListCardCellProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    card: { paddingVertical: 0 },
    divider: { borderTopWidth: 1, borderTopColor: colors.outline },
    cell: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
    firstCell: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  });
