export interface Palette {
  background: readonly [top: string, middle: string, bottom: string];
  surface: string;
  /** Opaque, for sheets and dialogs. */
  raisedSurface: string;
  cardBorder: string;
  inputBorder: string;
  text: string;
  mutedText: string;
  accent: string;
  onAccent: string;
  selectedFill: string;
  danger: string;
  success: string;
  page: string;
  pageText: string;
  tabBar: string;
  shadow: string;
}

export const darkPalette: Palette = {
  background: ['#22318C', '#141E63', '#0B1240'],
  surface: '#FFFFFF17',
  raisedSurface: '#1A2570',
  cardBorder: '#B9C8FF45',
  inputBorder: '#8F9BE0',
  text: '#FFFFFF',
  mutedText: '#C3CBF2',
  accent: '#FFD36B',
  onAccent: '#35200A',
  selectedFill: '#FFD36B21',
  danger: '#FFB4AC',
  success: '#8FE3B4',
  page: '#171F5C',
  pageText: '#FFF6E3',
  tabBar: '#1A2570',
  shadow: '#05082A59',
};

export const lightPalette: Palette = {
  background: ['#CDE6FB', '#F3F1F4', '#FFF8EC'],
  surface: '#FFFFFF',
  raisedSurface: '#FFF8EC',
  cardBorder: '#1C1F4F21',
  inputBorder: '#767BA5',
  text: '#1C1F4F',
  mutedText: '#555A86',
  accent: '#4A3FC4',
  onAccent: '#FFFFFF',
  selectedFill: '#ECE9FF',
  danger: '#B3261E',
  success: '#176B45',
  page: '#FFF8EC',
  pageText: '#2A2350',
  tabBar: '#FFFFFF',
  shadow: '#1C1F4F24',
};

/** The same in both themes. */
export const fixedColors = {
  primaryButton: ['#FFE291', '#F7B93E'],
  onPrimaryButton: '#35200A',
  glow: '#F7B93E66',
  star: '#FFF3C4',
  cloud: '#FFFFFF',
  scrim: '#070B2CA6',
  onScrim: '#FFFFFF',
  bookSpine: ['#00000059', '#FFFFFF30', '#00000030', '#00000000'],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screenMargin: 20 } as const;

export const radii = { sm: 14, md: 22, lg: 26, xl: 30, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  primaryButton: 56,
  formMaxWidth: 520,
  wideMaxWidth: 960,
  tabletShortEdge: 768,
} as const;

export const durations = { press: 150, tab: 220, pageTurn: 400 } as const;

export const fonts = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
  serif: 'Fraunces_600SemiBold',
} as const;

/** `maxScale` caps the large styles, so that a long word still fits on a 320 pt screen. */
export const textStyles = {
  title: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 38, maxScale: 1.25 },
  heading: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30, maxScale: 1.4 },
  section: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, maxScale: 1.6 },
  button: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24, maxScale: 1.6 },
  smallButton: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22, maxScale: 1.6 },
  label: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19, maxScale: 2 },
  captionBold: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19, maxScale: 2 },
  tile: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19, maxScale: 1.6 },
  control: { fontFamily: fonts.heavy, fontSize: 14, lineHeight: 19, maxScale: 1.1 },
  timestamp: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19, maxScale: 1.3 },
  tab: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, maxScale: 1.15 },
  display: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 38, maxScale: 1.3 },
  largeDisplay: { fontFamily: fonts.serif, fontSize: 42, lineHeight: 52, maxScale: 1.3 },
  storyTitle: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28, maxScale: 1.6 },
  coverTitle: { fontFamily: fonts.serif, fontSize: 15, lineHeight: 19, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof textStyles;
