import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MeasuringPoint } from '../../networking/generated/api';
import { RADIUS } from '../../theme/scales';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { getPointDisplay, type PointContext } from './pointDisplay';
import { POINT_TILE_HEIGHT, PointTile } from './PointTile';

type PointPair = readonly [MeasuringPoint, MeasuringPoint | undefined];

export function pairPoints(points: readonly MeasuringPoint[]): PointPair[] {
  return points.flatMap((point, index) =>
    index % 2 === 0 ? [[point, points[index + 1]] as const] : [],
  );
}

interface PointTileRowProps extends PointContext {
  points: PointPair;
}

export function PointTileRow({ points, ...context }: PointTileRowProps) {
  return (
    <View style={styles.row}>
      {points.map((point, columnIndex) => (
        // Keyed by column, so that a recycled row reuses its views.
        <View key={columnIndex} style={styles.column}>
          {point && <PointTile {...getPointDisplay(point, context)} />}
        </View>
      ))}
    </View>
  );
}

export function PointGridSkeleton({ header }: { header?: ReactNode }) {
  return (
    <SkeletonGroup>
      {header}
      {[0, 1].map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton flex={1} height={POINT_TILE_HEIGHT} borderRadius={RADIUS.card} />
          <Skeleton flex={1} height={POINT_TILE_HEIGHT} borderRadius={RADIUS.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingBottom: 10 },
  column: { flex: 1 },
});
