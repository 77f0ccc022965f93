import type { StatusLineProps } from '../../../components/reports/StatusLine';
import { SAVE_FAILURE_MESSAGE } from '../../../hooks/useSaveFailureSnackbar';
import type { LocalReport } from '../../../services/outbox/overlay';
import { MAX_FINDINGS_LENGTH } from '../../../services/outbox/reportRules';
import { formatCount } from '../../../utils/numberFormat';
import type { FindingsDraftState } from './findingsDraft';

export function hasFindingsConflict({ status, unsentEntries }: LocalReport): boolean {
  return (
    status === 'open' && unsentEntries.some(entry => entry.failureCode === 'findings_conflict')
  );
}

/** Joins both texts. The leading lines that they share appear once. */
export function mergeFindings(serverFindings: string, localFindings: string): string {
  const serverLines = serverFindings.split('\n');
  const localLines = localFindings.split('\n');
  const differenceIndex = localLines.findIndex((line, index) => line !== serverLines[index]);
  const localSuffix = differenceIndex === -1 ? '' : localLines.slice(differenceIndex).join('\n');
  return [serverFindings.trimEnd(), localSuffix.trim()].filter(Boolean).join('\n\n');
}

/** "12 characters too long", or null within the limit. */
export function describeExcessLength(text: string): string | null {
  const excessLength = text.length - MAX_FINDINGS_LENGTH;
  return excessLength > 0 ? `${formatCount(excessLength, 'character')} too long` : null;
}

export function getSaveStatus(
  report: LocalReport,
  { text, status }: FindingsDraftState,
): StatusLineProps {
  const excessText = describeExcessLength(text ?? '');
  if (excessText || status === 'failed') {
    const message = excessText
      ? `${excessText}. Shorten the text to save it.`
      : SAVE_FAILURE_MESSAGE;
    return { icon: 'circle-exclamation', color: 'alarm', text: message };
  }
  if (report.unsentFindings !== null) {
    return { icon: 'clock', text: 'Saved on this phone, not sent yet' };
  }
  return report.findings === '' || text !== null
    ? { icon: 'floppy-disk', text: 'Saved as you type' }
    : { icon: 'circle-check', text: 'Saved and sent' };
}
