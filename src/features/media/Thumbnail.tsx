import type { LucideIcon } from 'lucide-react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FallbackImage } from '../../components/FallbackImage';
import { ThemedIcon } from '../../components/ThemedIcon';
import { CORNER } from '../../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';
import { useFileUri } from '../library/useFileUri';

interface ThumbnailProps {
  fileName: string | null;
  size?: number;
  /** Shown when there is no file. */
  fallbackIcon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({ fileName, size, fallbackIcon = ImageOff, style }: ThumbnailProps) {
  const styles = useThemedStyles(themedStyles);
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }, style]}>
      <FallbackImage uri={useFileUri(fileName)} fallback={<ThemedIcon icon={fallbackIcon} />} />
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    thumbnail: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: CORNER.thumbnail,
      backgroundColor: colors.surfaceVariant,
    },
  }),
);
