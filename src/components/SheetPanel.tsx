import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { DOUBLE_TAP_TIMEOUT_MS, MIN_TOUCH_SIZE, MOTION_DURATION_MS } from '../theme/scales';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';

const CLOSE_DRAG_DISTANCE = 64;

interface SheetPanelProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called when the closing animation has ended. */
  onHidden: () => void;
  children: ReactNode;
}

/** The scrim and the sliding, draggable surface of a `BottomSheet`. */
export function SheetPanel({ isVisible, onClose, onHidden, children }: SheetPanelProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const [isOpening, setIsOpening] = useState(true);
  const notifyHidden = useEffectEvent(onHidden);

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, { duration: MOTION_DURATION_MS }));
    if (!isVisible) {
      const timer = setTimeout(() => notifyHidden(), MOTION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isVisible, progress]);

  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragDistance.set(Math.max(translationY, 0));
    },
    onDeactivate: () => {
      'worklet';
      if (dragDistance.get() > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    },
  });

  const scrimOpacity = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelPosition = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - progress.get()) * 100}%` },
      { translateY: dragDistance.get() },
    ],
  }));
  const panelInsets = { marginTop: insets.top + MIN_TOUCH_SIZE, paddingBottom: insets.bottom };

  return (
    // An Android Modal is a separate window, outside the app's gesture root.
    <GestureHandlerRootView style={styles.root}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimOpacity]}>
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelInsets, panelPosition]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* Absorbs the second tap of a double tap that opened or closed the sheet. */}
      {(isOpening || !isVisible) && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </GestureHandlerRootView>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    root: { flex: 1, overflow: 'hidden' },
    scrim: { flex: 1, backgroundColor: colors.scrim },
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    handleArea: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.xl },
    handle: { width: 40, height: 4, borderRadius: radius.full, backgroundColor: colors.outline },
  });
