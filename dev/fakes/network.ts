import { rejectOnAbort, waitForDuration, waitForever } from './abortable';
import { createFaultInterceptor, type FaultRule, type Interceptor } from './networkFaults';
import type { Bytes, PhoneState, PhoneStore } from './phoneState';

const THROTTLE_INTERVAL_MS = 250;

export type Transport = (request: Request) => Response | Promise<Response>;

interface Transfer {
  signal: AbortSignal;
  onUploadProgress?: (sentBytes: number, totalBytes: number) => void;
  /** Receives the body of `response`. */
  onChunk: (chunk: Bytes, response: Response) => void;
}

interface LoggedRequest {
  method: string;
  url: string;
  path: string;
  headers: Record<string, string>;
  /** The parsed body of a JSON request. */
  body?: unknown;
  /** `null` unless a response arrived. */
  status: number | null;
}

function hasRoute({ networkMode }: PhoneState): boolean {
  return networkMode !== 'offline' && networkMode !== 'noRoute';
}

export function createNetwork(store: PhoneStore, transport: Transport) {
  const requests: LoggedRequest[] = [];
  const interceptors = new Set<Interceptor>();

  /** Returns the function that removes `interceptor`. */
  function addInterceptor(interceptor: Interceptor): () => void {
    interceptors.add(interceptor);
    return () => void interceptors.delete(interceptor);
  }

  async function forwardRequest(request: Request, chain: Interceptor[]): Promise<Response> {
    request.signal.throwIfAborted();
    const [interceptor, ...remainingChain] = chain;
    if (!interceptor) return transport(request);
    return interceptor(request, () => forwardRequest(request, remainingChain));
  }

  async function transmitBytes(bytes: Bytes, signal: AbortSignal, onChunk: (chunk: Bytes) => void) {
    for (let offset = 0; offset < bytes.length;) {
      const { networkMode, slowLink } = store.getState();
      let chunk = bytes.subarray(offset);
      if (networkMode === 'unresponsive') await rejectOnAbort(waitForever(), signal);
      if (networkMode === 'slow') {
        const bytesPerMs = slowLink.bytesPerSecond / 1000;
        chunk = chunk.subarray(0, Math.ceil(bytesPerMs * THROTTLE_INTERVAL_MS));
        await waitForDuration(chunk.length / bytesPerMs, signal);
      }
      offset += chunk.length;
      onChunk(chunk);
    }
  }

  async function runExchange(request: Request, transfer: Transfer, logEntry: LoggedRequest) {
    const { signal } = transfer;
    const { url, method, headers } = request;
    const body = new Uint8Array(await request.arrayBuffer());
    if (body.length > 0 && headers.get('Content-Type')?.includes('json')) {
      logEntry.body = JSON.parse(new TextDecoder().decode(body));
    }

    const state = store.getState();
    if (!hasRoute(state)) throw new Error(`no route to ${url} in mode "${state.networkMode}"`);
    if (state.networkMode === 'unresponsive') await waitForever();
    if (state.networkMode === 'slow') await waitForDuration(state.slowLink.latencyMs, signal);
    let sentBytes = 0;
    await transmitBytes(body, signal, chunk => {
      sentBytes += chunk.length;
      transfer.onUploadProgress?.(sentBytes, body.length);
    });

    const response = await forwardRequest(
      new Request(url, { method, headers, signal, body: body.length > 0 ? body : null }),
      [...interceptors],
    );
    logEntry.status = response.status;
    const sink = new WritableStream<Bytes>({
      write: bytes => transmitBytes(bytes, signal, chunk => transfer.onChunk(chunk, response)),
    });
    await response.body?.pipeTo(sink, { signal });
    return response;
  }

  /** Resolves once `onChunk` has received the whole body. Losing the route aborts the transfer. */
  async function sendRequest(request: Request, transfer: Transfer): Promise<Response> {
    const logEntry: LoggedRequest = {
      method: request.method,
      url: request.url,
      path: new URL(request.url).pathname,
      headers: Object.fromEntries(request.headers),
      status: null,
    };
    requests.push(logEntry);
    const route = new AbortController();
    const unsubscribe = store.subscribe(state => {
      if (!hasRoute(state)) route.abort();
    });
    const signal = AbortSignal.any([transfer.signal, route.signal]);
    const exchange = runExchange(request, { ...transfer, signal }, logEntry);
    return rejectOnAbort(exchange, signal).finally(unsubscribe);
  }

  return {
    /** Every request that the app attempted, oldest first. */
    requests,
    isServerReachable: () => ['online', 'slow'].includes(store.getState().networkMode),
    sendRequest,
    addInterceptor,
    clearInterceptors: () => interceptors.clear(),
    /** Returns the function that removes the fault. */
    injectFault: (rule: FaultRule) => addInterceptor(createFaultInterceptor(rule)),
  };
}
