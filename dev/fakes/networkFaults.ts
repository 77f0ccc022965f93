import { waitForever } from './abortable';

/** `forwardRequest` sends the request on to the server. A rejection is a failed connection. */
export type Interceptor = (
  request: Request,
  forwardRequest: () => Promise<Response>,
) => Response | Promise<Response>;

/**
 * The server never sees a request that gets an HTTP status, `connectionError` or `noResponse`. It
 * does handle one that gets `lostResponse`, or half of the body with `interruptedBody` or
 * `stalledBody`.
 */
type Fault =
  number | 'connectionError' | 'noResponse' | 'lostResponse' | 'interruptedBody' | 'stalledBody';

export interface FaultRule {
  fault: Fault;
  method?: string;
  /** A string must equal the URL's pathname. */
  path?: string | RegExp;
  /** How many matching requests fail; all of them by default. */
  count?: number;
  /** The JSON body for an HTTP status. */
  body?: unknown;
}

async function truncateBody(response: Response, isInterrupted: boolean): Promise<Response> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const body = new ReadableStream({
    start: controller => controller.enqueue(bytes.slice(0, Math.ceil(bytes.length / 2))),
    pull: controller => {
      if (isInterrupted) controller.error(new Error('injected fault "interruptedBody"'));
    },
  });
  const headers = new Headers(response.headers);
  headers.set('Content-Length', String(bytes.length));
  return new Response(body, { status: response.status, headers });
}

function isMatchingRequest({ method, path }: FaultRule, request: Request): boolean {
  const { pathname } = new URL(request.url);
  if (method !== undefined && method !== request.method) return false;
  return typeof path === 'string' ? path === pathname : (path?.test(pathname) ?? true);
}

export function createFaultInterceptor(rule: FaultRule): Interceptor {
  const { fault } = rule;
  const message = `injected fault "${fault}"`;
  let remainingCount = rule.count ?? Infinity;

  return async (request, forwardRequest) => {
    if (remainingCount === 0 || !isMatchingRequest(rule, request)) return forwardRequest();
    remainingCount -= 1;
    if (typeof fault === 'number') {
      const body = rule.body ?? { code: 'injected_fault', message, requestId: 'injected' };
      return Response.json(body, { status: fault });
    }
    if (fault === 'noResponse') return waitForever();
    if (fault === 'connectionError') throw new Error(message);
    const response = await forwardRequest();
    if (fault !== 'lostResponse') return truncateBody(response, fault === 'interruptedBody');
    await response.arrayBuffer();
    throw new Error(message);
  };
}
