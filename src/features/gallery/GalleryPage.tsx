import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { GalleryMotion } from './useGalleryGestures';
import { Badge } from '../../components/Badge';
import { FallbackImage } from '../../components/FallbackImage';
import type { MediaItem } from '../../domain/post';
import { useFileUri } from '../library/useFileUri';

/** On iOS an image is decoded at the size of its view, so a larger view, scaled down, stays sharp when zoomed. */
const DECODE_SCALE = 2;

/** Android resizes to 2,048 pixels at most, and cannot draw a bitmap of more than 100 MB. */
const MAX_WHOLE_PIXEL_COUNT = 4096 * 4096;

const PAGE_GAP = 16;

interface GalleryPageProps {
  image: MediaItem;
  index: number;
  isCurrent: boolean;
  motion: GalleryMotion;
}

export function GalleryPage({ image, index, isCurrent, motion }: GalleryPageProps) {
  const { width, height } = useWindowDimensions();
  const { pagePosition, closeOffset, scale, offsetX, offsetY } = motion;
  const pageStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          (index - pagePosition.get()) * (width + PAGE_GAP) + (isCurrent ? offsetX.get() : 0),
      },
      { translateY: offsetY.get() + closeOffset.get() },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));
  const canDecodeWhole = image.width * image.height <= MAX_WHOLE_PIXEL_COUNT;
  const decodeSize = { width: width * DECODE_SCALE, height: height * DECODE_SCALE };

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={image.altText ?? `Photo ${index + 1}`}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.centered, pageStyle]}
    >
      <View style={[styles.centered, styles.scaledDown, decodeSize]}>
        <FallbackImage
          uri={useFileUri(image.fileName)}
          resizeMode="contain"
          resizeMethod={canDecodeWhole ? 'none' : 'resize'}
          fallback={<Badge label="Photo missing" icon={ImageOff} style={styles.scaledUp} />}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  scaledDown: { transform: [{ scale: 1 / DECODE_SCALE }] },
  scaledUp: { transform: [{ scale: DECODE_SCALE }] },
});
