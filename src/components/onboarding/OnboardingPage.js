import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';

/** A headline, one sentence and an illustration made of the app's own parts. */
const OnboardingPage = ({ title, message, children }) => {
  const { isLargeText } = useTheme();
  useAnnouncement(title);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      <View style={styles.spaceAbove} />
      <AppText isHeading variant="display" style={!isLargeText && styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children}
      <View style={styles.spaceBelow} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  spaceAbove: { flexGrow: 1, maxHeight: 56 },
  spaceBelow: { flexGrow: 2 },
  // Breaks each headline into two even lines.
  title: { maxWidth: 250 },
  message: { marginTop: SPACING.md, marginBottom: SPACING.xl },
});

export default OnboardingPage;
