export const SPACE = { 4: 4, 8: 8, 12: 12, 16: 16, 24: 24, 32: 32 } as const;

export const CORNER = { thumbnail: 12, media: 16, card: 24, tabBar: 28, sheet: 30, full: 999 };

export const CONTROL_SIZE = { chip: 36, avatar: 42, touchTarget: 44, field: 48, button: 50 };

/** Content is centred at this width on tablets. */
export const CENTERED_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const ANIMATION_DURATION_MS = 200;
export const TIMING = { duration: ANIMATION_DURATION_MS };

export const TEXT_VARIANTS = {
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  post: { fontSize: 17, lineHeight: 25, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
