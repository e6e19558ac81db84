import { StyleSheet, View } from 'react-native';

import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';
import { CONTROL_SIZE, CORNER, SPACE } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(themedStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: SPACE[4], bottom: SPACE[4] }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <ThemedText
              variant="captionStrong"
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
            >
              {option.label}
            </ThemedText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: SPACE[4],
      borderRadius: CONTROL_SIZE.touchTarget / 2,
      backgroundColor: colors.surfaceVariant,
    },
    segment: {
      flexGrow: 1,
      minHeight: CONTROL_SIZE.chip,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACE[8],
      borderRadius: CORNER.full,
    },
    selected: { backgroundColor: colors.primary },
  }),
);
