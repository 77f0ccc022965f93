import { StyleSheet, View } from 'react-native';
import type { StoredQuery } from '../../hooks/useStoredQuery';
import { SPACING } from '../../theme/scales';
import { QueryNotice } from '../QueryNotice';
import { PointGridSkeleton } from './PointTileRow';

/** Replaces a system's tiles while it has none to show. */
export function PointGridFallback({ state }: Pick<StoredQuery<unknown>, 'state'>) {
  if (state === 'loading') {
    return <PointGridSkeleton />;
  }
  return (
    <View style={styles.notice}>
      <QueryNotice
        state={state}
        subject="Values"
        emptyIcon="gauge"
        emptyMessage="No measuring points set up yet"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.sm },
});
