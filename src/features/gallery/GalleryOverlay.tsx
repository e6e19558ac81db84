import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CircleButton } from '../../components/CircleButton';
import { Row } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { CORNER, SPACE } from '../../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';

interface GalleryOverlayProps {
  pageIndex: number;
  pageCount: number;
  altText: string | null;
  onShowPage: (pageIndex: number) => void;
  onClose: () => void;
}

/** The controls over the gallery. The pager buttons serve users who cannot swipe. */
export function GalleryOverlay({
  pageIndex,
  pageCount,
  altText,
  onShowPage,
  onClose,
}: GalleryOverlayProps) {
  const styles = useThemedStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const [isAltTextVisible, setIsAltTextVisible] = useState(false);
  useAnnouncement(`Photo ${pageIndex + 1} of ${pageCount}`);
  return (
    <View style={[styles.overlay, insets]}>
      <Row isSpaced style={styles.topBar}>
        <CircleButton icon={X} label="Close" variant="media" onPress={onClose} />
        {altText !== null && (
          <CircleButton
            icon={isAltTextVisible ? CaptionsOff : Captions}
            label={isAltTextVisible ? 'Hide description' : 'Show description'}
            variant="media"
            onPress={() => setIsAltTextVisible(!isAltTextVisible)}
          />
        )}
      </Row>
      {isAltTextVisible && altText !== null && (
        <ScrollView style={styles.description} contentContainerStyle={styles.descriptionContent}>
          <ThemedText color="onMedia" selectable>
            {altText}
          </ThemedText>
        </ScrollView>
      )}
      {pageCount > 1 && (
        <Row gap={0} style={styles.pager}>
          <CircleButton
            icon={ChevronLeft}
            label="Previous photo"
            variant="plain"
            iconColor="onMedia"
            isDisabled={pageIndex === 0}
            onPress={() => onShowPage(pageIndex - 1)}
          />
          <ThemedText variant="captionStrong" color="onMedia">
            {`${pageIndex + 1} / ${pageCount}`}
          </ThemedText>
          <CircleButton
            icon={ChevronRight}
            label="Next photo"
            variant="plain"
            iconColor="onMedia"
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => onShowPage(pageIndex + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      gap: SPACE[8],
      paddingHorizontal: SPACE[16],
      paddingVertical: SPACE[8],
      pointerEvents: 'box-none',
    },
    topBar: { marginBottom: 'auto', pointerEvents: 'box-none' },
    description: {
      flexGrow: 0,
      maxHeight: '40%',
      borderRadius: CORNER.media,
      backgroundColor: colors.mediaScrim,
    },
    descriptionContent: { padding: SPACE[16] },
    pager: { alignSelf: 'center', borderRadius: CORNER.full, backgroundColor: colors.mediaScrim },
  }),
);
