import { memo } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { STATUS_FILL_COLORS } from '../../components/statusAppearance';
import type { StatusTone } from '../../theme/colors';
import { TYPOGRAPHY } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeProvider';
import { CHART_HEIGHT, type ChartGeometry } from './chartGeometry';

const LABEL_FONT = {
  fontFamily: TYPOGRAPHY.caption.fontFamily,
  fontSize: TYPOGRAPHY.footnote.fontSize,
};

interface ChartPlotProps {
  geometry: ChartGeometry;
  latestTone: StatusTone;
  isOutdated: boolean;
}

/** Memoized, so that scrubbing does not redraw the paths. */
export const ChartPlot = memo(function ChartPlot({
  geometry,
  latestTone,
  isOutdated,
}: ChartPlotProps) {
  const { colors } = useTheme();
  const { width, plotLeft, bands, latestPosition } = geometry;
  const lineColor = isOutdated ? colors.neutral : colors.primary;
  const limits = bands.flatMap(({ status, limit }) => (limit ? { ...limit, status } : []));
  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      {bands.map(({ status, y, height }) => (
        <Rect
          key={y}
          x={plotLeft}
          y={y}
          width={width - plotLeft}
          height={height}
          fill={colors[STATUS_FILL_COLORS[status]]}
          opacity={0.1}
        />
      ))}
      {geometry.valueLabels.map(({ y, label }) => (
        <G key={y}>
          <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.outline} />
          <Text {...LABEL_FONT} y={y + 4} fill={colors.onSurfaceVariant}>
            {label}
          </Text>
        </G>
      ))}
      {geometry.timeLabels.map(({ x, label }) => (
        <Text
          key={x}
          {...LABEL_FONT}
          x={x}
          y={CHART_HEIGHT - 6}
          textAnchor="middle"
          fill={colors.onSurfaceVariant}>
          {label}
        </Text>
      ))}
      {limits.map(({ status, y, labelX, labelY, label }) => (
        <G key={label}>
          <Line
            x1={plotLeft}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors[STATUS_FILL_COLORS[status]]}
            strokeDasharray="4 4"
          />
          <Text {...LABEL_FONT} x={labelX} y={labelY} fill={colors[status]}>
            {label}
          </Text>
        </G>
      ))}
      <G stroke={lineColor} strokeLinecap="round" strokeLinejoin="round">
        {/* The stroke keeps a spike visible when its bucket is narrower than a pixel. */}
        <Path d={geometry.envelopePath} fill={lineColor} strokeWidth={1.5} opacity={0.32} />
        <Path d={geometry.linePath} fill="none" strokeWidth={2} />
      </G>
      {latestPosition && !isOutdated && (
        <G fill={colors[STATUS_FILL_COLORS[latestTone]]}>
          <Circle cx={latestPosition.x} cy={latestPosition.y} r={8} opacity={0.25} />
          <Circle cx={latestPosition.x} cy={latestPosition.y} r={4} />
        </G>
      )}
    </Svg>
  );
});
