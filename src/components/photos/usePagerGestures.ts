import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../theme/scales';
import {
  clampValue,
  clampZoom,
  getSwipeStep,
  NO_ZOOM,
  zoomAroundPoint,
  type ZoomFrame,
} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
/** The fraction of a page by which the first and last page can be dragged past their end. */
const MAX_OVERSCROLL = 0.15;
const TIMING = { duration: MOTION_DURATION_MS };

interface PagerOptions {
  frame: ZoomFrame;
  pageCount: number;
  index: number;
  /** The zoom is reset when this changes. */
  pageId: string | undefined;
  onIndexChange: (index: number) => void;
}

/** One finger changes the page, or moves a zoomed photo. `position` is measured in pages. */
export function usePagerGestures({ frame, pageCount, index, pageId, onIndexChange }: PagerOptions) {
  const position = useSharedValue(index);
  const zoom = useSharedValue({ ...NO_ZOOM });

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    zoom.set({ ...NO_ZOOM });
  }, [index, pageId, position, zoom]);

  const panGesture = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY, translationX }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      if (scale > 1) {
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, frame));
      } else {
        const maxPosition = pageCount - 1 + MAX_OVERSCROLL;
        position.set(clampValue(index - translationX / frame.width, -MAX_OVERSCROLL, maxPosition));
      }
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const isSwipe = !canceled && zoom.get().scale === 1;
      const step = isSwipe ? getSwipeStep(translationX, velocityX, frame.width) : 0;
      const nextIndex = clampValue(index + step, 0, pageCount - 1);
      position.set(withTiming(nextIndex, TIMING));
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(zoomAroundPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame));
    },
  });

  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const isZoomed = zoom.get().scale > 1;
      const target = zoomAroundPoint(NO_ZOOM, isZoomed ? 1 : DOUBLE_TAP_SCALE, { x, y }, frame);
      zoom.set(withTiming({ ...target }, TIMING));
    },
  });

  const gesture = useSimultaneousGestures(panGesture, pinchGesture, doubleTapGesture);
  return { gesture, position, zoom };
}
