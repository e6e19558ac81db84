import { useAppearance } from './appearance';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export interface ThemedStyles<Styles> {
  light: Styles;
  dark: Styles;
}

/** Builds a component's styles once for each theme. */
export function defineThemedStyles<Styles>(
  buildStyles: (colors: Palette) => Styles,
): ThemedStyles<Styles> {
  return { light: buildStyles(LIGHT_PALETTE), dark: buildStyles(DARK_PALETTE) };
}

export function useThemedStyles<Styles>(themedStyles: ThemedStyles<Styles>): Styles {
  return useAppearance().isDark ? themedStyles.dark : themedStyles.light;
}
