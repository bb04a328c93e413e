import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SHADOWS, SPACING } from '../../config/theme.js';
import { useElevatorOutages } from '../../hooks/useAlerts.js';
import { selectIsOnline } from '../../store/appSlice.js';
import Tag from '../common/Tag.js';

/** Explains the outage marks of the step-free filter, or says that they may be missing. */
const OutageLegend = ({ hasRefreshFailed, style }) => {
  const isOnline = useSelector(selectIsOnline);
  const outageCount = useElevatorOutages().size;
  const tagStyle = [styles.tag, style];

  if (!isOnline || hasRefreshFailed) {
    return (
      <Tag icon={WifiOff} text="Can’t check elevators right now" tone="warning" style={tagStyle} />
    );
  }
  if (outageCount === 0) return null;
  const text = `Elevator out at ${outageCount} ${outageCount === 1 ? 'station' : 'stations'}`;
  return <Tag icon={CircleAlert} text={text} tone="danger" style={tagStyle} />;
};

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + SPACING.xxs,
    ...SHADOWS.card,
  },
});

export default OutageLegend;
