import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CardsIllustration } from './CardsIllustration';
import { useContentPadding } from './ScreenLayout';
import { Column } from './Stack';
import { Surface } from './Surface';
import { ThemedText } from './ThemedText';
import { SPACE } from '../theme/tokens';

interface EmptyListViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The action to take next. */
  children?: ReactNode;
}

/** Fills the body of a screen that has nothing to show. */
export function EmptyListView({ icon, title, message, children }: EmptyListViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {/* The spacers put the card above the centre, where an open keyboard does not cover it. */}
      <Column style={styles.spaceAbove} />
      <Surface style={styles.card}>
        <CardsIllustration icon={icon} />
        <Column gap={8}>
          <ThemedText role="heading" variant="title" isCentered>
            {title}
          </ThemedText>
          <ThemedText color="onSurfaceVariant" isCentered>
            {message}
          </ThemedText>
        </Column>
        {children}
      </Surface>
      <Column style={styles.spaceBelow} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 3 },
  card: { gap: SPACE[16], paddingHorizontal: SPACE[24], paddingVertical: SPACE[32] },
});
