import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import AppText from '../components/common/AppText.js';
import BackButton from '../components/common/BackButton.js';
import Button from '../components/common/Button.js';
import Chip from '../components/common/Chip.js';
import MapCanvas from '../components/map/MapCanvas.js';
import MapMarker from '../components/map/MapMarker.js';
import PinSymbol from '../components/map/PinSymbol.js';
import { CITY_VIEW, RAIL_MODES, STREET_ZOOM } from '../config/map.js';
import { RADII, SHADOWS, SPACING } from '../config/theme.js';
import { describePoint } from '../domain/stops/placeNames.js';
import { useOrigin } from '../hooks/boards/useOrigin.js';
import { useMapFocus } from '../hooks/map/useMapFocus.js';
import { useSystemOverlays } from '../hooks/map/useSystemOverlays.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';
import { createUseStyles } from '../hooks/useTheme.js';
import { manualPointChosen } from '../store/boards/locationSlice.js';
import { isInRegion } from '../utils/geometry.js';

const UNNAMED_POINT = 'your pin';

function describePin(pin) {
  if (!pin) return { title: 'Where are you starting?', message: 'Tap the map to drop a pin.' };
  if (!pin.name)
    return { title: 'No stop close by', message: 'Tap somewhere else, or use this place anyway.' };
  return { title: `Near ${pin.name}`, message: 'Walk times start from the pin. Tap to move it.' };
}

/** Picks the manual point with a tap. Search does the same for a rider who cannot use the map. */
const PointPickerScreen = ({ navigation }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const catalog = useStopCatalog();
  const insets = useSafeAreaInsets();
  const { point: origin } = useOrigin();
  const start = origin && isInRegion(origin) ? { ...origin, zoom: STREET_ZOOM } : CITY_VIEW;
  const { focusOn, releaseCamera, canvasProps } = useMapFocus(start, start.zoom);
  const overlays = useSystemOverlays({ modes: RAIL_MODES, stations: catalog.stations });
  const [pin, setPin] = useState(null);
  const { title, message } = describePin(pin);
  useAnnouncement(pin && title);

  function dropPin({ lat, lon, zoom }) {
    setPin({ lat, lon, name: describePoint(catalog, { lat, lon }) });
    // From farther out a fingertip covers several blocks, so the map zooms in for a second tap.
    if (zoom < STREET_ZOOM) focusOn({ lat, lon }, STREET_ZOOM);
    else releaseCamera();
  }

  function confirmPin() {
    dispatch(manualPointChosen({ ...pin, name: pin.name ?? UNNAMED_POINT }));
    navigation.popTo('Tabs');
  }

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        <MapCanvas
          {...canvasProps}
          label="Map for choosing a place"
          failureMessage="Search for a stop instead."
          overlays={overlays}
          topInset={insets.top}
          bottomInset={RADII.sheet}
          onPress={dropPin}
        >
          {pin && (
            <MapMarker point={pin}>
              <PinSymbol />
            </MapMarker>
          )}
        </MapCanvas>
        <View style={[styles.bar, { top: insets.top + SPACING.sm }]}>
          <BackButton variant="floating" />
          <Chip
            text="Search stops"
            icon={Search}
            isFloating
            onPress={() => navigation.navigate('Search', { purpose: 'point' })}
            style={styles.search}
          />
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
        <View style={styles.text}>
          <AppText isHeading variant="sheetTitle" maxScale={1.3}>
            {title}
          </AppText>
          <AppText variant="label" weight="regular" color="secondaryText">
            {message}
          </AppText>
        </View>
        <Button label="Use this place" disabled={!pin} onPress={confirmPin} />
      </View>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1 },
  map: { flex: 1 },
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  search: { flex: 1, justifyContent: 'flex-start' },
  panel: {
    gap: SPACING.lg,
    marginTop: -RADII.sheet,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    ...SHADOWS.sheet,
  },
  text: { gap: SPACING.xs },
}));

export default PointPickerScreen;
