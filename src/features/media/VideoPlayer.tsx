import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import type { Playback, UpdatePlayback } from './usePlayback';
import { VideoControls } from './VideoControls';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';
import { useAppStateListener } from '../library/useAppStateListener';

interface VideoPlayerProps {
  uri: string;
  playback: Playback;
  onChange: UpdatePlayback;
  onError: () => void;
}

/** Fills its parent and starts at `playback.positionMs`. A tap on the picture toggles the controls. */
export function VideoPlayer({ uri, playback, onChange, onError }: VideoPlayerProps) {
  const styles = useThemedStyles(themedStyles);
  const videoRef = useRef<VideoRef>(null);
  const [source] = useState({ uri, startPosition: Math.round(playback.positionMs) });
  const [areControlsHidden, setAreControlsHidden] = useState(false);

  // On Android a share also returns the app to the active state, which would resume the sound.
  useAppStateListener(state => {
    if (state === 'background') {
      onChange({ isPaused: true });
    }
  });

  function seekToPosition(positionMs: number) {
    videoRef.current?.seek(positionMs / 1000);
    onChange({ positionMs });
  }

  function handleEnd() {
    onChange({ isPaused: true });
    seekToPosition(0);
    setAreControlsHidden(false);
  }

  return (
    <View style={styles.player}>
      <Video
        ref={videoRef}
        source={source}
        paused={playback.isPaused}
        muted={playback.isMuted}
        resizeMode="contain"
        onLoad={({ duration }) => onChange({ durationMs: duration * 1000 })}
        onProgress={({ currentTime }) => onChange({ positionMs: currentTime * 1000 })}
        onEnd={handleEnd}
        onError={onError}
        style={styles.video}
      />
      <Pressable
        role="button"
        aria-label={areControlsHidden ? 'Show controls' : 'Hide controls'}
        onPress={() => setAreControlsHidden(!areControlsHidden)}
        style={StyleSheet.absoluteFill}
      />
      {!areControlsHidden && (
        <VideoControls playback={playback} onChange={onChange} onSeek={seekToPosition} />
      )}
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    player: { flex: 1, backgroundColor: colors.mediaBackground },
    video: { position: 'absolute', width: '100%', height: '100%' },
  }),
);
