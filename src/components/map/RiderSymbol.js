import { View } from 'react-native';
import { RADII, SHADOWS } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';

/** The rider's own position on the map. */
const RiderSymbol = () => <View style={useStyles().dot} />;

const useStyles = createUseStyles(({ colors }) => ({
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.inverseText,
    backgroundColor: colors.primary,
    ...SHADOWS.floating,
  },
}));

export default RiderSymbol;
