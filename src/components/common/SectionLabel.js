import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme.js';
import AppText from './AppText.js';

const SectionLabel = ({ style, children }) => (
  <AppText
    isHeading
    variant="secondary"
    weight="semibold"
    color="secondaryText"
    style={[styles.label, style]}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  label: {
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});

export default SectionLabel;
