import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';

/** The picture of a switch. The control around it has the "switch" role and handles the press. */
const Toggle = ({ isOn }) => {
  const styles = useStyles();

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: SPACING.xxs + 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.surface },
}));

export default Toggle;
