import { getLimitZones } from '../../components/points/limitZones';
import { STATUS_APPEARANCE } from '../../components/statusAppearance';
import type { MeasuringPoint, ReadingBucket, ReadingSeries } from '../../networking/generated/api';
import { formatLimit } from '../../utils/numberFormat';
import { getTimeTicks, getValueDomain, getValueTicks, type Interval } from './chartAxes';
import { getStatistics, splitAtGaps } from './seriesAnalysis';

export const PLOT_HEIGHT = 196;
export const CHART_HEIGHT = PLOT_HEIGHT + 24;
/** An upper estimate for the axis font; SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 6.6;
const LABEL_MARGIN = 8;
const LABEL_HEIGHT = 18;
const LABEL_ASCENT = 13;
const LABEL_INSET = 6;

type Scale = (value: number) => number;

export interface ChartSample {
  x: number;
  y: number;
  bucket: ReadingBucket;
}

export type ChartGeometry = ReturnType<typeof getChartGeometry>;

/** Maps `domain` linearly onto `range`, clamping values outside it. */
function createScale(domain: Interval, range: Interval): Scale {
  return value => {
    const ratio = Math.min(Math.max((value - domain[0]) / (domain[1] - domain[0]), 0), 1);
    return Math.round((range[0] + ratio * (range[1] - range[0])) * 100) / 100;
  };
}

/** Repeats the first vertex, so that the round line cap draws a lone sample as a dot. */
function createPath(vertices: readonly string[]): string {
  return `M${vertices[0]}L${vertices.join(' ')}`;
}

interface PlotArea {
  left: number;
  right: number;
  samples: readonly ChartSample[];
}

/** Prefers the left edge, then the order of `baselines`. Undefined if the series crosses them all. */
function findLabelPosition(label: string, baselines: number[], { left, right, samples }: PlotArea) {
  const width = label.length * CHARACTER_WIDTH;
  return [left + LABEL_INSET, right - LABEL_INSET - width]
    .flatMap(labelX => baselines.map(labelY => ({ labelX, labelY })))
    .find(({ labelX, labelY }) => {
      const top = labelY - LABEL_ASCENT;
      return !samples.some(
        ({ x, y }) =>
          x >= labelX - LABEL_INSET && x < labelX + width && y > top && y < top + LABEL_HEIGHT,
      );
    });
}

function getBands(point: MeasuringPoint, scaleY: Scale, plotArea: PlotArea) {
  return getLimitZones(point).flatMap(({ status, low, high }) => {
    const y = scaleY(high);
    const height = scaleY(low) - y;
    if (status === 'ok' || height === 0) {
      return [];
    }
    const statusLabel = STATUS_APPEARANCE[status].label;
    const isUpperBand = high === Infinity || low === point.warnHigh;
    const limitY = isUpperBand ? y + height : y;
    const label = isUpperBand
      ? `${statusLabel} above ${formatLimit(low)}`
      : `${statusLabel} below ${formatLimit(high)}`;
    const outsideY = limitY + (isUpperBand ? 14 : -6);
    const preferredY = height < LABEL_HEIGHT ? outsideY : limitY + (isUpperBand ? -6 : 14);
    const position = findLabelPosition(label, [preferredY, outsideY], plotArea) ?? {
      labelX: plotArea.left + LABEL_INSET,
      labelY: preferredY,
    };
    const limit = { y: limitY, label, ...position };
    // An inner band can be too thin for a label.
    const isOutermost = isUpperBand ? y === 0 : scaleY(low) === PLOT_HEIGHT;
    return { status, y, height, limit: isOutermost ? limit : null };
  });
}

/** Drops every other label when they would overlap, and any that the right edge would clip. */
function getTimeLabels(domain: Interval, scaleX: Scale) {
  const [left, right] = [scaleX(domain[0]), scaleX(domain[1])];
  const ticks = getTimeTicks(domain).map(({ value, label }) => ({
    x: scaleX(value),
    label,
    width: label.length * CHARACTER_WIDTH,
  }));
  const hasOverlap = ticks.some(
    ({ width }) => width + LABEL_MARGIN > (right - left) / ticks.length,
  );
  return ticks
    .filter(({ x, width }) => x + width / 2 <= right + LABEL_MARGIN)
    .filter((_, index) => !hasOverlap || index % 2 === 0);
}

/** `series.buckets` must not be empty. */
export function getChartGeometry(series: ReadingSeries, point: MeasuringPoint, width: number) {
  const timeDomain: Interval = [Date.parse(series.startTime), Date.parse(series.endTime)];
  const { minimum, maximum } = getStatistics(series.buckets);
  const { latestReading } = point;
  const latestValue = latestReading?.value ?? minimum;
  const valueDomain = getValueDomain(
    [Math.min(minimum, latestValue), Math.max(maximum, latestValue)],
    point,
  );
  const valueTicks = getValueTicks(valueDomain);

  const plotLeft =
    Math.max(...valueTicks.map(tick => tick.label.length), 3) * CHARACTER_WIDTH + LABEL_MARGIN;
  const scaleX = createScale(timeDomain, [plotLeft, width - LABEL_MARGIN]);
  const scaleY = createScale(valueDomain, [PLOT_HEIGHT, 0]);
  const segments = splitAtGaps(series).map(buckets =>
    buckets.map((bucket): ChartSample => {
      const centerTime = Date.parse(bucket.ts) + (series.bucketSeconds * 1000) / 2;
      return { x: scaleX(centerTime), y: scaleY(bucket.average), bucket };
    }),
  );
  const allSamples = segments.flat();
  const createEnvelopePath = (samples: ChartSample[]) => {
    const upperEdge = samples.map(({ x, bucket }) => `${x},${scaleY(bucket.max)}`);
    const lowerEdge = samples.map(({ x, bucket }) => `${x},${scaleY(bucket.min)}`);
    return `${createPath([...upperEdge, ...lowerEdge.reverse()])}Z`;
  };

  return {
    width,
    plotLeft,
    bands: getBands(point, scaleY, { left: plotLeft, right: width, samples: allSamples }),
    valueLabels: valueTicks
      .map(({ value, label }) => ({ y: scaleY(value), label }))
      .filter(({ y }) => y >= LABEL_MARGIN),
    timeLabels: getTimeLabels(timeDomain, scaleX),
    linePath: segments.map(samples => createPath(samples.map(({ x, y }) => `${x},${y}`))).join(''),
    envelopePath: segments.map(createEnvelopePath).join(''),
    samples: allSamples,
    latestPosition: latestReading && {
      x: scaleX(Date.parse(latestReading.ts)),
      y: scaleY(latestValue),
    },
  };
}

/** `samples` must not be empty. */
export function findNearestSample(samples: readonly ChartSample[], x: number): ChartSample {
  return samples.reduce((nearest, sample) =>
    Math.abs(sample.x - x) < Math.abs(nearest.x - x) ? sample : nearest,
  );
}
