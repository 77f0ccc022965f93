import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { useReport, useUnsentSubjects } from '../../hooks/useReports';
import { SAVE_FAILURE_MESSAGE } from '../../hooks/useSaveFailureSnackbar';
import { useSession } from '../../hooks/useSession';
import { useSystem } from '../../hooks/useSystems';
import type { UnsentAcknowledgement, UnsentReport } from '../../services/outbox/unsentSubjects';
import { getAlarmTitle } from '../alarms/alarmDisplay';
import { BottomSheet, useCloseSheet, type BottomSheetProps } from '../BottomSheet';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { describeDrafts } from '../photos/photoText';
import { ButtonRow } from './ButtonRow';
import { REPORT_TYPE_APPEARANCE } from './reportAppearance';
import { describeEntries, explainFailures, listFailureCodes } from './unsentWorkText';

const CHEVRON = <Icon name="chevron-right" size={12} color="onSurfaceVariant" />;

const joinLines = (...lines: (string | undefined)[]) => lines.filter(Boolean).join('\n');

export function UnsentWorkSheet(sheetProps: Pick<BottomSheetProps, 'isVisible' | 'onClose'>) {
  return (
    <BottomSheet
      {...sheetProps}
      title="Unsent work"
      subtitle="Kept on this phone until it has reached the server.">
      <UnsentSubjects />
    </BottomSheet>
  );
}

function UnsentSubjects() {
  const subjects = useUnsentSubjects();
  const drafts = useDraftPhotos();
  if (!subjects || !drafts) return null;
  const { reports, acknowledgements } = subjects;
  if (reports.length + acknowledgements.length + drafts.length === 0) {
    return <Notice icon="circle-check" tone="ok" message="Nothing is waiting to be sent" />;
  }
  return (
    <View>
      {reports.map(subject => (
        <UnsentReportRow key={subject.report.id} {...subject} />
      ))}
      {[...new Set(drafts.map(draft => draft.reportId))].map(reportId => (
        <DraftPhotosRow
          key={reportId}
          reportId={reportId}
          photoCount={drafts.filter(draft => draft.reportId === reportId).length}
        />
      ))}
      {acknowledgements.map(subject => (
        <UnsentAcknowledgementRow key={subject.entry.id} {...subject} />
      ))}
    </View>
  );
}

function UnsentReportRow({ report, entries }: UnsentReport) {
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const { reason } = explainFailures(listFailureCodes(entries));
  const isDiscarded = !reason && entries.some(entry => entry.operation.type === 'deleteReport');
  const openReport = () => navigation.navigate('ReportDetail', { reportId: report.id });
  return (
    <ListRow
      icon={reason ? 'circle-exclamation' : REPORT_TYPE_APPEARANCE[report.type].icon}
      tone={reason ? 'alarm' : 'primary'}
      title={report.title}
      subtitle={joinLines(report.systemName, `Not sent: ${describeEntries(entries)}`, reason)}
      trailing={!isDiscarded && CHEVRON}
      onPress={isDiscarded ? undefined : () => closeSheet(openReport)}
    />
  );
}

/** The only route to the drafts of a report that has been removed. */
function DraftPhotosRow({ reportId, photoCount }: { reportId: string; photoCount: number }) {
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const report = useReport(reportId, { isRefreshEnabled: false }).data;
  const openDrafts = () => navigation.navigate('AddPhotos', { reportId, source: 'drafts' });
  return (
    <ListRow
      icon="paperclip"
      title={report?.title ?? 'Removed report'}
      subtitle={joinLines(report?.systemName, describeDrafts(photoCount))}
      trailing={CHEVRON}
      onPress={() => closeSheet(openDrafts)}
    />
  );
}

function UnsentAcknowledgementRow({ entry, alarm }: UnsentAcknowledgement) {
  const { outbox } = useSession();
  const system = useSystem(entry.systemId, { isRefreshEnabled: false }).data;
  const [saveError, setSaveError] = useState<string>();
  const { reason, canRetry } = explainFailures(listFailureCodes([entry]));
  const createHandler = (changeEntries: (subjectId: string) => Promise<void>) => () =>
    void changeEntries(entry.subjectId).catch(() => setSaveError(SAVE_FAILURE_MESSAGE));
  return (
    <View>
      <ListRow
        icon={reason ? 'circle-exclamation' : 'bell'}
        tone={reason ? 'alarm' : 'primary'}
        title={alarm ? getAlarmTitle(alarm, true) : 'Past alarm'}
        subtitle={joinLines(
          system?.name,
          `Not sent: ${describeEntries([entry])}`,
          saveError ?? reason,
        )}
      />
      {reason !== '' && (
        <ButtonRow
          buttons={[
            canRetry && { label: 'Retry', onPress: createHandler(outbox.retryFailedEntries) },
            {
              label: 'Discard',
              variant: 'destructive',
              onPress: createHandler(outbox.discardFailedEntries),
            },
          ]}
        />
      )}
    </View>
  );
}
