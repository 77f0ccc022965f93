import { useMemo } from 'react';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSensorSnapshot } from '../../../hooks/useReports';
import { usePoints } from '../../../hooks/useSystems';
import type { LocalReport } from '../../../services/outbox/overlay';
import {
  arePointsCurrent,
  describePreview,
  listLatestValues,
  previewMeasurements,
} from './measurementPreview';

const NO_READING_NOTE = 'A dash means no reading in the 15 minutes before that time.';

/** The frozen measurements of a finished report, or a preview for an open one, with their note. */
export function useMeasurements(report: LocalReport) {
  const { systemId, isSubmitQueued, measurements } = report;
  const isOpen = report.status === 'open';
  const pointsQuery = usePoints(systemId, { isLive: true, isRefreshEnabled: isOpen });
  const points = pointsQuery.data;
  const isCurrent = useCurrentTime(nowMs => arePointsCurrent(pointsQuery, nowMs));
  const latestValues = useMemo(
    () => (points && isCurrent ? listLatestValues(points) : undefined),
    [points, isCurrent],
  );
  const arrivedAt = report.arrivedAt ?? report.firstEditedAt;
  const asFound = useSensorSnapshot(systemId, isOpen ? arrivedAt : null);
  const finishValues = useSensorSnapshot(systemId, isSubmitQueued ? report.finishedAt : null);
  const asLeft = isSubmitQueued ? finishValues : latestValues;
  const preview = useMemo(
    () => previewMeasurements(points ?? [], measurements, { asFound, asLeft }),
    [points, measurements, asFound, asLeft],
  );

  if (isOpen) return { measurements: preview, note: describePreview(report, { asFound, asLeft }) };
  const hasMissingValue = measurements.some(item => !item.asFound || !item.asLeft);
  return { measurements, note: hasMissingValue ? NO_READING_NOTE : null };
}
