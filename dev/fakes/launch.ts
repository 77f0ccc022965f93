import { waitForever } from './abortable';
import { createDisk } from './disk';
import type { Phone } from './phone';
import type { PhoneState } from './phoneState';
import type { Prompt } from './prompt';

export type Launch = ReturnType<typeof startLaunch>;

/** Starts a process on `phone`, and gives the fakes the means to stop working when it is killed. */
export function startLaunch(phone: Phone) {
  const signal = phone.startProcess();
  const cleanups = new Set<() => void>();
  signal.addEventListener('abort', () => cleanups.forEach(cleanup => cleanup()));

  /** Makes `runOperation` an asynchronous native call, which never settles after termination. */
  function createNativeCall<Parameters extends unknown[], Result>(
    runOperation: (...parameters: Parameters) => Result | Promise<Result>,
  ): (...parameters: Parameters) => Promise<Result> {
    return async (...parameters) => {
      if (signal.aborted) return waitForever();
      try {
        return await runOperation(...parameters);
      } finally {
        if (signal.aborted) await waitForever();
      }
    };
  }

  /** Reports each change of the selected value, until unsubscribed or terminated. */
  function watchState<Value>(
    selectValue: (state: PhoneState) => Value,
    onChange: (value: Value) => void,
  ): () => void {
    let reportedValue = selectValue(phone.getState());
    const unsubscribe = phone.subscribe(() => {
      const value = selectValue(phone.getState());
      if (signal.aborted || value === reportedValue) return;
      reportedValue = value;
      onChange(value);
    });
    cleanups.add(unsubscribe);
    return unsubscribe;
  }

  /** Keeps the app in the background until `prompt` is answered. */
  async function openExternalPrompt<Request, Answer>(
    prompt: Prompt<Request, Answer>,
    request: Request,
  ) {
    if (!phone.getState().isInForeground) return prompt.requestAnswer(request);
    const resumeApp = () => phone.setState({ isInForeground: true });
    phone.setState({ isInForeground: false });
    cleanups.add(resumeApp);
    return prompt.requestAnswer(request).finally(() => {
      cleanups.delete(resumeApp);
      resumeApp();
    });
  }

  /** Only Android reports the app as in the background while a system dialog covers it. */
  function openActivity<Request, Answer>(prompt: Prompt<Request, Answer>, request: Request) {
    return phone.getState().platform === 'ios'
      ? prompt.requestAnswer(request)
      : openExternalPrompt(prompt, request);
  }

  // In the preview `phone.disk` belongs to the parent frame, whose errors fail `instanceof Error`.
  return {
    phone,
    signal,
    disk: createDisk(phone),
    createNativeCall,
    watchState,
    openExternalPrompt,
    openActivity: createNativeCall(openActivity),
  };
}
