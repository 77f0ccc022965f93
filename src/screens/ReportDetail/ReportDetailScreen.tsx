import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { AddPhotoButton } from '../../components/photos/AddPhotoButton';
import { QueryContent } from '../../components/QueryContent';
import { REPORT_TYPE_APPEARANCE } from '../../components/reports/reportAppearance';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useReport } from '../../hooks/useReports';
import { useCurrentUser, useSession } from '../../hooks/useSession';
import { canEditReport } from '../../services/outbox/reportRules';
import { RADIUS, SPACING } from '../../theme/scales';
import { DiscardReportButton } from './DiscardReportButton';
import { createFindingsDraft } from './findings/findingsDraft';
import { ReportBody } from './ReportBody';
import { QueuedSubmitNotice } from './submission/QueuedSubmitNotice';
import { SubmitSheet } from './submission/SubmitSheet';
import { useSubmitRequest } from './submission/useSubmitRequest';

type RouteParameters = ReactNavigation.RootParamList['ReportDetail'];

export function ReportDetailScreen({ route }: StaticScreenProps<RouteParameters>) {
  return <ReportDetail key={route.params.reportId} {...route.params} />;
}

function ReportDetail({ reportId }: RouteParameters) {
  const { reportEditor } = useSession();
  const user = useCurrentUser();
  const query = useReport(reportId);
  const report = query.state === 'ready' ? query.data : undefined;
  const isEditable = report !== undefined && canEditReport(report, user);
  const [draft] = useState(() =>
    createFindingsDraft((findings, previousFindings) =>
      reportEditor.editFindings(reportId, findings, previousFindings),
    ),
  );
  const { requestSubmit, errorMessage, sheetProps } = useSubmitRequest(report, draft);
  // Above the keyboard, a small phone has no room for the action bar and the notices.
  const isTyping = useIsKeyboardVisible();
  const hasActions = isEditable && !isTyping;

  return (
    <ScreenLayout
      actionBar={
        hasActions && (
          <>
            <AddPhotoButton report={report} />
            <Button label="Submit" onPress={() => void requestSubmit()} style={styles.action} />
          </>
        )
      }>
      <NavigationHeader
        title={report ? `${REPORT_TYPE_APPEARANCE[report.type].label} report` : 'Report'}
        actions={
          isTyping ? (
            <IconButton
              icon="check"
              label="Done"
              color="primary"
              onPress={() => Keyboard.dismiss()}
            />
          ) : (
            isEditable && <DiscardReportButton report={report} />
          )
        }
      />
      {report?.isSubmitQueued ? (
        <QueuedSubmitNotice report={report} />
      ) : (
        !isTyping && <OfflineNotice query={query} />
      )}
      <QueryContent query={query} subject="this report" skeleton={<ReportSkeleton />}>
        {data => <ReportBody report={data} draft={draft} isEditable={isEditable} />}
      </QueryContent>
      {hasActions && errorMessage !== null && (
        <Notice
          icon="circle-exclamation"
          tone="alarm"
          message={errorMessage}
          style={styles.error}
        />
      )}
      {isEditable && <SubmitSheet report={report} {...sheetProps} />}
    </ScreenLayout>
  );
}

function ReportSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={102} borderRadius={RADIUS.card} />
      <Skeleton width="25%" height={17} />
      <Skeleton height={98} borderRadius={RADIUS.card} />
      <Skeleton width="40%" height={17} />
      <Skeleton height={146} borderRadius={RADIUS.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 2, flexShrink: 1 },
  error: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  skeleton: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
