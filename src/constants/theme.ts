import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0A1628',
  backgroundDeep: '#050D1A',
  card: 'rgba(255, 255, 255, 0.05)',
  control: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.09)',
  borderHighlight: 'rgba(255, 255, 255, 0.14)',
  outline: '#7F8FA9',
  switchTrack: '#3B4A63',
  sheet: '#14233A',
  toast: '#223450',
  scrim: 'rgba(2, 6, 16, 0.7)',
  tabBar: 'rgba(10, 22, 40, 0.94)',
  night: '#07091F',
  nightGlow: '#191B4B',
  exerciseTop: '#1E3A8A',
  exerciseBottom: '#172B63',
  text: '#FFFFFF',
  textOnHero: '#D5E2EE',
  textSecondary: '#A3B1C6',
  textInverse: '#0A1628',
  primary: '#2DD4BF',
  primaryDeep: '#14B8A6',
  primaryLight: '#5EEAD4',
  meals: '#FDBA74',
  movement: '#2DD4BF',
  strength: '#7DB8FF',
  sleep: '#A5B4FC',
  cycle: '#F9A8D4',
  danger: '#FCA5A5',
  transparent: 'transparent',
} as const;

/** Returns hexColor, given as `#RRGGBB`, with an alpha channel. The default opacity is that of icon tiles. */
export function applyOpacity(hexColor: string, opacity: number = 0.13): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { tile: 14, control: 16, card: 24, hero: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  tile: 40,
  screenPadding: 20,
  maxContentWidth: 560,
} as const;

export const motion = { fastMs: 150, normalMs: 250, slowMs: 400, pressedScale: 0.97 } as const;

export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 48, lineHeight: 58, letterSpacing: -1.2 },
  title: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  cardTitle: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  prompt: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  chip: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 1.1, textTransform: 'uppercase' },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;
