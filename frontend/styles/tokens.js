import { Platform } from 'react-native';

export const FONTS = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.semibold, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 34 },
  cardTitle: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

// iOS scales text up to 3.6 times, at which a footer fills the screen and one word is wider than it.
export const MAX_FONT_SCALE = 2;
// Text in a header does not scroll, so it grows less than the page's.
export const HEADER_MAX_FONT_SCALE = 1.3;

export const SPACING = { tiny: 4, small: 8, gap: 12, card: 16, page: 20, large: 24 };
export const RADIUS = { zoneCard: 28, card: 20, option: 16, tile: 12, round: 999 };
export const MIN_TARGET_SIZE = Platform.select({ android: 48, default: 44 });
export const BUTTON_HEIGHT = 52;
export const MOTION_DURATION_MS = 200;
