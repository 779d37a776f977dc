export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  small: 8,
  cell: 14,
  thumbnail: 18,
  card: 26,
  cover: 32,
  sheet: 32,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 56,
  controlLarge: 80,
  badge: 32,
  indicator: 26,
  iconSmall: 16,
  icon: 20,
  iconLarge: 26,
  iconExtraLarge: 34,
  thumbnailSmall: 44,
  thumbnail: 56,
  thumbnailLarge: 64,
  coverSmall: 120,
  cover: 208,
  coverLarge: 260,
  /** The widest centered paragraph. */
  message: 330,
  ring: 108,
  ringLarge: 232,
  ringStroke: 6,
  track: 4,
  hairline: 1,
  border: 2,
  borderThick: 3,
} as const;

export const opacities = {pressed: 0.64, disabled: 0.55} as const;

export const motion = {
  quickMs: 200,
  sheetMs: 320,
  fadeMs: 600,
  pulseMs: 1200,
  /** Sealing or opening a time capsule. */
  envelopeMs: 2200,
  /** One in-breath or one out-breath. */
  breathMs: 5000,
} as const;
