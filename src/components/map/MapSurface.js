import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../config/theme.js';
import { fitCamera } from '../../domain/map/camera.js';
import { createMapStyle } from '../../domain/map/mapStyle.js';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../hooks/useTheme.js';
import MapCredit from './MapCredit.js';
import MapTopFade from './MapTopFade.js';

const CAMERA_DURATION_MS = 700;

/** Connects the style and the camera to the platform's renderer. MapCanvas describes the props. */
const MapSurface = ({
  label,
  frame,
  size,
  topInset,
  bottomInset,
  isInteractive = false,
  ...viewProps
}) => {
  const { MapView, assets } = useServices().map.getRenderer();
  const { colors } = useTheme();
  const createStyle = useCallback((urls) => createMapStyle(colors, urls), [colors]);

  const { lat, lon, zoom } = fitCamera(frame, { ...size, topInset, bottomInset });
  const durationMs = useReducedMotion() || !isInteractive ? 0 : CAMERA_DURATION_MS;
  const camera = useMemo(() => ({ lat, lon, zoom, durationMs }), [durationMs, lat, lon, zoom]);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
      >
        <View aria-hidden style={styles.map}>
          <MapView
            {...viewProps}
            assets={assets}
            createStyle={createStyle}
            camera={camera}
            isInteractive={isInteractive}
          />
        </View>
      </View>
      {topInset > 0 && <MapTopFade height={topInset + SPACING.xxl} />}
      {assets.usesOpenStreetMap && (
        <MapCredit style={[styles.credit, { bottom: bottomInset + SPACING.xs }]} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
  inert: { pointerEvents: 'none' },
  credit: { position: 'absolute', left: SPACING.sm },
});

export default MapSurface;
