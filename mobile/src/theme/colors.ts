export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'review' | 'neutral';

const lightColors = {
  background: '#F4F7FD',
  surface: '#FFFFFF',
  header: '#E0EDFF',
  border: '#DCE6F6',
  inputBorder: '#B6C2D4',
  track: '#B9D0F8',
  text: '#0F172A',
  secondaryText: '#475569',
  placeholderText: '#64748B',
  primary: '#2563EB',
  primaryText: '#1D4ED8',
  primaryTint: '#EAF2FF',
  onSolid: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.5)',

  info: '#1D4ED8',
  infoFill: '#DBEAFE',
  success: '#166534',
  successFill: '#DCFCE7',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  danger: '#B91C1C',
  dangerFill: '#FEE2E2',
  review: '#6D28D9',
  reviewFill: '#EDE9FE',
  neutral: '#475569',
  neutralFill: '#EEF1F5',

  diagramLine: '#64748B',
  diagramGlass: '#E8EEF6',
  minorPanel: '#A9CCFD',
  moderatePanel: '#FDE68A',
  majorPanel: '#FCB4B4',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0B1220',
  surface: '#151F33',
  header: '#111C33',
  border: '#26344F',
  inputBorder: '#41537A',
  track: '#2B3C60',
  text: '#F1F5F9',
  secondaryText: '#A3B1C6',
  placeholderText: '#8897AF',
  primary: '#2563EB',
  primaryText: '#93C5FD',
  primaryTint: '#1A2A4A',
  onSolid: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',

  info: '#93C5FD',
  infoFill: '#1B3264',
  success: '#86EFAC',
  successFill: '#12351F',
  warning: '#FCD34D',
  warningFill: '#3B2A0B',
  danger: '#FCA5A5',
  dangerFill: '#431719',
  review: '#C4B5FD',
  reviewFill: '#2B1F52',
  neutral: '#A3B1C6',
  neutralFill: '#1D283E',

  diagramLine: '#8897AF',
  diagramGlass: '#222E47',
  minorPanel: '#1E4BA8',
  moderatePanel: '#7A5410',
  majorPanel: '#872527',
};

export const COLOR_SCHEMES = { light: lightColors, dark: darkColors };

/** Fills that carry `onSolid` text in both themes. */
export const SOLID_COLORS: Record<Tone, string> = {
  info: '#2563EB',
  success: '#15803D',
  warning: '#B45309',
  danger: '#DC2626',
  review: '#6D28D9',
  neutral: '#475569',
};

/** Sign-in, the camera, the photo viewer and toasts look the same in both themes. */
export const FIXED_COLORS = {
  brandDark: '#1B2F7B',
  brand: '#2563EB',
  brandLine: '#BFDBFE',
  brandAmber: '#FBBF24',
  brandGreen: '#4ADE80',
  viewerBackground: '#0B1220',
  viewerSurface: '#1D283E',
  viewerAccent: '#93C5FD',
  photoOverlay: 'rgba(15, 23, 42, 0.78)',
  previewTint: 'rgba(11, 18, 32, 0.22)',
  toast: '#26344F',
  white: '#FFFFFF',
};

/** The swatches of the Colour field, by the name that is stored. */
export const PAINT_COLORS = [
  { name: 'White', fill: '#FFFFFF', isLight: true },
  { name: 'Silver', fill: '#CBD5E1', isLight: true },
  { name: 'Grey', fill: '#64748B', isLight: false },
  { name: 'Black', fill: '#0F172A', isLight: false },
  { name: 'Blue', fill: '#1E4FA3', isLight: false },
  { name: 'Red', fill: '#A61B29', isLight: false },
  { name: 'Green', fill: '#1F5A46', isLight: false },
];
