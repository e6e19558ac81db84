import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { FallbackImage } from '../../components/FallbackImage';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Stack';
import { ThemedIcon } from '../../components/ThemedIcon';
import { ThemedText } from '../../components/ThemedText';
import { getPictureFileName, type MediaItem } from '../../domain/post';
import { SPACE } from '../../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';
import { formatDuration } from '../../utils/format';
import { useFileUri } from '../library/useFileUri';

export function MissingFileView({ label }: { label: string }) {
  const styles = useThemedStyles(themedStyles);
  return (
    <Column gap={4} style={styles.tile}>
      <ThemedIcon icon={ImageOff} size={24} />
      <ThemedText variant="badge" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </ThemedText>
    </Column>
  );
}

function VideoOverlay({ video }: { video: MediaItem }) {
  const styles = useThemedStyles(themedStyles);
  const duration = video.durationMs === null ? null : formatDuration(video.durationMs);
  const cornerLabel = video.isGif ? 'GIF' : duration;
  return (
    <View style={styles.overlay}>
      {video.state === 'saved' ? (
        <IconCircle icon={Play} tone="media" size={52} isIconFilled />
      ) : (
        <Badge label="Not saved" icon={VideoOff} tone="media" style={styles.topBadge} />
      )}
      {cornerLabel !== null && (
        <Badge label={cornerLabel} tone="media" style={styles.bottomBadge} />
      )}
    </View>
  );
}

/** An image, or a video's thumbnail with its state. It fills its parent. */
export function MediaTile({ item }: { item: MediaItem }) {
  const styles = useThemedStyles(themedStyles);
  const uri = useFileUri(getPictureFileName(item));
  const isVideo = item.kind === 'video';
  return (
    <View style={styles.tile}>
      <FallbackImage uri={uri} fallback={!isVideo && <MissingFileView label="Photo missing" />} />
      {isVideo && <VideoOverlay video={item} />}
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surfaceVariant,
    },
    overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
    topBadge: { position: 'absolute', top: SPACE[8], left: SPACE[8] },
    bottomBadge: { position: 'absolute', bottom: SPACE[8], left: SPACE[8] },
  }),
);
