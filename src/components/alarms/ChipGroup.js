import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';

/** Wraps chips onto as many lines as they need. */
const ChipGroup = ({ label, role = 'radiogroup', style, children }) => (
  <View role={role} aria-label={label} style={[styles.group, style]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default ChipGroup;
