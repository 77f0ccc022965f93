import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { sortPointsWorstFirst } from '../../components/points/pointDisplay';
import { PointGridFallback } from '../../components/points/PointGridFallback';
import { pairPoints, PointTileRow } from '../../components/points/PointTileRow';
import { StatusBadge } from '../../components/StatusBadge';
import type { SystemRowProps } from '../../components/systems/SystemList';
import { describeOutdatedValues, describeSystemStatus } from '../../components/systems/systemText';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import { useLivePoints } from '../../hooks/useLivePoints';
import { SPACING } from '../../theme/scales';

/** A system with more points would push the next system's alarm far down the list. */
const MAX_TILE_COUNT = 8;

export const SystemDashboard = memo(function SystemDashboard({
  system,
  isVisible,
  isOutdated,
}: SystemRowProps) {
  const navigation = useNavigation();
  const { pointsQuery, pointContext } = useLivePoints({ system, isOutdated, isVisible });
  const points = sortPointsWorstFirst(pointsQuery.data ?? []);
  const note = describeOutdatedValues(system, pointsQuery, pointContext.nowMs);
  const openLiveTab = () =>
    navigation.navigate('SystemDetail', { systemId: system.id, tab: 'live' });

  return (
    <View>
      <TouchTarget
        aria-label={[describeSystemStatus(system, isOutdated), note].filter(Boolean).join('. ')}
        onPress={openLiveTab}
        style={styles.header}>
        <View style={styles.name}>
          <ThemedText variant="heading">{system.name}</ThemedText>
          {note !== null && (
            <ThemedText variant="caption" color="onSurfaceVariant">
              {note}
            </ThemedText>
          )}
        </View>
        <StatusBadge status={system.status} isOutdated={isOutdated} />
      </TouchTarget>
      {points.length === 0 && <PointGridFallback state={pointsQuery.state} />}
      {pairPoints(points.slice(0, MAX_TILE_COUNT)).map((pair, rowIndex) => (
        <PointTileRow key={rowIndex} points={pair} {...pointContext} />
      ))}
      {points.length > MAX_TILE_COUNT && (
        <Button
          label={`Show all ${points.length} values`}
          variant="tonal"
          isCompact
          onPress={openLiveTab}
          style={styles.button}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
  button: { marginBottom: SPACING.sm },
});
