import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

const SheetHeader = ({ title, titleRef, onClose }) => (
  <View style={styles.header}>
    <AppText ref={titleRef} isHeading variant="sheetTitle" style={styles.title}>
      {title}
    </AppText>
    <IconButton icon={X} variant="muted" label="Close" onPress={onClose} />
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
});

export default SheetHeader;
