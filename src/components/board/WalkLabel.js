import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { formatWalk } from '../../domain/boards/walkTime.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

/** The walk to a stop, from getWalk. It draws nothing without one. */
const WalkLabel = ({ walk }) => {
  if (!walk) return null;
  const color = walk.isDistant ? 'secondaryText' : 'primary';

  return (
    <View style={styles.label}>
      <Icon icon={walk.isAtStop || walk.isDistant ? MapPin : Footprints} color={color} size={15} />
      <AppText variant="label" weight="semibold" color={color} style={styles.text}>
        {formatWalk(walk)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});

export default WalkLabel;
