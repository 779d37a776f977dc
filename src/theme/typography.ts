import type {TextStyle} from 'react-native';

/** PostScript names. Setting fontWeight as well makes Android fall back to Roboto. */
export const fonts = {
  light: 'Figtree-Light',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.light,
    fontSize: 56,
    lineHeight: 64,
    letterSpacing: -1,
  },
  number: {fontFamily: fonts.light, fontSize: 36, lineHeight: 42},
  spokenLarge: {fontFamily: fonts.light, fontSize: 27, lineHeight: 34},
  spoken: {fontFamily: fonts.light, fontSize: 23, lineHeight: 30},
  title: {
    fontFamily: fonts.semiBold,
    fontSize: 30,
    lineHeight: 35,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: fonts.semiBold,
    fontSize: 24,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  subheading: {fontFamily: fonts.semiBold, fontSize: 19, lineHeight: 24},
  button: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 20},
  labelSmall: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 20},
  bodyLarge: {fontFamily: fonts.regular, fontSize: 17, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 24},
  bodySmall: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  tabLabel: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 14},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_FONT_SCALE = 2;
/** Above this size, a word of ten letters is wider than the smallest phone. */
const MAX_SCALED_FONT_SIZE = 42;

/** For text in a shape that cannot grow: a ring, a circle, a bar. */
export const MAX_CONSTRAINED_FONT_SCALE = 1.3;

/** Text doubles, except that large variants grow less, as the system's own titles do. */
export function getMaxFontScale(variant: TextVariant): number {
  const scale = MAX_SCALED_FONT_SIZE / typography[variant].fontSize;
  return Math.max(1, Math.min(scale, MAX_FONT_SCALE));
}
