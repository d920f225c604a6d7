import type { TextStyle, ViewStyle } from 'react-native';
import type { DisplayLevel } from '../../domain/hazard/types';

export const colors = {
  background: '#1a1a2e',
  card: '#16213e',
  cardSelected: '#132f4f',
  border: '#2a2a4a',
  panel: '#050c1a',
  panelOutline: '#00bfff73',
  accent: '#00bfff',
  accentTint: '#00bfff26',
  halo: '#00bfff40',
  onAccent: '#00121f',
  text: '#ffffff',
  textSecondary: '#aaaacc',
  /** Fill of chips, skeletons and inactive tracks. */
  fill: '#ffffff1a',
  tick: '#565d82',
  scrim: '#02050cb8',
  pro: '#ffd166',
  proTint: '#ffd16624',
  live: '#34c759',
  black: '#000000',
  transparent: '#00000000',
} as const;

interface LevelColors {
  /** Lines, icons and outlines. */
  solid: string;
  text: string;
  /** Translucent fill behind `text`. */
  tint: string;
  /** Opaque fill behind `text`, for use over the map. */
  surface: string;
  /** The hazard strip and the timeline, where `none` recedes. */
  strip: string;
}

export const levelColors: Record<DisplayLevel, LevelColors> = {
  none: {
    solid: '#13bdff',
    text: '#13bdff',
    tint: '#13bdff24',
    surface: '#06243a',
    strip: '#1578ab',
  },
  advisory: {
    solid: '#ffcc00',
    text: '#ffcc00',
    tint: '#ffcc0024',
    surface: '#2a2408',
    strip: '#ffcc00',
  },
  caution: {
    solid: '#ff9500',
    text: '#ff9f1a',
    tint: '#ff950024',
    surface: '#2e1c08',
    strip: '#ff9500',
  },
  danger: {
    solid: '#ff453a',
    text: '#ff7a70',
    tint: '#ff453a24',
    surface: '#300c12',
    strip: '#ff453a',
  },
  unknown: {
    solid: '#9aa4b8',
    text: '#b4bccc',
    tint: '#9aa4b824',
    surface: '#1b2130',
    strip: '#9aa4b8',
  },
};

export const mapColors = {
  land: '#1a1a2e',
  water: '#0a1022',
  boundary: '#4a4e6e',
  minorRoad: '#484d70',
  majorRoad: '#616a96',
  label: '#d5d9ee',
  regionLabel: '#8b90b5',
  routeCasing: '#06244a',
} as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { sm: 12, md: 20, lg: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  drivingTouchTarget: 56,
  button: 52,
  iconTile: 40,
  strip: 8,
  hairline: 1,
  outline: 1.5,
  /** Forms and dialogs do not grow beyond this width. */
  maxContentWidth: 480,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32, xxl: 48 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const durationsMs = {
  fast: 150,
  normal: 250,
  camera: 600,
  pulse: 1000,
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

/** Text follows the system's size setting up to this factor. */
export const MAX_FONT_SCALE = 1.6;

export const surfaces = {
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.hairline,
    borderRadius: radii.md,
  },
  selectedCard: {
    backgroundColor: colors.cardSelected,
    borderColor: colors.accent,
    boxShadow: '0 0 12px #00bfff47',
  },
  /** A floating panel over the map. */
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors.panelOutline,
    borderWidth: sizes.outline,
    borderRadius: radii.md,
  },
  /** A sheet or panel on the bottom edge. Its side outlines lie off screen. */
  bottomPanel: {
    backgroundColor: colors.panel,
    borderColor: colors.panelOutline,
    borderWidth: sizes.outline,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    marginHorizontal: -sizes.outline,
  },
  /** Fades the map's labels behind text that is drawn over them. */
  mapBackdrop: {
    backgroundColor: '#12142ae0',
    boxShadow: '0 0 8px 8px #12142ae0',
  },
  /** For a container that receives the focus but is not a control. */
  noFocusRing: { outlineStyle: 'solid', outlineWidth: 0 },
  glow: { boxShadow: '0 0 16px #00bfff59' },
} as const satisfies Record<string, ViewStyle>;
