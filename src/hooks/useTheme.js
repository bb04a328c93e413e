import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, LARGE_TEXT_FONT_SCALE, MAX_FONT_SCALE } from '../config/theme.js';

export const ThemeContext = createContext(null);

/** Returns { colors, isDark, fontScale, isLargeText, scaleIcon }. */
export const useTheme = () => useContext(ThemeContext);

/** Builds the theme from the color scheme and font scale of services.display. */
export function useSystemTheme(display) {
  const isDark = useSyncExternalStore(display.subscribe, display.getColorScheme) === 'dark';
  const systemFontScale = useSyncExternalStore(display.subscribe, display.getFontScale);

  return useMemo(() => {
    const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
    return {
      colors: isDark ? COLORS.dark : COLORS.light,
      isDark,
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
      /** An icon beside text grows at half the text's rate. */
      scaleIcon: (size) => Math.round((size * (1 + fontScale)) / 2),
    };
  }, [isDark, systemFontScale]);
}

/** Returns a hook that gives the StyleSheet of getStyles(theme), built once per theme. */
export function createUseStyles(getStyles) {
  const getStyleSheet = weakMapMemoize((theme) => StyleSheet.create(getStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
