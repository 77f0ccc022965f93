import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollContentStyle } from '../hooks/useScrollContentStyle';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function ScreenScrollView({ contentContainerStyle, ...scrollProps }: ScreenScrollViewProps) {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollProps}
    />
  );
}
