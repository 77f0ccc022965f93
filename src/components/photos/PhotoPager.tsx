import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { SPACING } from '../../theme/scales';
import { usePagerGestures } from './usePagerGestures';
import { NO_ZOOM, type Size, type Zoom } from './zoomGeometry';

interface PhotoPagerProps<Photo> {
  photos: Photo[];
  index: number;
  /** An image with the proportions of the current photo. */
  currentUri: string | undefined;
  onIndexChange: (index: number) => void;
  renderPhoto: (photo: Photo, isCurrent: boolean) => ReactNode;
}

/** Swipe, pinch and double tap. Only the current photo and its neighbors are mounted. */
export function PhotoPager<Photo extends { id: string }>(props: PhotoPagerProps<Photo>) {
  const { photos, index, currentUri, onIndexChange, renderPhoto } = props;
  const [{ width, height }, setSize] = useState<Size>(useWindowDimensions());
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, position, zoom } = usePagerGestures({
    frame: { width, height, aspectRatio },
    pageCount: photos.length,
    index,
    pageId: photos[index]?.id,
    onIndexChange,
  });

  useEffect(() => {
    if (currentUri === undefined) return;
    let isCurrent = true;
    Image.getSize(
      currentUri,
      (imageWidth, imageHeight) => isCurrent && setAspectRatio(imageWidth / imageHeight),
      () => isCurrent && setAspectRatio(1),
    );
    return () => {
      isCurrent = false;
    };
  }, [currentUri]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Photo ${index + 1} of ${photos.length}`}
        collapsable={false}
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={styles.viewport}>
        {photos.map(
          (photo, pageIndex) =>
            Math.abs(pageIndex - index) <= 1 && (
              <PagerPage
                key={photo.id}
                index={pageIndex}
                width={width}
                position={position}
                zoom={zoom}>
                {renderPhoto(photo, pageIndex === index)}
              </PagerPage>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

interface PagerPageProps {
  index: number;
  width: number;
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  children: ReactNode;
}

function PagerPage({ index, width, position, zoom, children }: PagerPageProps) {
  const transformStyle = useAnimatedStyle(() => {
    const pageOffset = index - position.get();
    const { scale, x, y } = Math.abs(pageOffset) < 0.5 ? zoom.get() : NO_ZOOM;
    const translateX = pageOffset * (width + SPACING.lg) + x;
    return { transform: [{ translateX }, { translateY: y }, { scale }] };
  });
  return <Animated.View style={[styles.page, transformStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
