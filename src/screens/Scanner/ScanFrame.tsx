import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeProvider';

const CORNER_RADIUS = RADIUS.sheet;
const SEGMENT_FRACTION = 0.12;

interface ScanFrameProps {
  /** From the top of the window. */
  top: number;
  size: number;
  tone: 'primary' | 'warning';
}

/** Traces a rounded square. `gapCommand` draws (`l`) or skips (`m`) the middle of each side. */
function createFramePath(left: number, top: number, size: number, gapCommand: 'l' | 'm'): string {
  const radius = CORNER_RADIUS;
  const segment = size * SEGMENT_FRACTION;
  const gap = size - 2 * (radius + segment);
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${left} ${top + radius + segment}`,
    `v${-segment} ${arc} ${radius} ${-radius} h${segment} ${gapCommand}${gap} 0`,
    `h${segment} ${arc} ${radius} ${radius} v${segment} ${gapCommand}0 ${gap}`,
    `v${segment} ${arc} ${-radius} ${radius} h${-segment} ${gapCommand}${-gap} 0`,
    `h${-segment} ${arc} ${-radius} ${-radius} v${-segment}`,
  ].join(' ');
}

/** Marks where to aim, and dims the rest of the picture so that text is legible on a white wall. */
export function ScanFrame({ top, size, tone }: ScanFrameProps) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const left = (width - size) / 2;
  // On Android, `height` can exclude the system bars that the picture extends under.
  const windowPath = `M0 0H${width}V${2 * height}H0Z`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        <Path
          d={`${windowPath} ${createFramePath(left, top, size, 'l')}Z`}
          fill={colors.scrim}
          fillRule="evenodd"
        />
        <Path
          d={createFramePath(left, top, size, 'm')}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The camera view below handles tap to focus and pinch to zoom.
  overlay: { pointerEvents: 'none' },
});
