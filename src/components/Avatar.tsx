import { StyleSheet, View } from 'react-native';

import { FallbackImage } from './FallbackImage';
import { ThemedText } from './ThemedText';
import { CONTROL_SIZE, CORNER } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

interface AvatarProps {
  uri: string | null;
  name: string;
  size?: number;
}

export function Avatar({ uri, name, size = CONTROL_SIZE.avatar }: AvatarProps) {
  const styles = useThemedStyles(themedStyles);
  const initial = name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase() ?? '@';
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <FallbackImage
        uri={uri}
        fallback={
          <ThemedText variant="heading" color="onPrimaryContainer" allowFontScaling={false}>
            {initial}
          </ThemedText>
        }
      />
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: CORNER.full,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
