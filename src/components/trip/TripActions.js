import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import LockScreenAction from '../alarms/LockScreenAction.js';
import StopAlertAction from '../alarms/StopAlertAction.js';
import ActionTile from '../common/ActionTile.js';
import ShareAction from './ShareAction.js';

const TripActions = ({ trip, onEnd }) => (
  <View style={styles.row}>
    <StopAlertAction />
    <LockScreenAction />
    <ShareAction isShared={trip.shareToken !== null} />
    <ActionTile icon={X} text="End" label="End trip" tone="danger" onPress={onEnd} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default TripActions;
