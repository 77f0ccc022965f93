import { useStore } from 'zustand';
import type { Prompt } from '../../fakes/prompt';

/** The request that `prompt` is showing, if any. */
export function usePrompt<Request, Answer>(prompt: Prompt<Request, Answer>): Request | null {
  return useStore(prompt.store, state => state.openRequest);
}
