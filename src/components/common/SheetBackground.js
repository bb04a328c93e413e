import { View } from 'react-native';
import { RADII, SHADOWS } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';

/** Replaces the library's background, which a screen reader announces as a slider. */
const SheetBackground = ({ style }) => <View style={[style, useStyles().background]} />;

const useStyles = createUseStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...SHADOWS.sheet,
  },
}));

export default SheetBackground;
