/** Holds back the entries of single subjects. `onExpiry` runs when a pause has elapsed. */
export function createSubjectPauses(signal: AbortSignal, onExpiry: () => void) {
  const timersBySubject = new Map<string, ReturnType<typeof setTimeout>>();
  signal.addEventListener('abort', clearPauses);

  function clearPauses() {
    for (const timer of timersBySubject.values()) clearTimeout(timer);
    timersBySubject.clear();
  }

  function pauseSubject(subjectId: string, durationMs: number) {
    if (signal.aborted) return;
    clearTimeout(timersBySubject.get(subjectId));
    const timer = setTimeout(() => {
      timersBySubject.delete(subjectId);
      onExpiry();
    }, durationMs);
    timersBySubject.set(subjectId, timer);
  }

  const isPaused = (subjectId: string) => timersBySubject.has(subjectId);
  return { pauseSubject, isPaused, clearPauses };
}
