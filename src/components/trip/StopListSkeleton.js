import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';

const NAME_WIDTHS = [110, 150, 90, 170, 120, 140, 100];

const StopListSkeleton = ({ label }) => (
  <Skeleton label={label} style={styles.list}>
    {NAME_WIDTHS.map((width) => (
      <View key={width} style={styles.row}>
        <SkeletonBlock width={16} height={16} radius={RADII.pill} />
        <View style={styles.name}>
          <SkeletonBlock width={width} />
        </View>
        <SkeletonBlock width={34} />
      </View>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, height: 46 },
  name: { flex: 1 },
});

export default StopListSkeleton;
