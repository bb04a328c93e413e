import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../config/theme.js';
import AppText from './AppText.js';
import BackButton from './BackButton.js';

/** A tab's large title, or a back button and a smaller one. `children` sit under the title. */
const ScreenHeader = ({ title, isTab, actions, children }) => (
  <View style={styles.header}>
    {!isTab && <BackButton />}
    <View style={styles.titles}>
      <AppText isHeading variant={isTab ? 'title' : 'sheetTitle'} maxScale={1.4}>
        {title}
      </AppText>
      {children}
    </View>
    {actions && <View style={styles.actions}>{actions}</View>}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});

export default ScreenHeader;
