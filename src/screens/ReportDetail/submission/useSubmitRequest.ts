import { useState } from 'react';
import { useStore } from 'zustand';
import type { LocalReport } from '../../../services/outbox/overlay';
import { hasUnsavedText, type FindingsDraft } from '../findings/findingsDraft';
import { getSubmitError } from './submitRules';

/** Submit opens the confirmation, or shows an error that stays until its cause is gone. */
export function useSubmitRequest(report: LocalReport | undefined, draft: FindingsDraft) {
  const [phase, setPhase] = useState<'idle' | 'blocked' | 'confirming'>('idle');
  const isUnsaved = useStore(draft.store, hasUnsavedText);
  const errorMessage = report && phase === 'blocked' ? getSubmitError(report, isUnsaved) : null;
  if (phase === 'blocked' && errorMessage === null) setPhase('idle');

  async function requestSubmit() {
    if (!report) return;
    const findings = draft.store.getState().text ?? report.findings;
    await draft.saveText();
    const error = getSubmitError({ ...report, findings }, hasUnsavedText(draft.store.getState()));
    setPhase(error === null ? 'confirming' : 'blocked');
  }

  const sheetProps = { isVisible: phase === 'confirming', onClose: () => setPhase('idle') };
  return { requestSubmit, errorMessage, sheetProps };
}
