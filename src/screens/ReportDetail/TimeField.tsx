import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { COMPACT_FONT_SCALE } from '../../theme/scales';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { formatDate, formatTimeOfDay } from '../../utils/timeFormat';

const STEPS = [
  { amount: 1, unit: 'day', text: '1 day' },
  { amount: 1, unit: 'hour', text: '1 hour' },
  { amount: 10, unit: 'minute', text: '10 min' },
  { amount: 1, unit: 'minute', text: '1 min' },
] as const;

const DIRECTIONS = [
  { sign: 1, icon: 'plus', name: 'later' },
  { sign: -1, icon: 'minus', name: 'earlier' },
] as const;

interface TimeFieldProps {
  label: string;
  timeMs: number;
  minTimeMs?: number;
  maxTimeMs: number;
  onChange: (timeMs: number) => void;
}

/** A time that is corrected with large step buttons, which unlike a wheel work with gloves. */
export function TimeField(props: TimeFieldProps) {
  const { label, timeMs } = props;
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const isToday = useCurrentTime(nowMs => dayjs(timeMs).isSame(nowMs, 'day'));
  const timeText = `${isToday ? 'Today' : formatDate(timeMs)}, ${formatTimeOfDay(timeMs)}`;
  useAnnouncement(isExpanded ? timeText : null);

  function toggleSteps() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <View style={styles.field}>
      <TouchTarget
        aria-label={`${label}, ${timeText}`}
        aria-expanded={isExpanded}
        onPress={toggleSteps}
        style={styles.summary}>
        <View style={styles.text}>
          <ThemedText variant="caption" color="onSurfaceVariant">
            {label}
          </ThemedText>
          <ThemedText variant="heading">{timeText}</ThemedText>
        </View>
        <ThemedText variant="bodyStrong" color="primary">
          {isExpanded ? 'Done' : 'Change'}
        </ThemedText>
      </TouchTarget>
      {isExpanded && <StepButtons {...props} />}
    </View>
  );
}

function StepButtons({ label, timeMs, minTimeMs = 0, maxTimeMs, onChange }: TimeFieldProps) {
  const styles = useStyles(createStyles);
  return DIRECTIONS.map(({ sign, icon, name }) => (
    <View key={name} style={styles.stepRow}>
      {STEPS.map(({ amount, unit, text }) => {
        const steppedTime = dayjs(timeMs).add(sign * amount, unit);
        const nextTimeMs = Math.min(Math.max(steppedTime.valueOf(), minTimeMs), maxTimeMs);
        const isDisabled = nextTimeMs === timeMs;
        return (
          <TouchTarget
            key={text}
            aria-label={`${label} ${text} ${name}`}
            disabled={isDisabled}
            onPress={() => onChange(nextTimeMs)}
            style={[styles.step, isDisabled && styles.disabledStep]}>
            <Icon name={icon} size={13} color="primary" />
            <ThemedText variant="captionMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {text}
            </ThemedText>
          </TouchTarget>
        );
      })}
    </View>
  ));
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    field: { borderRadius: radius.tile, backgroundColor: colors.surfaceVariant },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
    },
    text: { flex: 1 },
    stepRow: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm, paddingTop: 0 },
    step: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      backgroundColor: colors.surface,
    },
    disabledStep: { opacity: 0.45 },
  });
