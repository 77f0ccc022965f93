import { useStore } from 'zustand';
import { Card } from '../../../components/Card';
import { DetailSection } from '../../../components/DetailSection';
import { ThemedText } from '../../../components/ThemedText';
import { FindingsConflict } from './FindingsConflict';
import { hasUnsavedText } from './findingsDraft';
import { FindingsField, type FindingsFieldProps } from './FindingsField';
import { hasFindingsConflict } from './findingsText';
import { UnsavedFindingsGuard } from './UnsavedFindingsGuard';

export function FindingsSection({
  isEditable,
  ...fieldProps
}: FindingsFieldProps & { isEditable: boolean }) {
  const { report, draft } = fieldProps;
  // The field holds the only copy of unsaved text, so it stays when the report becomes read-only.
  const isUnsaved = useStore(draft.store, hasUnsavedText);
  const hasConflict = hasFindingsConflict(report);
  const findings = report.findings.trim();
  return (
    <DetailSection title={hasConflict ? 'Findings · your version' : 'Findings'}>
      {isEditable || isUnsaved ? (
        <FindingsField {...fieldProps} />
      ) : (
        <Card>
          <ThemedText selectable color={findings ? 'onSurface' : 'onSurfaceVariant'}>
            {findings || 'No findings recorded'}
          </ThemedText>
        </Card>
      )}
      {hasConflict && <FindingsConflict report={report} draft={draft} />}
      <UnsavedFindingsGuard isUnsaved={isUnsaved} />
    </DetailSection>
  );
}
