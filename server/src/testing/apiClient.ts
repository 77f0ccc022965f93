type RequestHeaders = Record<string, string>;

export type ApiClient = ReturnType<typeof createApiClient>;

/** An HTTP client that sends a string or `FormData` body as it is, and any other body as JSON. */
export function createApiClient(baseUrl: string, credential?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    extraHeaders?: RequestHeaders,
  ) {
    const isFormData = body instanceof FormData;
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(credential !== undefined && { Authorization: `Bearer ${credential}` }),
        ...(body !== undefined && !isFormData && { 'Content-Type': 'application/json' }),
        ...extraHeaders,
      },
      body: isFormData || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const parsedBody: unknown = isJson ? JSON.parse(bytes.toString()) : undefined;
    return { status: response.status, headers: response.headers, body: parsedBody, bytes };
  }

  return {
    sendRequest,
    get: (path: string, headers?: RequestHeaders) => sendRequest('GET', path, undefined, headers),
    delete: (path: string, headers?: RequestHeaders) =>
      sendRequest('DELETE', path, undefined, headers),
    post: sendRequest.bind(null, 'POST'),
    put: sendRequest.bind(null, 'PUT'),
    patch: sendRequest.bind(null, 'PATCH'),
  };
}
