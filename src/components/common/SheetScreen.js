import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { createUseStyles } from '../../hooks/useTheme.js';
import { useContentStyle } from './Screen.js';
import Sheet from './Sheet.js';
import SheetHeader from './SheetHeader.js';

/**
 * The body of a route with `isSheet`. It fits and scrolls its children; with snapPoints, the
 * children bring their own BottomSheetFlatList or BottomSheetScrollView.
 */
const SheetScreen = ({ title, snapPoints, children }) => {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const navigation = useNavigation();
  const closeSheet = () => navigation.isFocused() && navigation.goBack();
  const header = <SheetHeader title={title} onClose={closeSheet} />;

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={closeSheet}
      style={styles.container}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={closeSheet}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <Sheet snapPoints={snapPoints} enablePanDownToClose onClose={closeSheet}>
        {snapPoints ? (
          <>
            {header}
            {children}
          </>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {header}
            <View style={contentStyle}>{children}</View>
          </BottomSheetScrollView>
        )}
      </Sheet>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  container: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));

export default SheetScreen;
