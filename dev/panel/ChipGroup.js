import { StyleSheet, View } from 'react-native';
import AppText from '../../src/components/common/AppText.js';
import { SPACING } from '../../src/config/theme.js';

/** A titled row of a panel card, whose chips wrap. */
const ChipGroup = ({ title, hint, role = 'group', children }) => (
  <View style={styles.group}>
    <View>
      <AppText variant="row">{title}</AppText>
      {Boolean(hint) && (
        <AppText variant="secondary" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
    <View role={role} aria-label={title} style={styles.chips}>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, padding: SPACING.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default ChipGroup;
