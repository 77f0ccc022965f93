import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';

const MAX_INPUT_HEIGHT = 320;
/** The section's title above the input, and the save status below it. */
const SURROUNDING_HEIGHT = 88;

/** Keeps the focused findings field within the part of the screen that the keyboard leaves free. */
export function useFindingsScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [sectionOffset, setSectionOffset] = useState(0);
  const [isFocused, setIsFocused] = useState(false);
  // Android's back button hides the keyboard, and leaves the field focused.
  const isTyping = useIsKeyboardVisible() && isFocused;

  useEffect(() => {
    if (isTyping) scrollRef.current?.scrollTo({ y: sectionOffset });
  }, [isTyping, sectionOffset, viewportHeight]);

  return {
    scrollRef,
    onViewportLayout: (event: LayoutChangeEvent) =>
      setViewportHeight(event.nativeEvent.layout.height),
    onSectionLayout: (event: LayoutChangeEvent) => setSectionOffset(event.nativeEvent.layout.y),
    fieldProps: {
      isFocused,
      onFocusChange: setIsFocused,
      maxInputHeight: Math.min(MAX_INPUT_HEIGHT, viewportHeight - SURROUNDING_HEIGHT),
    },
  };
}
