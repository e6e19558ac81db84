import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TIMING } from '../../theme/tokens';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const CLOSE_DISTANCE = 120;

/** How far ahead, in seconds, a released drag is projected from its velocity. */
const PROJECTION_TIME = 0.2;

interface Size {
  width: number;
  height: number;
}

interface GalleryOptions {
  viewport: Size;
  /** The size of the current image when it is not zoomed. */
  imageSize: Size;
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
  onClose: () => void;
}

/** One drag pans a zoomed image. Otherwise it pages when horizontal and closes when vertical. */
export function useGalleryGestures(options: GalleryOptions) {
  const { viewport, imageSize, pageIndex, pageCount, onPageChange, onClose } = options;
  const pagePosition = useSharedValue(pageIndex);
  const closeOffset = useSharedValue(0);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragStart = useSharedValue({ x: 0, y: 0 });
  const dragMode = useSharedValue<'pan' | 'page' | 'close'>('pan');

  /** Applies a zoom and an offset, keeping the image's edges outside the viewport. */
  function setTransform(newScale: number, x: number, y: number, isAnimated: boolean) {
    'worklet';
    const maxX = Math.max(imageSize.width * newScale - viewport.width, 0) / 2;
    const maxY = Math.max(imageSize.height * newScale - viewport.height, 0) / 2;
    const toTarget = (value: number) => (isAnimated ? withTiming(value, TIMING) : value);
    scale.set(toTarget(newScale));
    offsetX.set(toTarget(clamp(x, -maxX, maxX)));
    offsetY.set(toTarget(clamp(y, -maxY, maxY)));
  }

  /** Zooms so that the image point under (`x`, `y`) stays there. */
  function zoomAtPoint(newScale: number, x: number, y: number, isAnimated: boolean) {
    'worklet';
    const ratio = newScale / scale.get();
    const focalX = x - viewport.width / 2;
    const focalY = y - viewport.height / 2;
    const newX = focalX - (focalX - offsetX.get()) * ratio;
    const newY = focalY - (focalY - offsetY.get()) * ratio;
    setTransform(newScale, newX, newY, isAnimated);
  }

  function showPage(requestedIndex: number) {
    'worklet';
    const index = clamp(requestedIndex, 0, pageCount - 1);
    setTransform(1, 0, 0, false);
    pagePosition.set(withTiming(index, TIMING));
    scheduleOnRN(onPageChange, index);
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      const newScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      zoomAtPoint(newScale, event.focalX, event.focalY, false);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: event => {
      zoomAtPoint(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, event.x, event.y, true);
    },
  });

  const drag = usePanGesture({
    averageTouches: true,
    onBegin: event => {
      dragStart.set({ x: event.x, y: event.y });
    },
    onActivate: event => {
      const { x, y } = dragStart.get();
      if (scale.get() > 1 || event.numberOfPointers > 1) {
        dragMode.set('pan');
      } else {
        dragMode.set(Math.abs(event.x - x) > Math.abs(event.y - y) ? 'page' : 'close');
      }
    },
    onUpdate: event => {
      if (dragMode.get() === 'pan') {
        setTransform(
          scale.get(),
          offsetX.get() + event.changeX,
          offsetY.get() + event.changeY,
          false,
        );
      } else if (dragMode.get() === 'page') {
        pagePosition.set(
          clamp(pageIndex - event.translationX / viewport.width, -0.2, pageCount - 0.8),
        );
      } else {
        closeOffset.set(Math.max(event.translationY, 0));
      }
    },
    onDeactivate: event => {
      const projectedX = event.translationX + event.velocityX * PROJECTION_TIME;
      const projectedY = event.translationY + event.velocityY * PROJECTION_TIME;
      if (dragMode.get() === 'page') {
        showPage(pageIndex - clamp(Math.round(projectedX / viewport.width), -1, 1));
      } else if (dragMode.get() === 'close' && projectedY > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        closeOffset.set(withTiming(0, TIMING));
      }
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, drag, doubleTap),
    showPage,
    motion: { pagePosition, closeOffset, scale, offsetX, offsetY },
  };
}

export type GalleryMotion = ReturnType<typeof useGalleryGestures>['motion'];
