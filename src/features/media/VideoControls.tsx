import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet } from 'react-native';

import { SeekBar } from './SeekBar';
import type { Playback, UpdatePlayback } from './usePlayback';
import { CircleButton } from '../../components/CircleButton';
import { Row } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { CORNER, SPACE } from '../../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';
import { formatDuration } from '../../utils/format';

const BUTTON_STYLE = { variant: 'plain', iconColor: 'onMedia' } as const;

interface VideoControlsProps {
  playback: Playback;
  onChange: UpdatePlayback;
  onSeek: (positionMs: number) => void;
}

export function VideoControls({ playback, onChange, onSeek }: VideoControlsProps) {
  const styles = useThemedStyles(themedStyles);
  const { isPaused, isMuted, isFullScreen, positionMs, durationMs } = playback;
  return (
    <Row gap={0} style={styles.controls}>
      <CircleButton
        {...BUTTON_STYLE}
        isIconFilled
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Play' : 'Pause'}
        onPress={() => onChange({ isPaused: !isPaused })}
      />
      <SeekBar
        fraction={durationMs > 0 ? positionMs / durationMs : 0}
        onSeek={fraction => onSeek(fraction * durationMs)}
      />
      <ThemedText variant="badge" color="onMedia" maxFontSizeMultiplier={1.2} style={styles.time}>
        {formatDuration(positionMs)}
      </ThemedText>
      <CircleButton
        {...BUTTON_STYLE}
        icon={isMuted ? VolumeX : Volume2}
        label={isMuted ? 'Unmute' : 'Mute'}
        onPress={() => onChange({ isMuted: !isMuted })}
      />
      <CircleButton
        {...BUTTON_STYLE}
        icon={isFullScreen ? Minimize : Maximize}
        label={isFullScreen ? 'Exit full screen' : 'Full screen'}
        onPress={() => onChange({ isFullScreen: !isFullScreen })}
      />
    </Row>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    controls: {
      position: 'absolute',
      left: SPACE[8],
      right: SPACE[8],
      bottom: SPACE[8],
      borderRadius: CORNER.full,
      backgroundColor: colors.mediaScrim,
    },
    time: { paddingLeft: SPACE[12], fontVariant: ['tabular-nums'] },
  }),
);
