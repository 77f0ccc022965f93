import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAlarms } from '../../hooks/useAlarms';
import type { Alarm } from '../../networking/generated/api';
import { RADIUS, SPACING } from '../../theme/scales';
import { Button } from '../Button';
import { DetailSection } from '../DetailSection';
import { ListCard } from '../ListCard';
import { QueryNotice } from '../QueryNotice';
import { StartReportSheet } from '../reports/StartReportSheet';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { AlarmListItem } from './AlarmListItem';

interface AlarmHistoryProps {
  systemId: string;
  /** Omitted for the alarms of all the system's points. */
  pointId?: string;
}

export function AlarmHistory({ systemId, pointId }: AlarmHistoryProps) {
  const { data, failure, isOutdated, loadMore } = useAlarms(systemId, pointId);
  const [reportAlarm, setReportAlarm] = useState<Alarm>();
  const alarms = data?.items ?? [];
  const state = data?.isHistoryLoaded || alarms.length > 0 ? 'ready' : (failure ?? 'loading');

  return (
    <DetailSection title="Alarm history">
      {state === 'loading' && (
        <SkeletonGroup>
          <Skeleton height={40} borderRadius={RADIUS.tile} />
        </SkeletonGroup>
      )}
      {state !== 'loading' && alarms.length === 0 && (
        <QueryNotice
          state={state}
          subject="Alarms"
          emptyIcon="bell"
          emptyMessage={isOutdated ? 'No alarms saved on this phone' : 'No alarms so far'}
        />
      )}
      {alarms.length > 0 && (
        <ListCard>
          {alarms.map(alarm => (
            <AlarmListItem
              key={alarm.id}
              alarm={alarm}
              hasPointName={pointId === undefined}
              isOutdated={isOutdated}
              onStartReport={() => setReportAlarm(alarm)}
            />
          ))}
        </ListCard>
      )}
      {data?.hasMore && (
        <Button
          label="Show older alarms"
          variant="tonal"
          isCompact
          onPress={loadMore}
          style={styles.button}
        />
      )}
      <StartReportSheet
        systemId={systemId}
        alarm={reportAlarm}
        isVisible={reportAlarm !== undefined}
        onClose={() => setReportAlarm(undefined)}
      />
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
});
