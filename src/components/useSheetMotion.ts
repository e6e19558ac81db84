import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSheetHiddenFraction } from './SheetRoute';
import { TIMING } from '../theme/tokens';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/**
 * Lets a sheet be dragged, and calls `onDismiss` when it is dismissed. With `staysOpen`
 * the sheet returns to its position and does not slide out.
 */
export function useSheetMotion(onDismiss: () => void, staysOpen: boolean) {
  const { height: windowHeight } = useWindowDimensions();
  const sheetHeight = useSharedValue(windowHeight);
  const hiddenFraction = useSheetHiddenFraction();

  function dismissSheet() {
    if (staysOpen) {
      hiddenFraction.set(withTiming(0, TIMING));
      onDismiss();
      return;
    }
    hiddenFraction.set(
      withTiming(1, TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(onDismiss);
        }
      }),
    );
  }

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      hiddenFraction.set(Math.max(event.translationY, 0) / sheetHeight.get());
    },
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissSheet);
      } else {
        hiddenFraction.set(withTiming(0, TIMING));
      }
    },
  });

  return {
    dragGesture,
    dismissSheet,
    handleSheetLayout: (event: LayoutChangeEvent) =>
      sheetHeight.set(event.nativeEvent.layout.height),
    sheetStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: hiddenFraction.get() * sheetHeight.get() }],
    })),
    scrimStyle: useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() })),
  };
}
