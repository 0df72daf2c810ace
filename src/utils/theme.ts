export const colors = {
  background: '#03130D',
  surface: '#0A261C',
  header: '#064E3B',
  border: '#1F5C44',
  text: '#FFFFFF',
  textSecondary: '#A7F3D0',
  primary: '#4CE047',
  /** The saved gate, and posts that are queued. */
  gold: '#FCD34D',
  error: '#FCA5A5',
  /** Text and icons on `primary`, `gold` and `error`. */
  onAccent: '#03130D',
  black: '#000000',
  ripple: 'rgba(255, 255, 255, 0.24)',
  backdrop: 'rgba(0, 0, 0, 0.78)',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = {xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 40} as const;

export const radii = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  hero: 20,
  xl: 24,
  pill: 999,
} as const;

export const MIN_TOUCH_TARGET_DP = 48;
