import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CircleButton } from './CircleButton';
import { Column, Row } from './Stack';
import { ThemedText } from './ThemedText';
import { CONTROL_SIZE, SPACE } from '../theme/tokens';

const NO_BREAK_SPACE = '\u00A0';

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** `tab` has a large title; `stack` has a back button. */
  variant?: 'tab' | 'stack';
  actions?: ReactNode;
}

export function BackButton() {
  const navigation = useNavigation();
  return <CircleButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />;
}

export function ScreenHeader({ title, subtitle, variant = 'stack', actions }: ScreenHeaderProps) {
  const isTab = variant === 'tab';
  // A blank line keeps every tab's title at the same height, also while its subtitle loads.
  const caption = subtitle ?? (isTab ? NO_BREAK_SPACE : null);
  return (
    <Row style={styles.header}>
      {!isTab && <BackButton />}
      <Column isFlexible style={styles.titles}>
        <ThemedText
          role="heading"
          variant={isTab ? 'headline' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </ThemedText>
        {typeof caption === 'string' ? (
          <ThemedText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {caption}
          </ThemedText>
        ) : (
          caption
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: CONTROL_SIZE.field },
  titles: { paddingLeft: SPACE[4] },
});
