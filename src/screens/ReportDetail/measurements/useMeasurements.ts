import { useMemo } from 'react';
import { useSensorSnapshot } from '../../../hooks/useReports';
import { usePoints } from '../../../hooks/useSystems';
import type { LocalReport } from '../../../services/outbox/overlay';
import { describePreview, listLatestValues, previewMeasurements } from './measurementPreview';

const NO_READING_NOTE = 'A dash means no reading in the 15 minutes before that time.';

/** The frozen measurements of a finished report, or a preview for an open one, with their note. */
export function useMeasurements(report: LocalReport) {
  const { systemId, isSubmitQueued, measurements } = report;
  const isOpen = report.status === 'open';
  const { data: points, isOutdated } = usePoints(systemId, {
    isLive: true,
    isRefreshEnabled: isOpen,
  });
  const latestValues = useMemo(
    () => (points && !isOutdated ? listLatestValues(points) : undefined),
    [points, isOutdated],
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
