import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { ButtonRow } from '../../../components/reports/ButtonRow';
import { StatusLine } from '../../../components/reports/StatusLine';
import { useSaveFailureSnackbar } from '../../../hooks/useSaveFailureSnackbar';
import { useSession } from '../../../hooks/useSession';
import type { LocalReport } from '../../../services/outbox/overlay';
import { AlertCard, QuotedText } from '../AlertCard';
import type { FindingsDraft } from './findingsDraft';
import { describeExcessLength, mergeFindings } from './findingsText';

export function FindingsConflict({ report, draft }: { report: LocalReport; draft: FindingsDraft }) {
  const { reportEditor } = useSession();
  const showSaveFailure = useSaveFailureSnackbar();
  const [keptVersion, setKeptVersion] = useState<'local' | 'server'>();
  const { serverFindings } = report;
  const localFindings = useStore(draft.store, state => state.text) ?? report.findings;
  const mergedFindings = mergeFindings(serverFindings, localFindings);
  const excessText = describeExcessLength(mergedFindings);
  const isKeepingLocal = keptVersion === 'local';

  function resolveConflict(findings: string) {
    reportEditor
      .resolveFindingsConflict(report.id, findings, serverFindings)
      .then(draft.clearText, showSaveFailure);
  }

  return (
    <AlertCard
      icon="code-compare"
      tone="warning"
      title="Someone else changed the findings"
      message="Choose what the report should say.">
      <QuotedText label="Their version" text={serverFindings} />
      <Button
        label="Keep both"
        isCompact
        isDisabled={excessText !== null}
        onPress={() => resolveConflict(mergedFindings)}
      />
      {excessText !== null && (
        <StatusLine
          icon="circle-info"
          text={`Together they are ${excessText}. Shorten yours to keep both.`}
        />
      )}
      <ButtonRow
        buttons={[
          {
            label: 'Keep mine',
            isDisabled: describeExcessLength(localFindings) !== null,
            onPress: () => setKeptVersion('local'),
          },
          { label: 'Keep theirs', onPress: () => setKeptVersion('server') },
        ]}
      />
      <ConfirmationSheet
        isVisible={keptVersion !== undefined}
        onClose={() => setKeptVersion(undefined)}
        title={isKeepingLocal ? 'Keep only your version?' : 'Keep only their version?'}
        message="The other version cannot be brought back."
        confirmLabel={isKeepingLocal ? 'Delete their version' : 'Delete my version'}
        isDestructive
        onConfirm={() => resolveConflict(isKeepingLocal ? localFindings : serverFindings)}
      />
    </AlertCard>
  );
}
