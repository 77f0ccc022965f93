import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AlarmHistory } from '../../components/alarms/AlarmHistory';
import { NavigationHeader } from '../../components/NavigationHeader';
import { OfflineNotice } from '../../components/OfflineNotice';
import { getPointDisplay } from '../../components/points/pointDisplay';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePoints, useSystem } from '../../hooks/useSystems';
import type { MeasuringPoint } from '../../networking/generated/api';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/scales';
import { ChartCard } from './ChartCard';
import { LatestValue } from './LatestValue';

export function PointChartScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['PointChart']>) {
  const { systemId, pointId } = route.params;
  const { data: system, isOutdated: isSystemOutdated } = useSystem(systemId, { isLive: true });
  const pointsQuery = usePoints(systemId, { isLive: true });
  const point = pointsQuery.data?.find(({ id }) => id === pointId);
  // An outdated list can predate the point.
  const missingState = pointsQuery.failure ?? (pointsQuery.isOutdated ? 'loading' : 'notFound');
  const state = pointsQuery.data && !point ? missingState : pointsQuery.state;

  return (
    <ScreenLayout>
      <NavigationHeader title={point?.name ?? 'Chart'} subtitle={system?.name} />
      <OfflineNotice query={pointsQuery} />
      <QueryContent
        query={{ state, data: point }}
        subject="this measuring point"
        skeleton={<PointSkeleton />}>
        {data => (
          <PointDetails
            point={data}
            isOutdated={isSystemOutdated || pointsQuery.isOutdated || system?.status === 'offline'}
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

function PointDetails({ point, isOutdated }: { point: MeasuringPoint; isOutdated: boolean }) {
  const nowMs = useCurrentTime(time => time);
  const display = getPointDisplay(point, { isOutdated, nowMs });
  return (
    <ScreenScrollView refreshControl={<PullToRefresh />}>
      <LatestValue display={display} reading={point.latestReading} nowMs={nowMs} />
      <ChartCard point={point} latestTone={display.tone} nowMs={nowMs} />
      <AlarmHistory systemId={point.systemId} pointId={point.id} />
    </ScreenScrollView>
  );
}

function PointSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="40%" height={83} borderRadius={RADIUS.tile} />
      <Skeleton height={MIN_TOUCH_SIZE} />
      <Skeleton height={317} borderRadius={RADIUS.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
