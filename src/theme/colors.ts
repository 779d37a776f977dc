export const colors = {
  background: '#1E2746',
  tabBar: '#0C2438',
  /** Opaque fill for what floats over content, such as the mini-player. */
  elevated: '#17284B',
  backdrop: 'rgba(5, 10, 26, 0.64)',

  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.76)',
  textOnPrimary: '#123C54',

  primary: '#FFFFFF',
  surface: 'rgba(255, 255, 255, 0.08)',
  surfaceBorder: 'rgba(255, 255, 255, 0.08)',
  /** Only `text` has a contrast of 4.5:1 on this fill. */
  control: 'rgba(255, 255, 255, 0.14)',
  /** Darkens what is behind it: inputs and unavailable controls. */
  inset: 'rgba(9, 14, 38, 0.28)',
  divider: 'rgba(255, 255, 255, 0.12)',
  track: 'rgba(255, 255, 255, 0.2)',
  outline: 'rgba(255, 255, 255, 0.5)',
  glow: 'rgba(255, 255, 255, 0.4)',
  halo: 'rgba(255, 255, 255, 0.03)',
  selection: 'rgba(159, 227, 208, 0.6)',
  transparent: 'transparent',

  /** Progress and the user's own words. */
  accent: '#9FE3D0',
  /** Credits and the streak. */
  highlight: '#F4D58D',
  error: '#FFCAC1',
  errorSurface: 'rgba(74, 28, 48, 0.56)',
  errorBorder: 'rgba(255, 199, 189, 0.32)',
} as const;

export type ColorName = keyof typeof colors;

/** Colour stops, top to bottom. */
export const gradients = {
  background: [colors.background, '#113D56', '#045466'],
  sheet: ['#232E54', '#123F59', '#08505F'],
};
