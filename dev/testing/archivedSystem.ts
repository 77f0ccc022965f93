import type { SystemSummary } from '../../src/networking/generated/api';
import type { Phone } from '../fakes/phone';

/** As on the real server, the system leaves the list and its reports are still served by id. */
export function unlistSystem(phone: Phone, systemId: string): void {
  phone.network.addInterceptor(async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (new URL(request.url).pathname !== '/systems') return response;
    const { items } = (await response.json()) as { items: SystemSummary[] };
    const body = JSON.stringify({ items: items.filter(system => system.id !== systemId) });
    return new Response(body, { headers: { 'Content-Type': 'application/json' } });
  });
}
