import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path d="M48 8C48 8 19 39 19 59a29 29 0 0 0 58 0C77 39 48 8 48 8Z" fill={colors.logo} />
      <Path
        d="M28 61h9l6-13 9 24 6-11h10"
        fill="none"
        stroke={colors.onLogo}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
