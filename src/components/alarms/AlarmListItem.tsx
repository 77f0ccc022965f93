import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSaveFailureSnackbar } from '../../hooks/useSaveFailureSnackbar';
import { useCurrentUser, useSession } from '../../hooks/useSession';
import type { LocalAlarm } from '../../services/outbox/overlay';
import { SPACING } from '../../theme/scales';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { describeAlarmDetails, getAlarmTitle } from './alarmDisplay';

interface AlarmListItemProps {
  alarm: LocalAlarm;
  hasPointName: boolean;
  isOutdated: boolean;
  onStartReport: () => void;
}

export function AlarmListItem({
  alarm,
  hasPointName,
  isOutdated,
  onStartReport,
}: AlarmListItemProps) {
  const { outbox } = useSession();
  const showSaveFailure = useSaveFailureSnackbar();
  const isTechnician = useCurrentUser().role === 'technician';
  const details = useCurrentTime(nowMs => describeAlarmDetails(alarm, nowMs));
  const isActive = alarm.endedAt === null;
  const isAcknowledged = alarm.acknowledgedAt !== null;

  return (
    <View>
      <ListRow
        icon={isActive ? 'bell' : 'check'}
        tone={isActive && !isOutdated ? 'alarm' : 'neutral'}
        title={getAlarmTitle(alarm, hasPointName)}
        subtitle={details}
        action={
          isTechnician &&
          !isActive && (
            <IconButton
              icon="file-circle-plus"
              label="Report on this past alarm"
              variant="plain"
              onPress={onStartReport}
            />
          )
        }
      />
      {isTechnician && isActive && (
        <View style={styles.actions}>
          {/* Stays in position, or the second tap of a double tap would start a report. */}
          <Button
            label={isAcknowledged ? 'Acknowledged' : 'Acknowledge'}
            variant="tonal"
            isCompact
            isDisabled={isAcknowledged}
            onPress={() => void outbox.acknowledgeAlarm(alarm).catch(showSaveFailure)}
            style={styles.action}
          />
          <Button
            label="Start report"
            variant="tonal"
            isCompact
            onPress={onStartReport}
            style={styles.action}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.lg },
  action: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
