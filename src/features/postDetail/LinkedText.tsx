import { StyleSheet, View } from 'react-native';

import { useOpenLink } from './useOpenLink';
import { ThemedText } from '../../components/ThemedText';
import type { TextVariant } from '../../theme/tokens';
import { removeUrlSchemes, splitByLinks } from '../../utils/links';
import { splitIntoBlocks } from '../../utils/splitIntoBlocks';

/** A text view is drawn into one bitmap, so a very long text is spread over several views. */
const MAX_BLOCK_LENGTH = 2000;

/** Selectable text whose http and https links open in the browser. */
export function LinkedText({ text, variant }: { text: string; variant: TextVariant }) {
  const openLink = useOpenLink();
  return (
    <View>
      {splitIntoBlocks(text, MAX_BLOCK_LENGTH).map((block, blockIndex) => (
        <ThemedText key={blockIndex} variant={variant} selectable>
          {splitByLinks(block).map((segment, segmentIndex) =>
            segment.isLink ? (
              <ThemedText
                key={segmentIndex}
                role="link"
                variant={variant}
                color="onPrimaryContainer"
                onPress={() => openLink(segment.text)}
                style={styles.link}
              >
                {removeUrlSchemes(segment.text)}
              </ThemedText>
            ) : (
              segment.text
            ),
          )}
        </ThemedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
