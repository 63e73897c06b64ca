const lightColors = {
  background: '#F2EFE9',
  surface: '#FFFFFF',
  /** Fields, chips and tiles that sit on `surface`. */
  fill: '#F0F0F2',
  /** Chips and tracks that sit on `background`. */
  fillStrong: '#E5E2DC',
  border: '#E2E1E0',
  text: '#1C1C1E',
  textSecondary: '#63636A',
  button: '#0059CC',
  onButton: '#FFFFFF',
  accent: '#0059CC',
  accentTint: '#E3EEFD',
  live: '#0B7A3B',
  liveTint: '#DFF5E6',
  warning: '#8A4B00',
  warningTint: '#FFF0D6',
  danger: '#B9221E',
  dangerTint: '#FDE8E7',
  dangerButton: '#C92A2A',
  inverse: '#1C1C1E',
  onInverse: '#FFFFFF',
  inverseAccent: '#8EC3FF',
  rider: '#0A7AFF',
  backdrop: '#000000',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: '#14161F',
  surface: '#22252F',
  fill: '#30343F',
  fillStrong: '#2B2E3A',
  border: '#383C49',
  text: '#F2F2F7',
  textSecondary: '#A6A8BA',
  button: '#0059CC',
  onButton: '#FFFFFF',
  accent: '#6CB2FF',
  accentTint: '#17345C',
  live: '#4ADE80',
  liveTint: '#153826',
  warning: '#FFC266',
  warningTint: '#40300F',
  danger: '#FF8A80',
  dangerTint: '#45201F',
  dangerButton: '#C92A2A',
  inverse: '#F2F2F7',
  onInverse: '#1C1C1E',
  inverseAccent: '#0059CC',
  rider: '#0A7AFF',
  backdrop: '#000000',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const spacing = { xs: 4, sm: 8, inset: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { badge: 8, control: 12, card: 16, panel: 22, sheet: 28, pill: 999 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  detailStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

export const shadows = {
  low: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  medium: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.14)' },
  high: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.16)' },
} as const;

export const spring = { damping: 22, stiffness: 220, mass: 1, overshootClamping: true } as const;

export const opacity = { pressed: 0.7, disabled: 0.5 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Limit on the system font scale for controls that float over the map. */
export const MAP_CONTROL_MAX_FONT_SCALE = 1.4;
