import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { SHADOWS, SPACING } from '../../config/theme.js';
import { useAlertFeed, useElevatorOutages } from '../../hooks/alerts/useAlerts.js';
import { formatCount } from '../../utils/text.js';
import Tag from '../common/Tag.js';

/** Keeps the step-free filter's outage marks current, and explains them or says that they may be missing. */
const OutageLegend = () => {
  const { problem, outdatedAgencyIds } = useAlertFeed();
  const outageCount = useElevatorOutages().size;

  if (problem || outdatedAgencyIds.includes('cta')) {
    return (
      <Tag
        icon={WifiOff}
        text="Can’t check elevators right now"
        tone="warning"
        style={styles.tag}
      />
    );
  }
  if (outageCount === 0) return null;
  const text = `Elevator out at ${formatCount(outageCount, 'station')}`;
  return <Tag icon={CircleAlert} text={text} tone="danger" style={styles.tag} />;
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
