import List from 'lucide-react-native/icons/list';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Chip from '../components/common/Chip.js';
import IconButton from '../components/common/IconButton.js';
import OutageLegend from '../components/map/OutageLegend.js';
import StationSheet from '../components/map/StationSheet.js';
import SystemMapCanvas from '../components/map/SystemMapCanvas.js';
import SystemMapFilters from '../components/map/SystemMapFilters.js';
import { CITY_VIEW, RAIL_MODES, STREET_ZOOM } from '../config/map.js';
import { SPACING, TOUCH_TARGET } from '../config/theme.js';
import { findTappedStop } from '../domain/map/systemStops.js';
import { useOrigin } from '../hooks/boards/useOrigin.js';
import { useMapFocus } from '../hooks/map/useMapFocus.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';
import { useTheme } from '../hooks/useTheme.js';
import { selectSettings } from '../store/boards/settingsSlice.js';
import { isInRegion } from '../utils/geometry.js';

/** The share of the screen that the collapsed station sheet covers. */
const SHEET_FRACTION = { regular: 0.44, largeText: 0.58 };
const FILTER_BAR_HEIGHT = TOUCH_TARGET + 2 * SPACING.sm;

/** A new `stopId` in the route's params selects that stop and moves the map to it. */
const SystemMapScreen = ({ navigation, route: { params } }) => {
  const catalog = useStopCatalog();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const sheetHeight = Math.round(
    useSafeAreaFrame().height * SHEET_FRACTION[isLargeText ? 'largeText' : 'regular'],
  );
  const { point: originPoint } = useOrigin();
  const riderPoint = originPoint && isInRegion(originPoint) ? originPoint : null;

  const { stepFreeOnly } = useSelector(selectSettings);
  const [filters, setFilters] = useState({ modes: RAIL_MODES, isStepFreeOnly: stepFreeOnly });
  const [selectedStop, setSelectedStop] = useState();
  const { focusOn, releaseCamera, canvasProps } = useMapFocus(CITY_VIEW, CITY_VIEW.zoom);

  function selectStop(stop, zoom) {
    setSelectedStop(stop);
    if (stop) focusOn(stop, zoom);
    else releaseCamera();
  }

  const [appliedParams, setAppliedParams] = useState();
  if (params !== appliedParams) {
    setAppliedParams(params);
    selectStop(catalog.getStop(params?.stopId), STREET_ZOOM);
  }

  return (
    <View style={styles.screen}>
      <SystemMapCanvas
        {...canvasProps}
        filters={filters}
        selectedStop={selectedStop}
        riderPoint={riderPoint}
        topInset={insets.top + FILTER_BAR_HEIGHT}
        bottomInset={selectedStop ? sheetHeight : insets.bottom}
        onPress={(tap) => selectStop(findTappedStop(catalog, tap, filters), tap.zoom)}
      />
      <View style={[styles.top, { top: insets.top }]}>
        <SystemMapFilters filters={filters} onChange={setFilters} />
        {filters.isStepFreeOnly && <OutageLegend />}
      </View>
      {selectedStop ? (
        <StationSheet
          stop={selectedStop}
          height={sheetHeight}
          onClose={() => selectStop(undefined)}
        />
      ) : (
        <View style={[styles.bottom, { bottom: insets.bottom + SPACING.xxl }]}>
          {riderPoint && (
            <IconButton
              icon={Navigation}
              variant="floating"
              label="Show where I am"
              onPress={() => focusOn(riderPoint, STREET_ZOOM)}
            />
          )}
          <Chip
            text="Lines and stations"
            icon={List}
            isFloating
            onPress={() => navigation.navigate('Lines', { isStepFreeOnly: filters.isStepFreeOnly })}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  bottom: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});

export default SystemMapScreen;
