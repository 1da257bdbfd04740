import type { TextStyle } from 'react-native';

export const colors = {
  shell: '#000000',
  shellRaised: '#1A1A1A',
  shellHairline: '#2F3437',
  onShell: '#FFFFFF',
  onShellMuted: '#B4B9C2',

  sheet: '#FFFFFF',
  card: '#F9FAFB',
  well: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#8B929E',
  heading: '#111827',
  body: '#4B5563',
  muted: '#6B7280',

  distance: '#1D4ED8',
  distanceGround: '#EFF6FF',
  distanceOnShell: '#3B82F6',
  warning: '#B45309',
  warningGround: '#FFFBEB',
  warningOnShell: '#FBBF24',
  danger: '#DC2626',
  dangerGround: '#FFF8F8',

  mapLand: '#212121',
  mapRoad: '#707070',
  scrim: 'rgba(0, 0, 0, 0.55)',
} as const;
export type ColorName = keyof typeof colors;

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32, huge: 40 } as const;

export const radius = { badge: 8, field: 12, card: 16, drawer: 24, pill: 999 } as const;

export const size = { target: 44, field: 50, button: 55, tabBar: 60 } as const;

/** One family for each weight, which both platforms resolve alike. */
export const fonts = {
  regular: 'Geist-Regular',
  semibold: 'Geist-SemiBold',
  bold: 'Geist-Bold',
  black: 'Geist-Black',
} as const;

export const typography = {
  entry: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  screenTitle: { fontFamily: fonts.black, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  drawerTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  button: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  field: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.body },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.muted },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.muted,
  },
} as const satisfies Record<string, TextStyle>;

/** Only what floats casts a shadow. */
export const floating = { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.28)' } as const;

// Reanimated's own mass is 4, which overshoots.
export const spring = { stiffness: 100, damping: 15, mass: 1 } as const;
