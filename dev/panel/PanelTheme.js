import { ThemeContext, useSystemTheme } from '../../src/hooks/useTheme.js';
import { createDisplay } from '../../src/services/display.js';

const UNSCALED_DISPLAY = { ...createDisplay(), getFontScale: () => 1 };

/** Lets the panel use the app's components, at a text size that the scenario does not change. */
const PanelTheme = ({ children }) => (
  <ThemeContext value={useSystemTheme(UNSCALED_DISPLAY)}>{children}</ThemeContext>
);

export default PanelTheme;
