import { createStore } from 'zustand/vanilla';
import { MAX_FINDINGS_LENGTH, removeInvalidCharacters } from '../../../services/outbox/reportRules';
import { createCoalescedTask } from '../../../utils/coalescedTask';

export interface FindingsDraftState {
  /** What the field shows in place of the stored findings. */
  text: string | null;
  status: 'saving' | 'saved' | 'failed' | 'tooLong';
}

export type FindingsDraft = ReturnType<typeof createFindingsDraft>;

const NO_DRAFT: FindingsDraftState = { text: null, status: 'saved' };

export function hasUnsavedText({ status }: FindingsDraftState): boolean {
  return status === 'failed' || status === 'tooLong';
}

/** Holds typed text until the stored report has caught up, so that no refresh can replace it. */
export function createFindingsDraft(
  saveFindings: (findings: string, previousFindings: string) => Promise<void>,
) {
  const store = createStore(() => NO_DRAFT);
  let previousFindings = '';

  /** Never rejects: the outcome is the store's `status`. */
  const saveText = createCoalescedTask(async () => {
    const { text, status } = store.getState();
    if (text === null || status === 'saved') return;
    if (text.length > MAX_FINDINGS_LENGTH) return store.setState({ status: 'tooLong' });
    try {
      if (text !== previousFindings) await saveFindings(text, previousFindings);
      previousFindings = text;
      store.setState(state => ({ status: state.text === text ? 'saved' : 'saving' }));
    } catch {
      store.setState({ status: 'failed' });
    }
  });

  function editText(input: string, storedFindings: string): Promise<void> {
    const text = removeInvalidCharacters(input);
    const state = store.getState();
    if (state.text === null) previousFindings = storedFindings;
    // An error stays until a save succeeds, so that it does not flicker with each keystroke.
    store.setState({ text, status: hasUnsavedText(state) ? state.status : 'saving' });
    return saveText();
  }

  return { store, editText, saveText, clearText: () => store.setState(NO_DRAFT) };
}
