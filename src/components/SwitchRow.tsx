import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/scales';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

const THUMB_OFFSET = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it can be operated with gloves. */
export function SwitchRow({ isOn, isDisabled = false, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      tone={isDisabled ? 'neutral' : 'primary'}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
        </View>
      }
    />
  );
}

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    track: {
      width: 50,
      height: 30,
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: radius.full,
      borderColor: colors.neutral,
      backgroundColor: colors.neutralContainer,
    },
    trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
    thumb: {
      width: 16,
      height: 16,
      marginLeft: 5,
      borderRadius: radius.full,
      backgroundColor: colors.neutral,
    },
    thumbOn: { width: 24, height: 24, marginLeft: 1, backgroundColor: colors.onPrimary },
    disabled: { opacity: 0.45 },
  });
