import { Image, StyleSheet, type ImageProps } from 'react-native';

interface PhotoImageProps extends Pick<ImageProps, 'resizeMode' | 'style'> {
  uri: string;
}

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ uri, resizeMode = 'cover', style }: PhotoImageProps) {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode={resizeMode}
      // Android then decodes at the size of the view, not at the photo's full resolution.
      resizeMethod="resize"
      fadeDuration={0}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
