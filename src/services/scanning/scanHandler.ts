import { refreshResource } from '../resources/resource';
import { getSystemResource } from '../resources/systemResources';
import type { SessionContext } from '../session/sessionContext';
import { parseSystemId } from './qrPayload';

type LookupFailure = 'notFound' | 'unreachable' | 'failed';
export type ScanStatus = 'checking' | 'unrecognized' | LookupFailure;

/** How long a code that stays in view repeats its result before it is looked up again. */
const RETRY_DELAYS_MS: Record<LookupFailure, number> = {
  notFound: 30_000,
  failed: 5000,
  unreachable: 2000,
};
/** Counted from the last frame that showed the code. */
const STATUS_DURATION_MS = 5000;

interface ScanListener {
  onStatusChange: (status: ScanStatus | null) => void;
  /** Called at most once. */
  onMatch: (systemId: string) => void;
}

export type ScanHandler = ReturnType<typeof createScanHandler>;

/** Turns the camera's stream of payloads, one for each frame, into at most one match. */
export function createScanHandler(context: SessionContext, listener: ScanListener) {
  const lookups = new Map<string, { status: ScanStatus | null; retryTime: number }>();
  let currentStatus: ScanStatus | null = null;
  let statusTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function setStatus(status: ScanStatus | null) {
    if (isStopped) return;
    clearTimeout(statusTimer);
    if (status !== null && status !== 'checking') {
      statusTimer = setTimeout(() => setStatus(null), STATUS_DURATION_MS);
    }
    if (status !== currentStatus) listener.onStatusChange(status);
    currentStatus = status;
  }

  function stopScanning() {
    setStatus(null);
    isStopped = true;
  }

  async function findSystem(systemId: string, onRequest: () => void) {
    const resource = getSystemResource(systemId);
    const stored = await context.database
      .runTransaction(resource.read)
      .catch(context.reportFailure);
    if (stored) return 'stored';
    if (!context.connection.isOnline()) return 'unreachable';
    onRequest();
    return (await refreshResource(context, resource)).outcome;
  }

  async function runLookup(systemId: string) {
    // A repeated lookup keeps its previous status, so that the message does not flicker.
    const lookup = { status: lookups.get(systemId)?.status ?? null, retryTime: Infinity };
    lookups.set(systemId, lookup);
    const outcome = await findSystem(systemId, () => setStatus((lookup.status ??= 'checking')));
    if (isStopped) return;
    if (outcome === 'stored' || outcome === 'refreshed') {
      stopScanning();
      listener.onMatch(systemId);
    } else {
      lookups.set(systemId, { status: outcome, retryTime: Date.now() + RETRY_DELAYS_MS[outcome] });
      setStatus(outcome);
    }
  }

  function handlePayload(payload: string) {
    if (isStopped) return;
    const systemId = parseSystemId(payload);
    if (systemId === null) {
      // A manufacturer's code beside the label must not hide the label's result.
      if (currentStatus === null || currentStatus === 'unrecognized') setStatus('unrecognized');
      return;
    }
    const lookup = lookups.get(systemId);
    if (lookup?.status) setStatus(lookup.status);
    if (!lookup || Date.now() >= lookup.retryTime) void runLookup(systemId);
  }

  return { handlePayload, stopScanning };
}
