import type { Authorizer } from './authorizer';
import type { Downloader, DownloadOptions } from './downloader';
import type * as Schema from './generated/api';
import type { HttpClient, HttpRequest } from './httpClient';
import { REQUEST_TIMEOUT_MS } from './inactivityTimeout';

type Query<Name extends keyof Schema.operations> = NonNullable<
  Schema.operations[Name]['parameters']['query']
>;
type PhotoForm = Schema.operations['addPhoto']['requestBody']['content']['multipart/form-data'];
type PhotoUpload = Omit<PhotoForm, 'file'> & { file: unknown };

export type ReportFilter = Omit<Query<'listReports'>, 'cursor'>;
export type PhotoIdentity = Pick<Schema.ReportPhoto, 'id' | 'reportId'>;
export type Api = ReturnType<typeof createApi>;

/** The operations that need a session. Ids are URL-safe by contract. */
export function createApi(client: HttpClient, runAuthorized: Authorizer, downloadFile: Downloader) {
  function sendRequest<Body = void>(request: HttpRequest) {
    return runAuthorized(headers =>
      client.sendRequest<Body>({ ...request, headers: { ...request.headers, ...headers } }),
    );
  }

  function getJson<Body>(path: string, query?: object) {
    return sendRequest<Body>({ method: 'GET', path, query });
  }

  /** The server applies the writes that share an `idempotencyKey` once. */
  function createWriter(idempotencyKey: string) {
    const headers = { 'Idempotency-Key': idempotencyKey };
    function sendWrite<Body = Schema.Report>(
      method: HttpRequest['method'],
      path: string,
      body?: object,
    ) {
      return sendRequest<Body>({ method, path, body, headers });
    }
    return {
      createReport: (report: Schema.NewReport) => sendWrite('POST', '/reports', report),
      deleteReport: (reportId: string) => sendWrite<void>('DELETE', `/reports/${reportId}`),
      updateReport: (reportId: string, patch: Schema.ReportPatch) =>
        sendWrite('PATCH', `/reports/${reportId}`, patch),
      submitReport: (reportId: string, times: Schema.VisitTimes) =>
        sendWrite('POST', `/reports/${reportId}/submit`, times),
      putReference: (reportId: string, pointId: string, reference: Schema.ReferenceInput) =>
        sendWrite('PUT', `/reports/${reportId}/measurements/${pointId}`, reference),
      deleteReference: (reportId: string, pointId: string) =>
        sendWrite('DELETE', `/reports/${reportId}/measurements/${pointId}`),
      acknowledgeAlarm: (alarmId: string) =>
        sendWrite<Schema.Alarm>('POST', `/alarms/${alarmId}/acknowledge`),
      removePhoto: (photo: PhotoIdentity) =>
        sendWrite<void>('DELETE', `/reports/${photo.reportId}/photos/${photo.id}`),
      addPhoto: (
        reportId: string,
        upload: PhotoUpload,
        onUploadProgress: (fraction: number) => void,
      ) => {
        const body = new FormData();
        const fields = Object.entries(upload) as [string, string | Blob | undefined][];
        for (const [name, value] of fields) {
          if (value !== undefined) body.append(name, value);
        }
        const path = `/reports/${reportId}/photos`;
        return sendRequest<Schema.ReportPhoto>({
          method: 'POST',
          path,
          body,
          headers,
          onUploadProgress,
        });
      },
    };
  }

  return {
    createWriter,
    getCurrentUser: () => getJson<Schema.User>('/me'),
    listSystems: () => getJson<Schema.SystemList>('/systems'),
    getSystem: (systemId: string) => getJson<Schema.System>(`/systems/${systemId}`),
    listPoints: (systemId: string) => getJson<Schema.PointList>(`/systems/${systemId}/points`),
    getReadingSeries: (pointId: string, range: Schema.ChartRange) =>
      getJson<Schema.ReadingSeries>(`/points/${pointId}/readings`, { range }),
    getSensorSnapshot: (systemId: string, at: string) =>
      getJson<Schema.SensorSnapshot>(`/systems/${systemId}/sensor-values`, { at }),
    listAlarms: (systemId: string, query: Query<'listAlarms'>) =>
      getJson<Schema.AlarmPage>(`/systems/${systemId}/alarms`, query),
    listDocuments: (systemId: string) =>
      getJson<Schema.DocumentList>(`/systems/${systemId}/documents`),
    listReports: (query: Query<'listReports'>) => getJson<Schema.ReportPage>('/reports', query),
    getReport: (reportId: string) => getJson<Schema.Report>(`/reports/${reportId}`),
    getSyncPage: (cursor?: string) => getJson<Schema.SyncPage>('/sync', { cursor }),
    listEvents: (query: Query<'listEvents'>, signal?: AbortSignal) => {
      const timeoutMs = (query.waitSeconds ?? 0) * 1000 + REQUEST_TIMEOUT_MS;
      return sendRequest<Schema.EventPage>({
        method: 'GET',
        path: '/events',
        query,
        timeoutMs,
        signal,
      });
    },
    putPushRegistration: (body: Schema.PushRegistration) =>
      sendRequest({ method: 'PUT', path: '/push/registration', body }),
    deletePushRegistration: () => sendRequest({ method: 'DELETE', path: '/push/registration' }),
    /** Rejects with status 409 when the file has been replaced since it was listed. */
    downloadDocument: ({ id, attachmentRef }: Schema.SystemDocument, options: DownloadOptions) =>
      downloadFile(`/documents/${id}/file?attachmentRef=${attachmentRef}`, options),
    downloadDatasheet: (systemId: string, options: DownloadOptions) =>
      downloadFile(`/systems/${systemId}/datasheet`, options),
    downloadPhoto: (photo: PhotoIdentity, size: Schema.PhotoSize, options: DownloadOptions) =>
      downloadFile(`/reports/${photo.reportId}/photos/${photo.id}/file?size=${size}`, options),
  };
}
