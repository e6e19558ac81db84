import { Text, type TextProps } from 'react-native';

import { getTextStyle, useAppearance } from '../theme/appearance';
import type { ColorName } from '../theme/palettes';
import type { TextVariant } from '../theme/tokens';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors, textScale, allowFontScaling } = useAppearance();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={2}
      style={[getTextStyle(variant, textScale), { color: colors[color], textAlign }, style]}
      {...textProps}
    />
  );
}
