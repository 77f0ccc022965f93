import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { MeasuringPoint, ReadingSeries } from '../../networking/generated/api';
import type { StatusTone } from '../../theme/colors';
import { CHART_HEIGHT, findNearestSample, getChartGeometry } from './chartGeometry';
import { ChartPlot } from './ChartPlot';
import { ScrubIndicator } from './ScrubIndicator';

const GESTURE_THRESHOLD = 8;

interface LineChartProps {
  /** Must have at least one bucket. */
  series: ReadingSeries;
  point: MeasuringPoint;
  spokenSummary: string;
  latestTone: StatusTone;
  isOutdated: boolean;
  nowMs: number;
}

export function LineChart({ series, point, spokenSummary, nowMs, ...plotProps }: LineChartProps) {
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);
  const geometry = useMemo(
    () => (width > 0 ? getChartGeometry(series, point, width) : null),
    [series, point, width],
  );

  // A vertical drag fails the gesture, which leaves it to the enclosing list.
  const scrubGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-GESTURE_THRESHOLD, GESTURE_THRESHOLD],
    failOffsetY: [-GESTURE_THRESHOLD, GESTURE_THRESHOLD],
    onBegin: event => setTouchX(event.x),
    onUpdate: event => setTouchX(event.x),
    onFinalize: () => setTouchX(null),
  });

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={spokenSummary}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}>
        {geometry && <ChartPlot geometry={geometry} {...plotProps} />}
        {geometry && touchX !== null && (
          <ScrubIndicator
            sample={findNearestSample(geometry.samples, touchX)}
            point={point}
            chartWidth={width}
            nowMs={nowMs}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
