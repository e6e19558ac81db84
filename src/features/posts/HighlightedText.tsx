import type { ComponentProps } from 'react';
import { StyleSheet, Text } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { splitByMatches } from '../../domain/searchMatches';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';

interface HighlightedTextProps extends ComponentProps<typeof ThemedText> {
  text: string;
  searchTerms?: string[];
}

export function HighlightedText({ text, searchTerms = [], ...textProps }: HighlightedTextProps) {
  const styles = useThemedStyles(themedStyles);
  return (
    <ThemedText {...textProps}>
      {splitByMatches(text, searchTerms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </ThemedText>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    match: { fontWeight: '700', color: colors.warning, backgroundColor: colors.warningContainer },
  }),
);
