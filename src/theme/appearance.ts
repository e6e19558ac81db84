import { createContext, useContext } from 'react';

import { LIGHT_PALETTE, type Palette } from './palettes';
import { TEXT_VARIANTS, type TextVariant } from './tokens';

export interface Appearance {
  colors: Palette;
  isDark: boolean;
  /** The app's own text size setting. The system font scale applies on top of it. */
  textScale: number;
  allowFontScaling: boolean;
}

export const AppearanceContext = createContext<Appearance>({
  colors: LIGHT_PALETTE,
  isDark: false,
  textScale: 1,
  allowFontScaling: true,
});

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function getTextStyle(variant: TextVariant, textScale: number) {
  const { fontSize, lineHeight, fontWeight } = TEXT_VARIANTS[variant];
  return {
    fontSize: Math.round(fontSize * textScale),
    lineHeight: Math.round(lineHeight * textScale),
    fontWeight,
  };
}
