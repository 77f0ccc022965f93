export type ApiClient = ReturnType<typeof createApiClient>;

const REQUEST_TIMEOUT_MS = 60_000;

/** `bearerToken` is an access token or an API key. A body is sent as JSON unless it is FormData. */
export function createApiClient(serverUrl: string, bearerToken: string) {
  function sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(new URL(path, serverUrl), {
      method,
      headers: {
        Authorization: `Bearer ${bearerToken}`,
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  /** Resolves to the parsed response body, and rejects unless the status is 2xx. */
  async function requestJson<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  return { sendRequest, requestJson };
}

export function createFileForm(
  fields: Record<string, string>,
  bytes: Uint8Array,
  mimeType: string,
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(bytes)], { type: mimeType }));
  return form;
}
