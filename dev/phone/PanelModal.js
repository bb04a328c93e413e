import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentStyle } from '../../src/components/common/Screen.js';
import SheetHeader from '../../src/components/common/SheetHeader.js';
import { SPACING } from '../../src/config/theme.js';
import { createUseStyles } from '../../src/hooks/useTheme.js';
import ScenarioControls from '../panel/ScenarioControls.js';
import SystemSurfaces from '../panel/SystemSurfaces.js';

const TITLE = 'Scenario panel';

/** The scenario panel on a phone, opened from the development build's dev menu. */
const PanelModal = ({ preview }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  useEffect(() => {
    registerDevMenuItems([{ name: TITLE, callback: () => setIsOpen(true), shouldCollapse: true }]);
  }, []);

  return (
    <Modal visible={isOpen} animationType="slide" onRequestClose={closePanel}>
      <View style={[styles.page, { paddingTop: insets.top + SPACING.sm }]}>
        <SheetHeader title={TITLE} onClose={closePanel} />
        <ScrollView contentContainerStyle={contentStyle}>
          <ScenarioControls preview={preview} />
          <SystemSurfaces preview={preview} />
        </ScrollView>
      </View>
    </Modal>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
}));

export default PanelModal;
