import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FullScreenModal } from './FullScreenModal';
import { GifPlayer } from './GifPlayer';
import { MediaTile, MissingFileView } from './MediaTile';
import { usePlayback } from './usePlayback';
import { VideoPlayer } from './VideoPlayer';
import { PressableArea } from '../../components/PressableArea';
import type { MediaItem } from '../../domain/post';
import { useFileUri } from '../library/useFileUri';

interface VideoViewProps {
  video: MediaItem;
  /** The player is mounted only while this is true. Its position is kept. */
  isActive: boolean;
  onActiveChange: (isActive: boolean) => void;
}

/** A video's thumbnail, which a tap replaces with its player. It fills its parent. */
export function VideoView({ video, isActive, onActiveChange }: VideoViewProps) {
  const uri = useFileUri(video.fileName);
  const [playback, updatePlayback] = usePlayback(video.durationMs);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = () => setHasFailed(true);

  if (uri === null) {
    return <MediaTile item={video} />;
  }
  if (hasFailed) {
    return <MissingFileView label="This video is missing or can't be played" />;
  }
  if (!isActive) {
    return (
      <PressableArea
        aria-label={video.isGif ? 'Play GIF' : 'Play video'}
        accessibilityHint={video.altText ?? undefined}
        onPress={() => {
          updatePlayback({ isPaused: false });
          onActiveChange(true);
        }}
        style={StyleSheet.absoluteFill}
      >
        <MediaTile item={video} />
      </PressableArea>
    );
  }
  if (video.isGif) {
    return <GifPlayer uri={uri} onStop={() => onActiveChange(false)} onError={handleError} />;
  }

  const player = (
    <VideoPlayer uri={uri} playback={playback} onChange={updatePlayback} onError={handleError} />
  );
  if (!playback.isFullScreen) {
    return player;
  }
  return (
    <FullScreenModal onClose={() => updatePlayback({ isFullScreen: false })}>
      {player}
    </FullScreenModal>
  );
}
