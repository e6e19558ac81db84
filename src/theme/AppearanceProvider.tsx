import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { AppearanceContext } from './appearance';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['small', 'standard', 'large', 'largest'] as const;

export type ThemeMode = (typeof THEME_MODES)[number];
export type TextSize = (typeof TEXT_SIZES)[number];

const TEXT_SCALES: Record<TextSize, number> = {
  small: 0.92,
  standard: 1,
  large: 1.12,
  largest: 1.28,
};

interface AppearanceProviderProps {
  themeMode?: ThemeMode;
  textSize?: TextSize;
  allowFontScaling?: boolean;
  children: ReactNode;
}

export function AppearanceProvider({
  themeMode = 'system',
  textSize = 'standard',
  allowFontScaling = true,
  children,
}: AppearanceProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const appearance = useMemo(
    () => ({
      colors: isDark ? DARK_PALETTE : LIGHT_PALETTE,
      isDark,
      textScale: TEXT_SCALES[textSize],
      allowFontScaling,
    }),
    [isDark, textSize, allowFontScaling],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
