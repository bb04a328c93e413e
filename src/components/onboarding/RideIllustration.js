import TramFront from 'lucide-react-native/icons/tram-front';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

/** A train on its line, three stops from the rider's. */
const RideIllustration = () => {
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label="Example: 3 stops to go, arriving at 8:29"
      style={styles.picture}
    >
      <View style={styles.caption}>
        <AppText variant="heading">3 stops to go</AppText>
        <AppText variant="sheetTitle">8:29</AppText>
      </View>
      <View style={styles.stops}>
        <View style={styles.track} />
        <View style={styles.stop} />
        <View style={styles.vehicle}>
          <Icon icon={TramFront} color="onPrimary" size={20} isFixedSize />
        </View>
        <View style={styles.stop} />
        <View style={styles.stop} />
        <View style={[styles.stop, styles.lastStop]} />
      </View>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  picture: { gap: SPACING.md, padding: SPACING.lg },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stops: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  track: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    height: 6,
    backgroundColor: colors.primary,
  },
  stop: {
    width: 16,
    height: 16,
    borderWidth: 3.5,
    borderRadius: RADII.pill,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  lastStop: { width: 24, height: 24, borderWidth: 6 },
  vehicle: {
    padding: SPACING.sm,
    borderWidth: 4,
    borderRadius: RADII.pill,
    borderColor: colors.primaryTint,
    backgroundColor: colors.primary,
  },
}));

export default RideIllustration;
