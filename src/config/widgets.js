import { COLORS } from './theme.js';

/** Joins the widget's entries in app.config.js to its layouts in src/widgets/. */
export const WIDGET_NAME = 'Departures';

export const WIDGET_LABEL = 'Favorites';

/** The header has the same blue in both color schemes. */
const createPalette = ({ surface, text, secondaryText, divider, outline }) => ({
  surface,
  text,
  secondaryText,
  divider,
  outline,
  header: COLORS.light.primary,
  onHeader: COLORS.light.onPrimary,
});

export const WIDGET_PALETTES = {
  light: createPalette(COLORS.light),
  dark: createPalette(COLORS.dark),
};
