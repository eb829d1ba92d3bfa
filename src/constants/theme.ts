import type { TextStyle } from 'react-native';

export const colors = {
  background: '#000000',
  surface: '#121212',
  surfaceRaised: '#1c1c1e',
  controlBackground: '#262629',
  controlBackgroundRaised: '#303034',
  border: '#2a2a2d',
  divider: '#222225',
  textPrimary: '#ffffff',
  textBody: '#dedee2',
  textSecondary: '#b8b8bd',
  textTertiary: '#94949a',
  accent: '#ff6a00',
  onAccent: '#140800',
  accentText: '#ff9a4d',
  accentSurface: '#2a1406',
  accentSelected: '#3d1d08',
  accentBorder: '#7a3708',
  rating: '#ffb43a',
  emptyStar: '#48484d',
  warningSurface: '#2e2008',
  success: '#4cd964',
  successSurface: '#0d2613',
  dangerText: '#ff6b61',
  dangerFill: '#c9281e',
  dangerSurface: '#3a1411',
  playerOne: '#ff9a4d',
  playerTwo: '#6fd3e0',
  skeleton: '#1f1f22',
  skeletonHighlight: '#4d2a10',
  posterEdge: 'rgba(255,255,255,0.1)',
  posterInitial: 'rgba(255,255,255,0.09)',
  inactiveIndicator: 'rgba(255,255,255,0.35)',
  barTrack: 'rgba(255,255,255,0.2)',
  artworkOverlay: 'rgba(0,0,0,0.6)',
  translucentControl: 'rgba(36,36,39,0.7)',
  moon: '#ffe9c7',
  posterDim: 'rgba(0,0,0,0.35)',
  sheetScrim: 'rgba(0,0,0,0.7)',
  dialogScrim: 'rgba(0,0,0,0.8)',
  transparent: 'rgba(0,0,0,0)',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  header: ['rgba(255,70,20,0.2)', 'rgba(255,70,20,0)'],
  tonight: ['#ff9a3c', colors.accent],
  accentCard: [colors.accentSurface, colors.surface],
  iconCard: [colors.accentSelected, colors.onAccent],
  moodRow: [colors.background, '#15112e', colors.background],
  logo: ['#ffb347', colors.accent, '#f04a00'],
  skeleton: [colors.skeleton, colors.skeletonHighlight, colors.skeleton],
  fadeToBackground: [colors.transparent, colors.background],
  topScrim: ['rgba(0,0,0,0.7)', 'rgba(0,0,0,0.5)', colors.transparent],
  bottomScrim: [colors.transparent, 'rgba(0,0,0,0.75)', colors.background],
} as const;

/** Gradients for titles without artwork. The title id selects one. */
export const fallbackGradients = [
  ['#7a1a22', '#16050a'],
  ['#0f5560', '#04141a'],
  ['#3a2f86', '#0a0a24'],
  ['#7a4410', '#160a04'],
  ['#17457f', '#040d1c'],
  ['#6e1f5c', '#160512'],
  ['#1f5a2e', '#05140a'],
  ['#3d4a5c', '#0a0e14'],
] as const;

/** Each weight is a family of its own, so no style sets `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  headingBold: 'InterTight-Bold',
  headingExtraBold: 'InterTight-ExtraBold',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.headingExtraBold,
    fontSize: 40,
    lineHeight: 42,
    // Android clips text to its box, and the line height leaves descenders no room.
    paddingBottom: 2,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.headingBold,
    fontSize: 30,
    lineHeight: 34,
    letterSpacing: -0.3,
  },
  titleSmall: { fontFamily: fonts.headingBold, fontSize: 24, lineHeight: 28 },
  heading: { fontFamily: fonts.headingBold, fontSize: 20, lineHeight: 24 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionSmall: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 20,
  chatGutter: 16,
  gridGap: 10,
} as const;

export const radii = {
  badge: 6,
  thumbnail: 8,
  poster: 12,
  control: 12,
  card: 16,
  dialog: 20,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  icon: 20,
  iconSmall: 16,
  tabIcon: 23,
  headerHeight: 56,
  tabBarHeight: 50,
  railPosterWidth: 130,
  /** Width divided by height. */
  posterAspectRatio: 2 / 3,
} as const;

export const motion = {
  pressScale: 0.97,
  pressMs: 120,
  imageFadeMs: 350,
  collapseMs: 220,
  carouselIntervalMs: 7000,
  skeletonSweepMs: 1500,
  toastMs: 4000,
} as const;

export const shadows = {
  floating: '0 6px 24px 6px rgba(0,0,0,0.7)',
} as const;

/** The largest text scale in a header or a row of tabs, which must stay on one line. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const DISABLED_OPACITY = 0.4;
