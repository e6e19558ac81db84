import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { CONTROL_SIZE, CORNER } from '../../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';

const THUMB_SIZE = 12;
const ACCESSIBILITY_STEP = 0.1;

interface SeekBarProps {
  /** The playback position, from 0 to 1. */
  fraction: number;
  onSeek: (fraction: number) => void;
}

export function SeekBar({ fraction, onSeek }: SeekBarProps) {
  const styles = useThemedStyles(themedStyles);
  const [width, setWidth] = useState(1);
  const percent = Math.min(fraction, 1) * 100;

  const seekToFraction = (target: number) => onSeek(clamp(target, 0, 1));
  const seekToTouch = (event: { x: number }) => seekToFraction(event.x / width);
  const dragGesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: seekToTouch,
    onUpdate: seekToTouch,
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        // iOS has no trait for role="slider".
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekToFraction(
            fraction + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP,
          )
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <View style={[styles.elapsed, { width: `${percent}%` }]} />
        </View>
        <View style={[styles.thumb, { left: `${percent}%` }]} />
      </View>
    </GestureDetector>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    touchArea: { flex: 1, height: CONTROL_SIZE.touchTarget, justifyContent: 'center' },
    track: { height: 4, borderRadius: CORNER.full, backgroundColor: colors.mediaTrack },
    elapsed: { height: 4, borderRadius: CORNER.full, backgroundColor: colors.onMedia },
    thumb: {
      position: 'absolute',
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      marginLeft: -THUMB_SIZE / 2,
      borderRadius: CORNER.full,
      backgroundColor: colors.onMedia,
    },
  }),
);
