import { useCallback, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createUseStyles } from '../../hooks/useTheme.js';
import MapFailure from './MapFailure.js';
import MapSurface from './MapSurface.js';

/**
 * The base of every map. It fills its parent, and shows a failure in place of the map alone.
 *
 * - overlays: `[{ id, data, layers }]` of GeoJSON and MapLibre layers, bottom first. Keep the ids
 *   constant, because the native map adds a new layer on top of all others.
 * - frame: `{ points, padding, maxZoom }`, which the camera keeps in view unless isCameraPaused.
 * - topInset, bottomInset: how much of the map other views cover.
 * - onPress({ lat, lon, zoom }) and onGesture() are called only if isInteractive.
 * - children: MapMarker elements. controls: buttons that show only while the map does.
 */
const MapCanvas = ({
  topInset = 0,
  bottomInset = 0,
  failureMessage,
  controls,
  ...surfaceProps
}) => {
  const styles = useStyles();
  const windowSize = useSafeAreaFrame();
  const [size, setSize] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen under another one can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  };

  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.canvas]}>
      {hasFailed ? (
        <MapFailure
          message={failureMessage}
          onRetry={surfaceProps.isInteractive ? () => setHasFailed(false) : undefined}
          style={{ paddingTop: topInset, paddingBottom: bottomInset }}
        />
      ) : (
        <ErrorBoundary fallback={null} onError={handleError}>
          <MapSurface
            {...surfaceProps}
            size={size ?? windowSize}
            topInset={topInset}
            bottomInset={bottomInset}
            onError={handleError}
          />
          {controls}
        </ErrorBoundary>
      )}
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  canvas: { overflow: 'hidden', backgroundColor: colors.mapLand },
}));

export default MapCanvas;
