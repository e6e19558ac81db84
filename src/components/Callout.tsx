import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Stack';
import { Surface } from './Surface';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';
import { useAppearance } from '../theme/appearance';
import { type Tone, TONES } from '../theme/palettes';
import { SPACE } from '../theme/tokens';

export interface Notice {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
}

interface CalloutProps extends Notice {
  /** False for a callout that is part of the page and not the result of an action. */
  isAnnounced?: boolean;
  children?: ReactNode;
}

export function Callout({
  tone,
  icon,
  title,
  message,
  isAnnounced = true,
  children,
}: CalloutProps) {
  const { colors } = useAppearance();
  const { background, foreground } = TONES[tone];
  useAnnouncement(isAnnounced ? `${title} ${message ?? ''}` : null);
  return (
    <Surface variant="inset" style={[styles.callout, { backgroundColor: colors[background] }]}>
      <Row accessible role={isAnnounced ? 'alert' : undefined} style={styles.content}>
        <ThemedIcon icon={icon} size={18} color={foreground} />
        <Column isFlexible>
          <ThemedText variant="captionStrong" color={foreground}>
            {title}
          </ThemedText>
          {message !== undefined && (
            <ThemedText variant="caption" color={foreground}>
              {message}
            </ThemedText>
          )}
        </Column>
      </Row>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  callout: { gap: SPACE[12] },
  content: { alignItems: 'flex-start' },
});
