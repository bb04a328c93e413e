import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme.js';
import AppText from './AppText.js';

const Footnote = ({ isCentered, children }) => (
  <AppText
    variant="secondary"
    color="secondaryText"
    style={[styles.footnote, isCentered && styles.centered]}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
  centered: { textAlign: 'center' },
});

export default Footnote;
