import { createContext, useContext } from 'react';
import { Text } from 'react-native';
import { FONTS, MAX_FONT_SCALE, TEXT_VARIANTS } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';

const DEFAULTS = { variant: 'body', color: 'text', maxScale: MAX_FONT_SCALE };

const ParentTextContext = createContext(DEFAULTS);

/** Returns the font style of a variant at the theme's font scale. */
export function getFontStyle(theme, { variant, weight, maxScale = MAX_FONT_SCALE }) {
  const tokens = TEXT_VARIANTS[variant];
  const scale = Math.min(theme.fontScale, tokens.maxScale ?? MAX_FONT_SCALE, maxScale);
  return {
    fontFamily: FONTS[weight ?? tokens.weight],
    fontSize: tokens.size * scale,
    lineHeight: tokens.lineHeight * scale,
  };
}

/**
 * The only text component: it owns the font and applies the system font scale. `color` is a color
 * token. Nested in another AppText, it inherits what it does not set.
 */
const AppText = ({
  variant,
  weight,
  color,
  maxScale,
  isHeading,
  style,
  children,
  ...textProps
}) => {
  const theme = useTheme();
  const parent = useContext(ParentTextContext);
  const resolved = {
    variant: variant ?? parent.variant,
    weight: weight ?? (variant ? undefined : parent.weight),
    color: color ?? parent.color,
    maxScale: maxScale ?? parent.maxScale,
  };

  return (
    <Text
      allowFontScaling={false}
      role={isHeading ? 'heading' : undefined}
      style={[getFontStyle(theme, resolved), { color: theme.colors[resolved.color] }, style]}
      {...textProps}
    >
      <ParentTextContext value={resolved}>{children}</ParentTextContext>
    </Text>
  );
};

export default AppText;
