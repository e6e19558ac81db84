export const LIGHT_PALETTE = {
  background: '#F0F2F8',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceVariant: '#EBEEF6',
  outline: 'rgba(20, 26, 60, 0.1)',
  /** The edge of a control that has no label of its own, at a contrast of 3:1 or more. */
  outlineStrong: '#838AA3',
  onSurface: '#12162B',
  onSurfaceVariant: '#565E7A',
  primary: '#4652D0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6E8FB',
  onPrimaryContainer: '#3843B8',
  warning: '#8A4B00',
  warningContainer: '#FDF0D8',
  error: '#B92B35',
  errorContainer: '#FCE9EA',
  success: '#12704A',
  successContainer: '#DFF4EA',
  favourite: '#C27600',
  chartSecondary: '#0E93A6',
  scrim: 'rgba(14, 18, 40, 0.42)',
  shadow: 'rgba(20, 26, 60, 0.07)',
  shadowStrong: 'rgba(20, 26, 60, 0.18)',
  // Media is shown on black in both themes.
  mediaBackground: '#000000',
  mediaScrim: 'rgba(6, 8, 20, 0.72)',
  mediaTrack: 'rgba(255, 255, 255, 0.35)',
  onMedia: '#FFFFFF',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#070A18',
  surface: '#11152B',
  surfaceRaised: '#151A34',
  surfaceVariant: '#212748',
  outline: 'rgba(140, 152, 255, 0.16)',
  outlineStrong: '#757DA6',
  onSurface: '#F3F5FF',
  onSurfaceVariant: '#A6AED2',
  primary: '#5964DE',
  primaryContainer: '#283070',
  onPrimaryContainer: '#B4BBFF',
  warning: '#FBC55A',
  warningContainer: '#372C17',
  error: '#FF9199',
  errorContainer: '#3A1A28',
  success: '#5BDCA7',
  successContainer: '#11322D',
  favourite: '#FBC55A',
  chartSecondary: '#4CCFE0',
  scrim: 'rgba(2, 4, 12, 0.68)',
  shadow: 'transparent',
  shadowStrong: 'rgba(0, 0, 0, 0.5)',
};

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
  media: { background: 'mediaScrim', foreground: 'onMedia' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;
