import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { useSaveFailureSnackbar } from '../../../hooks/useSaveFailureSnackbar';
import { useIsOnline, useSession } from '../../../hooks/useSession';
import { hasFailed } from '../../../services/outbox/ordering';
import type { LocalReport } from '../../../services/outbox/overlay';
import { SPACING } from '../../../theme/scales';

function describeDelay({ unsentEntries }: LocalReport, isOnline: boolean): string {
  if (unsentEntries.some(hasFailed)) return 'Not submitted yet – see the problem below';
  return isOnline ? 'Submitting…' : 'Submits when you are back online';
}

export function QueuedSubmitNotice({ report }: { report: LocalReport }) {
  const { reportEditor } = useSession();
  const isOnline = useIsOnline();
  const showSaveFailure = useSaveFailureSnackbar();
  const canWithdraw = report.unsentEntries.some(
    entry => entry.operation.type === 'submitReport' && !entry.isAttempted,
  );

  function withdrawSubmit() {
    reportEditor.withdrawSubmit(report.id).catch(showSaveFailure);
  }

  return (
    <Notice
      icon="clock"
      tone="info"
      message={describeDelay(report, isOnline)}
      action={canWithdraw ? { label: 'Withdraw', onPress: withdrawSubmit } : undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
