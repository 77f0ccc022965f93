import { refreshResource } from '../resources/resource';
import { getSystemResource } from '../resources/systemResources';
import type { SessionContext } from '../session/sessionContext';
import { parseSystemId } from './qrPayload';

type LookupFailure = 'notFound' | 'unreachable' | 'failed';
export type ScanStatus = 'checking' | 'unrecognized' | LookupFailure;
type LookupResult = 'checking' | 'found' | LookupFailure;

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
  const lookups = new Map<string, { result: LookupResult | undefined; retryTime: number }>();
  let lastScannedId: string | undefined;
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
      .runTransaction(resource.readData)
      .catch(context.reportFailure);
    if (stored) return 'found';
    if (!context.connection.isOnline()) return 'unreachable';
    onRequest();
    const { outcome } = await refreshResource(context, resource);
    return outcome === 'refreshed' ? 'found' : outcome;
  }

  /** Another label's result waits for its next frame, because the camera may have moved on. */
  function publishResult(systemId: string, result: LookupResult) {
    if (isStopped || systemId !== lastScannedId) return;
    if (result !== 'found') return setStatus(result);
    stopScanning();
    listener.onMatch(systemId);
  }

  async function runLookup(systemId: string) {
    // A repeated lookup keeps its previous result, so that the message does not flicker.
    const lookup = { result: lookups.get(systemId)?.result, retryTime: Infinity };
    lookups.set(systemId, lookup);
    lookup.result = await findSystem(systemId, () => {
      lookup.result ??= 'checking';
      publishResult(systemId, lookup.result);
    });
    if (lookup.result !== 'found') lookup.retryTime = Date.now() + RETRY_DELAYS_MS[lookup.result];
    publishResult(systemId, lookup.result);
  }

  function handlePayload(payload: string) {
    if (isStopped) return;
    const systemId = parseSystemId(payload);
    if (systemId === null) {
      // A manufacturer's code beside the label must not hide the label's result.
      if (currentStatus === null || currentStatus === 'unrecognized') setStatus('unrecognized');
      return;
    }
    lastScannedId = systemId;
    const lookup = lookups.get(systemId);
    if (lookup?.result) publishResult(systemId, lookup.result);
    if (!lookup || Date.now() >= lookup.retryTime) void runLookup(systemId);
  }

  return { handlePayload, stopScanning };
}
