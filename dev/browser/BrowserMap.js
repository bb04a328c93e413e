import { Asset } from 'expo-asset';
import * as maplibre from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { Protocol } from 'pmtiles';
import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { MAP_BOUNDS, MAX_ZOOM, MIN_ZOOM } from '../../src/config/map.js';
import { addOverlays } from '../../src/domain/map/mapStyle.js';

// Metro does not bundle workers; the dev launcher copies this one to public/.
maplibre.setWorkerUrl('/maplibre-gl-worker.mjs');
maplibre.addProtocol('pmtiles', new Protocol().tile);

/** As on a phone, a tap counts only when no second one follows to zoom. */
const DOUBLE_TAP_MS = 250;

const MapContext = createContext(null);

const getAssetUrl = (assetModule) =>
  new URL(Asset.fromModule(assetModule).uri, window.location.href).href;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Limits the center, as the native map does; maxBounds would limit the whole viewport. */
function constrainCamera({ lng, lat }, zoom) {
  const [west, south, east, north] = MAP_BOUNDS;
  return {
    center: new maplibre.LngLat(clamp(lng, west, east), clamp(lat, south, north)),
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

function buildStyle({ assets, createStyle, overlays }) {
  const tilesUrl = `pmtiles://${getAssetUrl(assets.tiles)}`;
  return addOverlays(
    createStyle({ tilesUrl, glyphsUrl: 'glyphs://{fontstack}/{range}' }),
    overlays,
  );
}

function createMapLibreMap(container, props) {
  const { assets, camera, isInteractive } = props;
  const map = new maplibre.Map({
    container,
    style: buildStyle(props),
    center: [camera.lon, camera.lat],
    zoom: camera.zoom,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
    transformConstrain: constrainCamera,
    transformRequest: (url, resourceType) => ({
      url:
        resourceType === 'Glyphs' ? getAssetUrl(assets.glyphs[url.replace('glyphs://', '')]) : url,
    }),
  });
  map.touchZoomRotate.disableRotation();
  map.getCanvas().removeAttribute('tabindex');
  // Browser tests wait for data-idle before they take a picture.
  map.on('render', () => container.removeAttribute('data-idle'));
  map.on('idle', () => container.setAttribute('data-idle', ''));
  return map;
}

export const MapView = (props) => {
  const { assets, createStyle, overlays, camera, isCameraPaused, onPress, onGesture, children } =
    props;
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const createMap = useEffectEvent(() => createMapLibreMap(containerRef.current, props));
  const handleClick = useEffectEvent(({ lngLat, target }) =>
    onPress?.({ lat: lngLat.lat, lon: lngLat.lng, zoom: target.getZoom() }),
  );
  const handleMoveStart = useEffectEvent(({ originalEvent }) => originalEvent && onGesture?.());

  useEffect(() => {
    const newMap = createMap();
    let tapTimer;
    newMap.on('click', (event) => {
      clearTimeout(tapTimer);
      if (event.originalEvent.detail <= 1) tapTimer = setTimeout(handleClick, DOUBLE_TAP_MS, event);
    });
    newMap.on('movestart', handleMoveStart);
    newMap.once('style.load', () => setMap(newMap));
    return () => {
      clearTimeout(tapTimer);
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    map?.setStyle(buildStyle({ assets, createStyle, overlays }));
  }, [assets, createStyle, map, overlays]);

  useEffect(() => {
    if (isCameraPaused) return;
    map?.easeTo({
      center: [camera.lon, camera.lat],
      zoom: camera.zoom,
      duration: camera.durationMs,
    });
  }, [camera, isCameraPaused, map]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}
    >
      {map && <MapContext value={map}>{children}</MapContext>}
    </div>
  );
};

export const MapMarker = ({ point, children }) => {
  const map = useContext(MapContext);
  const [marker] = useState(() =>
    new maplibre.Marker({
      element: document.createElement('div'),
      subpixelPositioning: true,
    }).setLngLat(point),
  );

  useEffect(() => {
    marker.addTo(map);
    return () => marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat(point);
  }, [marker, point]);

  return createPortal(children, marker.getElement());
};
