import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCurrentUser, useSession } from '../../hooks/useSession';
import type { LocalAlarm } from '../../services/outbox/overlay';
import { SPACING } from '../../theme/scales';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { useSnackbar } from '../Snackbar';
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
  const showSnackbar = useSnackbar();
  const isTechnician = useCurrentUser().role === 'technician';
  const details = useCurrentTime(nowMs => describeAlarmDetails(alarm, nowMs));
  const isActive = alarm.endedAt === null;

  function acknowledgeAlarm() {
    outbox
      .acknowledgeAlarm(alarm)
      .catch(() => showSnackbar('Could not save the acknowledgement. Try again.'));
  }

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
          {alarm.acknowledgedAt === null && (
            <Button
              label="Acknowledge"
              variant="tonal"
              isCompact
              onPress={acknowledgeAlarm}
              style={styles.action}
            />
          )}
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
