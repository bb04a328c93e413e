import { Camera, Map as MapLibreMap } from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { MAP_BOUNDS, MAX_ZOOM, MIN_ZOOM } from '../../config/map.js';
import { installMapAssets } from './installMapAssets.js';
import NativeMapOverlay from './NativeMapOverlay.js';

const toViewState = ({ lat, lon, zoom }) => ({ center: [lon, lat], zoom });

/** Android also reports the app's own camera animations as userInteraction. */
const isGesture = ({ userInteraction, animated }) =>
  userInteraction && !(Platform.OS === 'android' && animated);

const NativeMapView = ({
  assets,
  createStyle,
  overlays,
  camera,
  isCameraPaused,
  isInteractive,
  onPress,
  onGesture,
  onError,
  children,
}) => {
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const [initialViewState] = useState(() => toViewState(camera));
  const [urls, setUrls] = useState(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const mapStyle = useMemo(() => urls && JSON.stringify(createStyle(urls)), [createStyle, urls]);

  useEffect(() => {
    installMapAssets(assets).then(setUrls, onError);
  }, [assets, onError]);

  useEffect(() => {
    // The camera rejects commands until the map has loaded.
    if (!isLoaded || isCameraPaused) return;
    cameraRef.current.easeTo({ ...toViewState(camera), duration: camera.durationMs });
  }, [camera, isCameraPaused, isLoaded]);

  const handlePress = async ({ nativeEvent }) => {
    const [lon, lat] = nativeEvent.lngLat;
    onPress({ lat, lon, zoom: await mapRef.current.getZoom() });
  };

  if (!mapStyle) return null;
  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and lags behind scrolling and screen transitions.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onPress={onPress && handlePress}
      onRegionWillChange={({ nativeEvent }) => isGesture(nativeEvent) && onGesture?.()}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onDidFailLoadingMap={() => onError(new Error('MapLibre failed to load the map style'))}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        maxBounds={MAP_BOUNDS}
      />
      {overlays.map((overlay) => (
        <NativeMapOverlay key={overlay.id} {...overlay} />
      ))}
      {children}
    </MapLibreMap>
  );
};

export default NativeMapView;
