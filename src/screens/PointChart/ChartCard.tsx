import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CompactTile } from '../../components/points/CompactTile';
import { QueryNotice } from '../../components/QueryNotice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { ThemedText } from '../../components/ThemedText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useReadingSeries } from '../../hooks/useSystems';
import type { ChartRange, MeasuringPoint } from '../../networking/generated/api';
import type { StatusTone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/scales';
import { formatDateTime } from '../../utils/timeFormat';
import { CHART_HEIGHT } from './chartGeometry';
import { LineChart } from './LineChart';
import { describeSeries, formatStatistics } from './seriesAnalysis';

const RANGE_OPTIONS = [
  { value: '1h', label: '1 h' },
  { value: '24h', label: '24 h' },
  { value: '7d', label: '7 d' },
] as const;

const PERIODS: Record<ChartRange, string> = {
  '1h': 'the last hour',
  '24h': 'the last 24 hours',
  '7d': 'the last 7 days',
};

interface ChartCardProps {
  point: MeasuringPoint;
  latestTone: StatusTone;
  nowMs: number;
}

export function ChartCard({ point, latestTone, nowMs }: ChartCardProps) {
  const isNarrowWindow = useIsNarrowWindow();
  const [range, setRange] = useState<ChartRange>('24h');
  const {
    state,
    data: series,
    failure,
    isOutdated,
  } = useReadingSeries(point.systemId, point.id, range);
  const buckets = series?.buckets ?? [];
  const statistics = formatStatistics(buckets, point);

  return (
    <>
      <SegmentedControl
        label="Time range"
        options={RANGE_OPTIONS}
        selectedValue={range}
        onSelect={setRange}
      />
      <Card style={styles.card}>
        {state === 'loading' && (
          <SkeletonGroup>
            <Skeleton height={CHART_HEIGHT} borderRadius={RADIUS.tile} />
          </SkeletonGroup>
        )}
        {state !== 'loading' && buckets.length === 0 && (
          <View style={styles.emptyChart}>
            <QueryNotice
              state={state}
              subject="Readings"
              emptyIcon="chart-line"
              emptyMessage={`No readings in ${PERIODS[range]}`}
            />
          </View>
        )}
        {series && buckets.length > 0 && (
          <LineChart
            series={series}
            point={point}
            spokenSummary={describeSeries(series, point, PERIODS[range])}
            latestTone={latestTone}
            isOutdated={isOutdated}
            nowMs={nowMs}
          />
        )}
        {/* A stored chart can be much older than the stored value above it. */}
        {series && failure && (
          <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
            Chart as of {formatDateTime(series.endTime, nowMs)}
          </ThemedText>
        )}
        <View style={styles.statistics}>
          <CompactTile name={isNarrowWindow ? 'Min' : 'Minimum'} valueText={statistics.minimum} />
          <CompactTile name={isNarrowWindow ? 'Avg' : 'Average'} valueText={statistics.average} />
          <CompactTile name={isNarrowWindow ? 'Max' : 'Maximum'} valueText={statistics.maximum} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginTop: SPACING.md },
  emptyChart: { height: CHART_HEIGHT, justifyContent: 'center' },
  statistics: { flexDirection: 'row', gap: SPACING.sm },
});
