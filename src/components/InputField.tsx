import { useFocusEffect } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { CircleButton } from './CircleButton';
import { ThemedIcon } from './ThemedIcon';
import { getTextStyle, useAppearance } from '../theme/appearance';
import { CONTROL_SIZE, CORNER, SPACE } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

interface TextEntryProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A themed text input without a frame. */
export function TextEntry({ label, style, ...inputProps }: TextEntryProps) {
  const { colors, isDark, textScale } = useAppearance();
  const styles = useThemedStyles(themedStyles);
  const { fontSize, lineHeight } = getTextStyle('body', textScale);

  // A screen stays mounted below the next one, so its keyboard would stay open.
  const inputRef = useRef<TextInput>(null);
  useFocusEffect(useCallback(() => () => inputRef.current?.blur(), []));

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.onSurfaceVariant}
      // iOS misplaces the text of a single-line input that has a line height.
      style={[
        styles.entry,
        { fontSize },
        inputProps.multiline && [styles.top, { lineHeight }],
        style,
      ]}
      {...inputProps}
    />
  );
}

interface InputFieldProps extends TextEntryProps {
  icon?: LucideIcon;
  hasError?: boolean;
}

export function InputField({ icon, hasError, style, ...entryProps }: InputFieldProps) {
  const styles = useThemedStyles(themedStyles);
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, value, onChangeText } = entryProps;
  return (
    <View
      style={[
        styles.frame,
        multiline && styles.multilineFrame,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && <ThemedIcon icon={icon} />}
      <TextEntry
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.framedEntry, style]}
        {...entryProps}
      />
      {!multiline && value !== '' && (
        <CircleButton icon={X} label="Clear" variant="plain" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    entry: { padding: 0, color: colors.onSurface, outlineWidth: 0, outlineStyle: 'solid' },
    top: { verticalAlign: 'top' },
    frame: {
      minHeight: CONTROL_SIZE.field,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE[8],
      paddingLeft: SPACE[16],
      paddingRight: SPACE[4],
      borderRadius: CORNER.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    multilineFrame: { paddingRight: SPACE[16], borderRadius: CORNER.media },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    framedEntry: { flex: 1, minWidth: 0, paddingVertical: SPACE[12] },
  }),
);
