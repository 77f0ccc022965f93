/** Returns whether the row may be written, and if so refuses it to all older guards from now on. */
export type WriteGuard = (table: 'responses' | 'reports' | 'alarms', rowId: string) => boolean;

/**
 * Responses can arrive out of order. A reader creates a guard before its request, and a writer
 * after its response, so that a slow read never overwrites newer data.
 */
export function createWriteGuardFactory(): () => WriteGuard {
  const latestSequenceByRow = new Map<string, number>();
  let guardCount = 0;

  return () => {
    const sequence = ++guardCount;
    return (table, rowId) => {
      const rowKey = `${table}/${rowId}`;
      if ((latestSequenceByRow.get(rowKey) ?? 0) > sequence) return false;
      latestSequenceByRow.set(rowKey, sequence);
      return true;
    };
  };
}
