import { useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import AppLogo from '../../src/components/common/AppLogo.js';
import AppText from '../../src/components/common/AppText.js';
import SectionLabel from '../../src/components/common/SectionLabel.js';
import { SPACING } from '../../src/config/theme.js';
import { createUseStyles, useTheme } from '../../src/hooks/useTheme.js';
import ScenarioControls from '../panel/ScenarioControls.js';
import SystemSurfaces from '../panel/SystemSurfaces.js';
import DisplayCard from './DisplayCard.js';
import PhoneFrame from './PhoneFrame.js';
import { PHONE_SIZES } from './phoneSizes.js';
import { PREVIEW_READY_EVENT } from './startPreview.js';

const CONTROLS_WIDTH = 490;
const SURFACES_WIDTH = 370;
const THREE_COLUMN_MIN_WIDTH = 1280;

/** Returns the preview of the app in the phone frame, which is replaced when the app restarts. */
function useFramedPreview() {
  const [preview, setPreview] = useState(null);
  useEffect(() => {
    const receivePreview = (event) => setPreview(event.detail);
    window.addEventListener(PREVIEW_READY_EVENT, receivePreview);
    return () => window.removeEventListener(PREVIEW_READY_EVENT, receivePreview);
  }, []);
  return preview;
}

/** The phone frame with the scenario panel beside it. */
const DesktopPage = () => {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const preview = useFramedPreview();
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const [display, setDisplay] = useState({ colorScheme, fontScale: 1, sizeName: 'regular' });
  const hasThirdColumn = width >= THREE_COLUMN_MIN_WIDTH;

  useEffect(() => {
    preview?.services.display.state.set({
      colorScheme: display.colorScheme,
      fontScale: display.fontScale,
    });
  }, [preview, display.colorScheme, display.fontScale]);

  const surfaces = preview && (
    <>
      <SectionLabel>Display</SectionLabel>
      <DisplayCard display={display} onChange={setDisplay} />
      <SystemSurfaces preview={preview} />
    </>
  );

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <PhoneFrame
          size={PHONE_SIZES[display.sizeName]}
          colorScheme={display.colorScheme}
          maxHeight={height - 2 * SPACING.lg}
        />
      </View>
      <ScrollView style={styles.controls} contentContainerStyle={styles.column}>
        <View style={styles.header}>
          <AppLogo size={44} />
          <View style={styles.title}>
            <AppText isHeading variant="sheetTitle">
              Scenario panel
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              Move the rider, disrupt the service and skip ahead in time.
            </AppText>
          </View>
        </View>
        {preview && <ScenarioControls preview={preview} />}
        {!hasThirdColumn && surfaces}
      </ScrollView>
      {hasThirdColumn && (
        <ScrollView tabIndex={0} style={styles.surfaces} contentContainerStyle={styles.column}>
          {surfaces}
        </ScrollView>
      )}
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  phone: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  controls: { flexGrow: 0, flexBasis: CONTROLS_WIDTH },
  surfaces: { flexGrow: 0, flexBasis: SURFACES_WIDTH },
  column: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
}));

export default DesktopPage;
