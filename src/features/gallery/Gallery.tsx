import { useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { GalleryOverlay } from './GalleryOverlay';
import { GalleryPage } from './GalleryPage';
import { useGalleryGestures } from './useGalleryGestures';
import { getAspectRatio, type MediaItem } from '../../domain/post';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';

interface GalleryProps {
  images: MediaItem[];
  initialIndex: number;
  onClose: () => void;
}

export function Gallery({ images, initialIndex, onClose }: GalleryProps) {
  const styles = useThemedStyles(themedStyles);
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const currentImage = images[pageIndex];
  const aspectRatio = currentImage ? getAspectRatio(currentImage) : 1;
  const imageWidth = Math.min(width, height * aspectRatio);

  const { gesture, showPage, motion } = useGalleryGestures({
    viewport: { width, height },
    imageSize: { width: imageWidth, height: imageWidth / aspectRatio },
    pageIndex,
    pageCount: images.length,
    onPageChange: setPageIndex,
    onClose,
  });
  const { closeOffset } = motion;
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - closeOffset.get() / height }));

  return (
    <View style={styles.gallery}>
      <StatusBar barStyle="light-content" />
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.gallery}>
          {images.map((image, index) => (
            <GalleryPage
              key={image.id}
              image={image}
              index={index}
              isCurrent={index === pageIndex}
              motion={motion}
            />
          ))}
        </View>
      </GestureDetector>
      <GalleryOverlay
        pageIndex={pageIndex}
        pageCount={images.length}
        altText={currentImage?.altText ?? null}
        onShowPage={showPage}
        onClose={onClose}
      />
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    gallery: { flex: 1, overflow: 'hidden' },
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.mediaBackground },
  }),
);
