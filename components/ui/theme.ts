/**
 * Design tokens. The Tailwind configuration and the Expo configuration load this module in Node, so
 * it must not import anything.
 */

/** Appends an alpha channel to a six-digit hex colour. `opacity` is in the range 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}

export const colors = {
  background: '#0f172a',
  surface: '#1e293b',
  highlight: '#334155',
  primary: '#9f6efa',
  success: '#22c55e',
  warning: '#eab308',
  danger: '#ef4444',
  info: '#3b82f6',
  white: '#ffffff',
  black: '#000000',
} as const;

/** Every tone but `inverse` has a contrast of at least 4.5:1 on a card. */
export const textColors = {
  primary: '#f8fafc',
  secondary: '#cbd5e1',
  tertiary: '#94a3b8',
  inverse: colors.background,
  accent: '#c4b5fd',
  success: '#86efac',
  warning: '#fde047',
  danger: '#fca5a5',
  info: '#93c5fd',
} as const;

export type TextTone = keyof typeof textColors;

/** `light` is for text and icons on a dark surface; `deep` is for generated covers. */
export const hues = {
  orange: { light: '#fdba74', deep: '#c2410c' },
  sky: { light: '#7dd3fc', deep: '#0369a1' },
  pink: { light: '#f9a8d4', deep: '#be185d' },
  yellow: { light: '#fde047', deep: '#a16207' },
  indigo: { light: '#b4bfff', deep: '#4338ca' },
  teal: { light: '#5eead4', deep: '#0f766e' },
  lime: { light: '#bef264', deep: '#4d7c0f' },
  slate: { light: '#cbd5e1', deep: '#475569' },
  violet: { light: '#c4b5fd', deep: '#6d28d9' },
} as const;

export type Hue = (typeof hues)[keyof typeof hues];

export const gradients = {
  background: [colors.background, '#1e1b4b', '#312e81'],
  accent: ['#06b6d4', '#ec4899', '#f59e0b'],
} as const;

export const googleBrandColors = {
  blue: '#4285f4',
  green: '#34a853',
  yellow: '#fbbc05',
  red: '#ea4335',
} as const;

export const fontFamilies = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  code: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 38, letterSpacing: 4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21 },
  reading: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  /** Has no line height, since it is nested in a line of other text. */
  citation: { fontFamily: fontFamilies.bold, fontSize: 13 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.2 },
} as const;

export type TextVariant = keyof typeof typography;

export const radii = { chip: 6, control: 14, card: 16, dialog: 24, sheet: 28, pill: 30 } as const;

/** Dimensions in points. */
export const sizes = {
  touchTarget: 44,
  pillHeight: 52,
  screenPadding: 16,
  barGap: 8,
} as const;

/** Upper bound of the font scale for text inside a control of fixed height. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const shadows = {
  floating: `0 6px 20px ${applyOpacity(colors.black, 0.35)}`,
  /** Wide and dark, so that a toast does not read as one of the cards beneath it. */
  toast: `0 4px 28px 8px ${applyOpacity(colors.black, 0.6)}`,
} as const;
