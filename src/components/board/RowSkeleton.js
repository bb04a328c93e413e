import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import SkeletonBlock from '../common/SkeletonBlock.js';

const RowSkeleton = () => (
  <View style={styles.row}>
    <SkeletonBlock width={42} height={30} />
    <View style={styles.text}>
      <SkeletonBlock width="80%" />
      <SkeletonBlock width="55%" height={11} />
    </View>
    <SkeletonBlock width={46} height={46} radius={RADII.chip} />
    <SkeletonBlock width={46} height={46} radius={RADII.chip} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: SPACING.sm, marginLeft: SPACING.sm },
});

export default RowSkeleton;
