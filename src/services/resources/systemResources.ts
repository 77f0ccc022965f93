import type { ChartRange } from '../../networking/generated/api';
import { defineResponseResource } from './responseResource';

async function getItems<Item>(response: Promise<{ items: Item[] }>): Promise<Item[]> {
  return (await response).items;
}

export function getSystemListResource() {
  return defineResponseResource(['systems'], null, api => getItems(api.listSystems()));
}

export function getSystemResource(systemId: string) {
  return defineResponseResource(['system', systemId], systemId, api => api.getSystem(systemId));
}

export function getPointListResource(systemId: string) {
  return defineResponseResource(['points', systemId], systemId, api =>
    getItems(api.listPoints(systemId)),
  );
}

export function getSeriesResource(systemId: string, pointId: string, range: ChartRange) {
  return defineResponseResource(['series', systemId, pointId, range], systemId, api =>
    api.getReadingSeries(pointId, range),
  );
}

export function getDocumentListResource(systemId: string) {
  return defineResponseResource(['documents', systemId], systemId, api =>
    getItems(api.listDocuments(systemId)),
  );
}

/** The values that the sensors of a system had at `time`. A point without one is omitted. */
export function getSensorSnapshotResource(systemId: string, time: string | null) {
  return defineResponseResource(['sensorSnapshot', systemId, time ?? ''], systemId, async api =>
    time === null ? [] : (await api.getSensorSnapshot(systemId, time)).items,
  );
}
