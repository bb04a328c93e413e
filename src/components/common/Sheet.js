import BottomSheet from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme.js';
import SheetBackground from './SheetBackground.js';
import SheetHandle from './SheetHandle.js';

/** The app's bottom sheet. It sizes to its content unless snapPoints are given. */
const Sheet = ({ snapPoints, ...sheetProps }) => (
  <BottomSheet
    snapPoints={snapPoints}
    enableDynamicSizing={!snapPoints}
    topInset={useSafeAreaInsets().top + SPACING.sm}
    backgroundComponent={SheetBackground}
    handleComponent={SheetHandle}
    // By default the whole sheet is one slider, which hides its content from VoiceOver.
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    {...sheetProps}
  />
);

export default Sheet;
