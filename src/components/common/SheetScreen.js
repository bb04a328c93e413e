import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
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
  const { screenReader } = useServices();
  const titleRef = useRef(null);
  const hasOpened = useRef(false);
  const closeSheet = () => navigation.isFocused() && navigation.goBack();
  const header = <SheetHeader title={title} titleRef={titleRef} onClose={closeSheet} />;

  // The sheet is still off screen when the system picks the first item to focus.
  function focusTitleOnce(snapIndex) {
    if (snapIndex < 0 || hasOpened.current) return;
    hasOpened.current = true;
    screenReader.moveFocus(titleRef.current);
  }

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
      <Sheet
        snapPoints={snapPoints}
        enablePanDownToClose
        onChange={focusTitleOnce}
        onClose={closeSheet}
      >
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
