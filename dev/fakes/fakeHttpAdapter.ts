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

/** Sends axios requests over the phone's network. As on Android, `timeout` covers the upload. */
export function createFakeHttpAdapter({ phone, signal, createNativeCall }: Launch): AxiosAdapter {
  async function sendRequest(
    config: InternalAxiosRequestConfig<BodyInit>,
    timeoutSignal: AbortSignal,
  ): Promise<AxiosResponse> {
    const request = createRequest(config);
    const callerSignals = config.signal ? [config.signal as AbortSignal] : [];
    const chunks: Bytes[] = [];
    const { status, statusText, headers } = await phone.network.sendRequest(request, {
      signal: AbortSignal.any([signal, timeoutSignal, ...callerSignals]),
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
    const body = new Blob(chunks);
    const data = await (config.responseType === 'arraybuffer' ? body.arrayBuffer() : body.text());
    return { status, statusText, headers: Object.fromEntries(headers), data, config, request };
  }

  const settleRequest = createNativeCall(async (config: InternalAxiosRequestConfig<BodyInit>) => {
    const timeout = new AbortController();
    const timer = config.timeout ? setTimeout(() => timeout.abort(), config.timeout) : undefined;
    const response = await sendRequest(config, timeout.signal)
      .catch((error: unknown) => {
        if (timeout.signal.aborted) {
          const message = `timeout of ${config.timeout}ms exceeded`;
          throw new AxiosError(message, AxiosError.ECONNABORTED, config);
        }
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      })
      .finally(() => clearTimeout(timer));

    const { status } = response;
    if (config.validateStatus?.(status) ?? true) return response;
    const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, code, config, response.request, response);
  });

  // An abort rejects even after termination, so that the caller clears its timers. axios turns that
  // rejection into a CanceledError.
  return (config: InternalAxiosRequestConfig<BodyInit>) =>
    config.signal
      ? rejectOnAbort(settleRequest(config), config.signal as AbortSignal)
      : settleRequest(config);
}
