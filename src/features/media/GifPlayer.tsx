import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

import { PressableArea } from '../../components/PressableArea';

interface GifPlayerProps {
  uri: string;
  onStop: () => void;
  onError: () => void;
}

/** A muted loop that leaves other apps' audio playing. */
export function GifPlayer({ uri, onStop, onError }: GifPlayerProps) {
  return (
    <PressableArea aria-label="Stop GIF" onPress={onStop} style={StyleSheet.absoluteFill}>
      <Video
        source={{ uri }}
        muted
        repeat
        disableFocus
        preventsDisplaySleepDuringVideoPlayback={false}
        mixWithOthers="mix"
        resizeMode="contain"
        onError={onError}
        style={styles.video}
      />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', pointerEvents: 'none' },
});
