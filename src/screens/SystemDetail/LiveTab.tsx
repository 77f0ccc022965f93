import { FlashList } from '@shopify/flash-list';
import { AlarmHistory } from '../../components/alarms/AlarmHistory';
import { sortPointsWorstFirst } from '../../components/points/pointDisplay';
import { PointGridFallback } from '../../components/points/PointGridFallback';
import { pairPoints, PointTileRow } from '../../components/points/PointTileRow';
import { PullToRefresh } from '../../components/PullToRefresh';
import { useLivePoints } from '../../hooks/useLivePoints';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import type { System } from '../../networking/generated/api';

export function LiveTab({ system, isOutdated }: { system: System; isOutdated: boolean }) {
  const contentStyle = useScrollContentStyle();
  const { pointsQuery, pointContext } = useLivePoints({ system, isOutdated });
  return (
    <FlashList
      data={pairPoints(sortPointsWorstFirst(pointsQuery.data ?? []))}
      renderItem={({ item }) => <PointTileRow points={item} {...pointContext} />}
      ListEmptyComponent={<PointGridFallback state={pointsQuery.state} />}
      ListFooterComponent={<AlarmHistory systemId={system.id} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={contentStyle}
    />
  );
}
