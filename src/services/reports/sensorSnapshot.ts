import { defineResponseResource } from '../resources/responseResource';

/** The values that the sensors of a system had at `time`. A point without one is omitted. */
export function getSensorSnapshotResource(systemId: string, time: string | null) {
  return defineResponseResource(['sensorSnapshot', systemId, time ?? ''], systemId, async api =>
    time === null ? [] : (await api.getSensorSnapshot(systemId, time)).items,
  );
}
