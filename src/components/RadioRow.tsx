import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';

import { PressableArea } from './PressableArea';
import { SelectionMark } from './SelectionMark';
import { Column, Row } from './Stack';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { CONTROL_SIZE, CORNER, SPACE } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  detail?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RadioRow({
  title,
  subtitle,
  detail,
  isSelected,
  isDisabled,
  onPress,
}: RadioRowProps) {
  const styles = useThemedStyles(themedStyles);
  const color = isDisabled ? 'onSurfaceVariant' : 'onSurface';
  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      disabledStyle={styles.disabled}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {isDisabled ? <ThemedIcon icon={Ban} size={24} /> : <SelectionMark isSelected={isSelected} />}
      <Column isFlexible>
        <Row isSpaced wraps gap={0}>
          <ThemedText variant="bodyStrong" color={color} style={styles.title}>
            {title}
          </ThemedText>
          {detail !== undefined && (
            <ThemedText variant="bodyStrong" color={color}>
              {detail}
            </ThemedText>
          )}
        </Row>
        {subtitle !== undefined && (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </ThemedText>
        )}
      </Column>
    </PressableArea>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    row: {
      minHeight: CONTROL_SIZE.button,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE[12],
      paddingHorizontal: SPACE[16],
      paddingVertical: 10,
      borderRadius: CORNER.media,
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    // Not faded, because the subtitle says why the row is disabled.
    disabled: { borderColor: colors.outline, backgroundColor: 'transparent' },
    title: { flexShrink: 1, paddingRight: SPACE[8] },
  }),
);
