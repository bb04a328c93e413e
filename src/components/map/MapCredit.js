import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';

/** The Open Database License requires this credit on a map of OpenStreetMap's data. */
const MapCredit = ({ style }) => {
  const styles = useStyles();

  return (
    <View style={[styles.credit, style]}>
      <AppText variant="caption" weight="regular" color="secondaryText" maxScale={1.2}>
        © OpenStreetMap
      </AppText>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  credit: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: colors.mapLand,
    pointerEvents: 'none',
  },
}));

export default MapCredit;
