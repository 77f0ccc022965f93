import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { rejectOnAbort } from './abortable';
import { MISSING_FILE_MEDIA_TYPE } from './fakeFileSystem';
import type { Launch } from './launch';
import type { Bytes } from './phoneState';

function createRequest(config: InternalAxiosRequestConfig<BodyInit>): Request {
  const headers = new Headers(config.headers.toJSON(true));
  if (config.data instanceof FormData) {
    // `Request` sets the header together with the multipart boundary.
    headers.delete('Content-Type');
    for (const [name, part] of config.data) {
      if (typeof part !== 'string' && part.type === MISSING_FILE_MEDIA_TYPE) {
        throw new Error(`the file of multipart field "${name}" does not exist`);
      }
    }
  }
  const method = config.method?.toUpperCase();
  return new Request(axios.getUri(config), { method, headers, body: config.data });
}

/** Sends axios requests over the phone's network. */
export function createFakeHttpAdapter({ phone, signal }: Launch): AxiosAdapter {
  async function sendRequest(
    config: InternalAxiosRequestConfig<BodyInit>,
    requestSignal: AbortSignal,
  ): Promise<AxiosResponse> {
    requestSignal.throwIfAborted();
    const request = createRequest(config);
    const chunks: Bytes[] = [];
    const { status, statusText, headers } = await phone.network.sendRequest(request, {
      signal: requestSignal,
      onChunk: chunk => chunks.push(chunk),
      onUploadProgress: (loaded, total) =>
        config.onUploadProgress?.({
          loaded,
          total,
          progress: loaded / total,
          bytes: loaded,
          lengthComputable: true,
        }),
    });
    const data = await new Blob(chunks).text();
    return { status, statusText, headers: Object.fromEntries(headers), data, config, request };
  }

  return async (config: InternalAxiosRequestConfig<BodyInit>) => {
    // Termination rejects a request too, so that the caller clears its timers.
    const requestSignal = config.signal
      ? AbortSignal.any([signal, config.signal as AbortSignal])
      : signal;
    const response = await rejectOnAbort(sendRequest(config, requestSignal), requestSignal).catch(
      (error: unknown) => {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      },
    );

    const { status } = response;
    if (config.validateStatus?.(status) ?? true) return response;
    const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, code, config, response.request, response);
  };
}
