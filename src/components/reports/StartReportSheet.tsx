import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useReports } from '../../hooks/useReports';
import { useSaveFailureSnackbar } from '../../hooks/useSaveFailureSnackbar';
import { useSession } from '../../hooks/useSession';
import { useSystem, useSystems } from '../../hooks/useSystems';
import type { Alarm, ReportType } from '../../networking/generated/api';
import { SPACING } from '../../theme/scales';
import { formatDate } from '../../utils/timeFormat';
import { getAlarmTitle } from '../alarms/alarmDisplay';
import { BottomSheet, useCloseSheet, type BottomSheetProps } from '../BottomSheet';
import { DetailSection } from '../DetailSection';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { REPORT_TYPE_APPEARANCE } from './reportAppearance';
import { getReportProgress } from './reportCardModel';

const MAX_TITLE_LENGTH = 200;

const NEW_REPORT_OPTIONS = [
  { type: 'service', title: 'Service visit', description: 'Maintenance, calibration or a repair' },
  { type: 'installation', title: 'Installation', description: 'Commissioning new equipment' },
] as const;

interface ReportOrigin {
  systemId: string;
  alarm?: Alarm;
}

type StartReportSheetProps = ReportOrigin & Pick<BottomSheetProps, 'isVisible' | 'onClose'>;

const describeAlarm = (alarm: Alarm) => `Alarm: ${getAlarmTitle(alarm, true)}`;

export function StartReportSheet({ systemId, alarm, ...sheetProps }: StartReportSheetProps) {
  return (
    <BottomSheet {...sheetProps} title="Start a report" subtitle={alarm && describeAlarm(alarm)}>
      <ReportChoices systemId={systemId} alarm={alarm} />
    </BottomSheet>
  );
}

function ReportChoices({ systemId, alarm }: ReportOrigin) {
  const navigation = useNavigation();
  const { reportEditor } = useSession();
  // It runs only its last callback, so a double tap starts one report.
  const closeSheet = useCloseSheet();
  const showSaveFailure = useSaveFailureSnackbar();
  const listedSystems = useSystems({ isRefreshEnabled: false }).data;
  const system = useSystem(systemId).data ?? listedSystems?.find(({ id }) => id === systemId);
  const openReports = useReports({ systemId, status: 'open' }).data?.items ?? [];
  const editableReports = openReports.filter(report => !report.isSubmitQueued);
  if (!system) return null;

  const openReport = (reportId: string) => navigation.navigate('ReportDetail', { reportId });
  const startReport = (type: ReportType, defaultTitle: string) => {
    const alarmTitle = alarm && describeAlarm(alarm);
    const title = alarmTitle && alarmTitle.length <= MAX_TITLE_LENGTH ? alarmTitle : defaultTitle;
    reportEditor.startReport({ system, type, title, alarm }).then(openReport, showSaveFailure);
  };

  return (
    <View style={styles.sections}>
      {editableReports.length > 0 && (
        <DetailSection title="Continue an open report">
          {editableReports.map(report => (
            <ListRow
              key={report.id}
              icon={REPORT_TYPE_APPEARANCE[report.type].icon}
              title={report.title}
              subtitle={`${formatDate(report.createdAt)} · ${getReportProgress(report).text}`}
              trailing={<Icon name="chevron-right" size={12} color="onSurfaceVariant" />}
              onPress={() => closeSheet(() => openReport(report.id))}
              style={styles.row}
            />
          ))}
        </DetailSection>
      )}
      <DetailSection title="New report">
        {NEW_REPORT_OPTIONS.map(({ type, title, description }) => (
          <ListRow
            key={type}
            icon={REPORT_TYPE_APPEARANCE[type].icon}
            tone={editableReports.length > 0 ? 'neutral' : 'primary'}
            title={`${REPORT_TYPE_APPEARANCE[type].label} report`}
            subtitle={description}
            trailing={<Icon name="plus" size={13} color="onSurfaceVariant" />}
            onPress={() => closeSheet(() => startReport(type, title))}
            style={styles.row}
          />
        ))}
      </DetailSection>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { marginTop: -SPACING.md },
  row: { paddingVertical: SPACING.sm },
});
