const LIGHT_COLORS = {
  background: '#F2F5F8',
  surface: '#FFFFFF',
  muted: '#EDF0F4',
  text: '#12263F',
  secondaryText: '#55657B',
  divider: '#E4E9EF',
  outline: '#7C8BA0',
  primary: '#0868B8',
  primaryTint: '#E3F1FC',
  onPrimary: '#FFFFFF',
  comfortable: '#0B6E3D',
  comfortableTint: '#DFF5E7',
  tight: '#8A4B00',
  tightTint: '#FFEFCC',
  tooLate: '#B3261E',
  tooLateTint: '#FCEBE9',
  live: '#17A35B',
  favorite: '#F5B000',
  busBadge: '#33445C',
  inverseSurface: '#12263F',
  inverseText: '#FFFFFF',
  inverseSecondaryText: '#C5D1DF',
  inversePrimary: '#8FD0FA',
  holiday: '#C8102E',
  holidayDark: '#9E1029',
  onHoliday: '#FFFFFF',
  sky: '#BFE2F8',
  scrim: 'rgba(8, 16, 28, 0.55)',
  mapLand: '#EEF1F4',
  mapWater: '#B9DDF3',
  mapPark: '#D5EBD6',
  mapRoad: '#FFFFFF',
};

const DARK_COLORS = {
  ...LIGHT_COLORS,
  background: '#0C1520',
  surface: '#172332',
  muted: '#202E3F',
  text: '#EEF3F8',
  secondaryText: '#9FB0C4',
  divider: '#263547',
  outline: '#6B7E96',
  primary: '#5CB8F5',
  primaryTint: '#12324D',
  onPrimary: '#0C1520',
  comfortable: '#6FDB9F',
  comfortableTint: '#123626',
  tight: '#FFC766',
  tightTint: '#3D2D0C',
  tooLate: '#FF9D94',
  tooLateTint: '#3A1D1E',
  busBadge: '#4A5F7C',
  inverseSurface: '#2C3E55',
  sky: '#12324D',
  scrim: 'rgba(0, 0, 0, 0.65)',
  mapLand: '#101B28',
  mapWater: '#0A3350',
  mapPark: '#14302A',
  mapRoad: '#2C3E55',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Foreground and background color tokens of each tinted element: notices, tiles and tags. */
export const TONES = {
  info: { color: 'primary', tint: 'primaryTint' },
  success: { color: 'comfortable', tint: 'comfortableTint' },
  warning: { color: 'tight', tint: 'tightTint' },
  danger: { color: 'tooLate', tint: 'tooLateTint' },
  neutral: { color: 'secondaryText', tint: 'muted' },
};

/** One family per weight: Android ignores fontWeight on a bundled font. */
export const FONTS = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
};

export const MAX_FONT_SCALE = 2;

/** Rows stack instead of sharing a line from this font scale up. */
export const LARGE_TEXT_FONT_SCALE = 1.3;

/** maxScale limits the styles that are large already, so that a long word still fits a line. */
export const TEXT_VARIANTS = {
  display: { size: 36, lineHeight: 42, weight: 'bold', maxScale: 1.3 },
  title: { size: 30, lineHeight: 36, weight: 'bold', maxScale: 1.4 },
  sheetTitle: { size: 22, lineHeight: 28, weight: 'bold', maxScale: 1.6 },
  countdown: { size: 19, lineHeight: 22, weight: 'bold' },
  heading: { size: 17, lineHeight: 22, weight: 'semibold' },
  row: { size: 16, lineHeight: 20, weight: 'medium' },
  body: { size: 16, lineHeight: 24, weight: 'regular' },
  label: { size: 14, lineHeight: 18, weight: 'medium' },
  secondary: { size: 13, lineHeight: 17, weight: 'regular' },
  caption: { size: 12, lineHeight: 15, weight: 'medium' },
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { badge: 8, chip: 12, button: 16, card: 18, sheet: 24, pill: 999 };

export const TOUCH_TARGET = 44;

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(18, 38, 63, 0.07)' },
  floating: { boxShadow: '0 2px 8px rgba(18, 38, 63, 0.16)' },
  sheet: { boxShadow: '0 -4px 20px rgba(8, 16, 28, 0.14)' },
};
