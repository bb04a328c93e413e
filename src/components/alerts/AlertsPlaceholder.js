import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import Card from '../common/Card.js';
import EmptyState from '../common/EmptyState.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';

const PROBLEM_STATES = {
  offline: {
    icon: WifiOff,
    title: 'You’re offline',
    message: 'Alerts will load when you reconnect.',
  },
  failed: {
    icon: CloudOff,
    title: 'Couldn’t load alerts',
    message: 'The service isn’t responding.',
  },
};

const SKELETON_TITLE_WIDTHS = ['70%', '55%', '80%'];

/** Stands in for alerts that have not loaded: a skeleton, or the reason with a retry. */
const AlertsPlaceholder = ({ feed }) => {
  if (feed.problem) {
    const retry = { label: 'Try again', isBusy: feed.isRefreshing, onPress: feed.refresh };
    return <EmptyState {...PROBLEM_STATES[feed.problem]} actions={[retry]} />;
  }

  return (
    <Skeleton label="Loading alerts">
      <Card isList>
        {SKELETON_TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={RADII.chip} />
            <View style={styles.text}>
              <SkeletonBlock width={width} />
              <SkeletonBlock width="95%" height={11} />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: SPACING.sm },
});

export default AlertsPlaceholder;
